import type { ReactElement } from 'react';
import { removedAmongOwners, removedRecordText } from '@emw/core/records/removal';
import { peopleOf } from '@emw/core/rules/crew';
import { isFinished, placeInCalendarOf } from '@emw/core/rules/finishedVisits';
import { ReportBanner } from '@/components/kit/report/ReportBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { BanIcon, GitMergeIcon, TrashIcon, UserIcon } from '@/constants/icons';
import { formatCount } from '@/lib/format';
import { useDevice } from '@/stores/device';
import { useRole, useSession } from '@/stores/session';
import { useVisitForm } from './visitForm';

const WORK_IS_KEPT = 'Its work and report are kept. The office can reinstate it from its request.';

/** What has happened to the visit that its technician should know before working on it. */
export function VisitNotices(): ReactElement {
  const { downloaded, scope, locked } = useVisitForm();
  const { cancelReason } = downloaded.visit;
  const { technicianId } = placeInCalendarOf(downloaded.visit);
  const finished = isFinished(downloaded.visit);
  const role = useRole();
  const isMine = useSession(({ me }) => peopleOf(downloaded.visit).includes(me?.member.id ?? ''));
  const conflicts = useDevice(({ view }) =>
    view.conflictsToReview().filter(({ visitId }) => visitId === downloaded.id),
  );
  const undecided = useDevice(
    ({ view }) => view.conflicts().filter(({ visitId }) => visitId === downloaded.id).length,
  );
  const { technician, hasWorkedOnIt, gone } = useDevice((engine) => ({
    technician: engine.view.get('member', technicianId)?.values.name ?? 'someone else',
    hasWorkedOnIt: engine.downloaded(scope)?.firstEditAt !== undefined,
    gone: engine.downloaded(scope)?.gone,
  }));
  const removed = useDevice(({ view }) => {
    const site = removedAmongOwners(view.find, 'site', downloaded.siteId);
    const units = downloaded.units.flatMap(
      ({ id }) => removedAmongOwners(view.find, 'equipment', id) ?? [],
    );
    return (site ? [site] : units).map(removedRecordText).join(', ');
  });
  const stillOpen = locked ? '' : 'You can still record work, and the office will see it.';

  return (
    <>
      <ReportBanner visitId={downloaded.id} />
      {gone && (
        <Banner
          tone="danger"
          title="The server no longer has this visit"
          message="Your work is kept on this device. Save a copy of it in the Sync center."
          action={<Button label="Open Sync center" variant="secondary" href="/sync" />}
        />
      )}
      {cancelReason !== null && (
        <Banner
          tone="warning"
          icon={BanIcon}
          title="This visit was cancelled"
          message={`${cancelReason}\n${finished ? WORK_IS_KEPT : stillOpen}`.trim()}
        />
      )}
      {removed !== '' && (
        <Banner
          tone="warning"
          icon={TrashIcon}
          title="Removed from the register"
          message={`The office removed ${removed}. ${stillOpen}`.trim()}
        />
      )}
      {!isMine && !locked && (role === 'technician' || hasWorkedOnIt) && (
        <Banner
          icon={UserIcon}
          title={`${finished ? 'Done by' : 'Assigned to'} ${technician}`}
          message={stillOpen}
        />
      )}
      {undecided > conflicts.length && (
        <Banner
          icon={GitMergeIcon}
          title={`${formatCount(undecided - conflicts.length, 'change')} from a colleague in review`}
          message="They or the office will decide. There is nothing for you to do."
        />
      )}
      {conflicts[0] && (
        <Banner
          tone="warning"
          icon={GitMergeIcon}
          title={`${formatCount(conflicts.length, 'field')} changed in two places`}
          action={
            <Button
              label="Choose what stands"
              variant="secondary"
              href={`/conflicts/${conflicts[0].id}`}
            />
          }
        />
      )}
    </>
  );
}
