import { useMemo, useState, type ReactElement } from 'react';
import { discardRefusedText } from '@emw/core/sync/device/refusedText';
import { undoingOf } from '@emw/core/sync/device/report/abandonedCorrection';
import { downloadedVisitOf } from '@emw/core/sync/device/visits';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { attempt } from '@/lib/attempt';
import { device } from '@/stores/device';
import { Differences } from './Differences';
import { closeCorrection, useVisitRecords } from './useVisitLock';

interface StopCorrectingSheetProps {
  visitId: string;
  openedAt: number;
  onClose(): void;
}

/** It follows the visit while it is open, so what is put back is always what it lists. */
export function StopCorrectingSheet({
  visitId,
  openedAt,
  onClose,
}: StopCorrectingSheetProps): ReactElement | null {
  const records = useVisitRecords(visitId);
  const undoing = useMemo(() => {
    const downloaded = records && downloadedVisitOf(device().view, visitId);
    return downloaded && undoingOf(device(), downloaded, openedAt);
  }, [records, visitId, openedAt]);
  const [busy, setBusy] = useState(false);
  if (!undoing) return null;
  const { edits, undone, kept } = undoing;

  async function stop(): Promise<void> {
    setBusy(true);
    await attempt('The correction is still open', async () => {
      await device().edit(...edits);
      await discardRefusedText(device(), visitId);
      await closeCorrection(visitId);
    });
    setBusy(false);
  }

  return (
    <Sheet
      visible
      title="Stop correcting?"
      onClose={onClose}
      footer={
        <>
          <Button
            label={undone.length > 0 ? 'Put back the issued values' : 'Stop and keep the report'}
            size="large"
            variant={undone.length > 0 ? 'danger' : 'primary'}
            busy={busy}
            onPress={stop}
          />
          <Button label="Keep correcting" variant="ghost" onPress={onClose} />
        </>
      }
    >
      <Text>
        {undone.length > 0
          ? 'No new version is issued, and these changes of yours are undone:'
          : 'No new version is issued. You have no changes to undo.'}
      </Text>
      <Differences differences={undone} />
      {kept.length > 0 && (
        <Banner
          title="Other work stays as it is"
          message="It was not part of your correction, so the visit will still differ from its report."
        >
          <Differences differences={kept} />
        </Banner>
      )}
    </Sheet>
  );
}
