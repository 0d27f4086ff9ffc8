import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { correctionReason } from '@emw/core/records/fieldWork';
import { attempt } from '@/lib/attempt';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { ClipboardCheckIcon, FileTextIcon, PencilIcon } from '@/constants/icons';
import { useDevice } from '@/stores/device';
import { useWriteLock } from '@/stores/session';
import { isIssued, openCorrection, useVisitLock } from './useVisitLock';

function CorrectButton({ visitId }: { visitId: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string>();

  async function start(): Promise<void> {
    const parsed = correctionReason.safeParse(reason);
    if (!parsed.success) return setError(parsed.error.issues[0]?.message);
    const open = (): Promise<void> => openCorrection(visitId, parsed.data);
    if (await attempt('The correction was not started', open))
      router.dismissTo(`/visits/${visitId}`);
  }

  return (
    <>
      <Button
        label="Correct"
        icon={PencilIcon}
        variant="secondary"
        size="large"
        grow
        disabledReason={useWriteLock()}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title="Correct the report"
        subtitle="This opens a new version. Earlier versions and their signatures are kept."
        onClose={() => setAsking(false)}
        footer={<Button label="Start correction" size="large" onPress={start} />}
      >
        <TextField
          label="Reason for the correction"
          hint="It is printed on the new version."
          multiline
          value={reason}
          error={error}
          onChangeText={(text) => {
            setReason(text);
            setError(undefined);
          }}
        />
      </Sheet>
    </>
  );
}

interface ReportActionsProps {
  visitId: string;
  /** Turn off on the list of versions itself. */
  linksToReports?: boolean;
}

/** Complete, Correct and Reports, as the visit's state allows. */
export function ReportActions({
  visitId,
  linksToReports = true,
}: ReportActionsProps): ReactElement {
  const locked = useVisitLock(visitId);
  const issued = useDevice((engine) => isIssued(engine, visitId));
  const writeLock = useWriteLock();
  return (
    <Row align="flex-start">
      {issued && linksToReports && (
        <Button
          label="Reports"
          icon={FileTextIcon}
          variant={locked ? 'primary' : 'secondary'}
          size="large"
          grow
          href={`/visits/${visitId}/reports`}
        />
      )}
      {locked ? (
        <CorrectButton visitId={visitId} />
      ) : (
        <Button
          label="Complete"
          icon={ClipboardCheckIcon}
          size="large"
          grow
          disabledReason={writeLock}
          onPress={() => router.push(`/visits/${visitId}/complete`)}
        />
      )}
    </Row>
  );
}
