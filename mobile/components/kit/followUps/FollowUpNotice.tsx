import type { ReactElement } from 'react';
import { FOLLOW_UP_STATUS_NAMES } from '@emw/core/records/followUps';
import { Banner } from '@/components/ui/Banner';
import { useDevice } from '@/stores/device';
import { faultLinesOf } from './followUpWords';

interface FollowUpNoticeProps {
  /** A unit, or a site. */
  ownerId: string;
  /** What this visit found is on its own form. */
  visitId?: string;
}

/** What earlier visits left unsettled, from the site's download. */
export function FollowUpNotice({ ownerId, visitId }: FollowUpNoticeProps): ReactElement | null {
  const followUp = useDevice(({ view }) => view.where('followUp', 'ownerId', ownerId))[0]?.values;
  const earlier = followUp?.reasons.filter((fault) => fault.visitId !== visitId) ?? [];
  if (!followUp || earlier.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`Found earlier · ${FOLLOW_UP_STATUS_NAMES[followUp.status]}`}
      message={faultLinesOf(earlier).join('\n')}
    />
  );
}
