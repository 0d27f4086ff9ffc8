import { useMemo, useState, type ReactElement } from 'react';
import { reportStatusOf } from '@emw/core/sync/device/report/downloaded';
import { versionNameOf } from '@emw/core/report/versions';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LockIcon, PencilIcon } from '@/constants/icons';
import { device, useDevice } from '@/stores/device';
import { Differences } from './Differences';
import { StopCorrectingSheet } from './StopCorrectingSheet';
import { correctionOpenedAt, draftVersionOf, isIssued, useVisitRecords } from './useVisitLock';

function IssuedBanner({ visitId }: { visitId: string }): ReactElement {
  const records = useVisitRecords(visitId);
  const { latest, cause, differences } = useMemo(
    () => records && reportStatusOf(device().view, visitId),
    [records, visitId],
  );
  const names = latest.map(versionNameOf).join(' and ');
  if (!cause) {
    return (
      <Banner
        tone="success"
        icon={LockIcon}
        title={`${names} is issued`}
        message="To change this visit, choose Correct."
      />
    );
  }
  const why =
    cause === 'forked'
      ? {
          title: 'Two devices each issued a report',
          message: `${names} are kept with their signatures. Choose Correct to issue one that replaces them.`,
        }
      : {
          title: 'This visit differs from its report',
          message: `Work changed after ${names} was issued. Choose Correct to issue a report that includes it.`,
        };
  return (
    <Banner tone="warning" {...why}>
      <Differences differences={differences} />
    </Banner>
  );
}

function CorrectingBanner({ visitId, reason }: { visitId: string; reason: string }): ReactElement {
  const [stopping, setStopping] = useState(false);
  const openedAt = useDevice((engine) => correctionOpenedAt(engine, visitId));
  return (
    <>
      <Banner
        icon={PencilIcon}
        title="Correcting the report"
        message={`Reason: ${reason}\nMake the changes, then choose Complete to issue the new version.`}
        action={
          <Button label="Stop correcting" variant="secondary" onPress={() => setStopping(true)} />
        }
      />
      {stopping && (
        <StopCorrectingSheet {...{ visitId, openedAt }} onClose={() => setStopping(false)} />
      )}
    </>
  );
}

/** Where a visit stands with its report. Nothing until a version is issued. */
export function ReportBanner({ visitId }: { visitId: string }): ReactElement | null {
  const issued = useDevice((engine) => isIssued(engine, visitId));
  const draft = useDevice((engine) => draftVersionOf(engine, visitId));
  if (!issued) return null;
  if (!draft) return <IssuedBanner visitId={visitId} />;
  return <CorrectingBanner visitId={visitId} reason={draft.correctionReason} />;
}
