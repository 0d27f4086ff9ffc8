import { useMemo, type ReactElement } from 'react';
import { VISIT_RECORD_TYPES } from '@emw/core/records/visitRecords';
import { recordsOfVisit } from '@emw/core/sync/device/visits';
import { standingOf, type ReportStanding } from '@emw/core/sync/device/report/held';
import { versionNameOf } from '@emw/core/report/versions';
import { attempt } from '@/lib/attempt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LockIcon, PencilIcon } from '@/constants/icons';
import { device, useDevice } from '@/stores/device';
import { Differences } from './Differences';
import { closeCorrection, draftVersionOf, isIssued } from './useVisitLock';

/** Compared again only when a record changes, and not on each step of a sync. */
function useStanding(visitId: string): ReportStanding {
  const records = useDevice(({ view }) => [
    view.get('visit', visitId),
    ...VISIT_RECORD_TYPES.map((type) => recordsOfVisit(view, type, visitId)),
  ]);
  return useMemo(() => records && standingOf(device().view, visitId), [records, visitId]);
}

function IssuedBanner({ visitId }: { visitId: string }): ReactElement {
  const { latest, cause, differences } = useStanding(visitId);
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

/** Where a visit stands with its report. Nothing until a version is issued. */
export function ReportBanner({ visitId }: { visitId: string }): ReactElement | null {
  const issued = useDevice((engine) => isIssued(engine, visitId));
  const draft = useDevice((engine) => draftVersionOf(engine, visitId));
  if (!issued) return null;
  if (!draft) return <IssuedBanner visitId={visitId} />;
  const stop = (): Promise<boolean> =>
    attempt('The correction is still open', () => closeCorrection(visitId));
  return (
    <Banner
      icon={PencilIcon}
      title="Correcting the report"
      message={`Reason: ${draft.correctionReason}\nMake the changes, then choose Complete to issue the new version.`}
      action={<Button label="Stop correcting" variant="secondary" onPress={stop} />}
    />
  );
}
