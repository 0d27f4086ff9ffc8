import type { DueSite } from '@emw/core/business/planning';
import { visitNeedsTextOf } from '@emw/core/rules/visitNeeds';
import { joined } from '@emw/core/utils/text';
import { dueWordsOf, useDueSites } from '@/components/kit/maintenance/dueSites';
import { REQUEST_STATUS_BADGES } from '@/components/kit/requests/requestBadges';
import { placeOf } from '@/components/kit/requests/requestListing';
import type { Tone } from '@/constants/theme';
import { useRemoteList, type RemoteList } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { dayOf, formatCount, formatDay } from '@/lib/format';

type Job = Labelled<'request'>;

/** What waits for a visit: a job, or a site's due maintenance. */
export type Waiting = { request: Job } | { due: DueSite };

interface WaitingWords {
  id: string;
  title: string;
  place: string;
  /** Why it should be planned soon. */
  urgency: string;
  tone: Tone;
}

export function waitingWordsOf(item: Waiting): WaitingWords {
  if ('due' in item) {
    const { siteId, title, unitCount, nextDue } = item.due;
    return {
      id: siteId,
      title,
      place: placeOf(item.due),
      urgency: joined([formatCount(unitCount, 'unit'), dueWordsOf(nextDue)]),
      tone: nextDue < dayOf() ? 'warning' : 'neutral',
    };
  }
  const { id, title, priority, status, dueAt, visitNeeds } = item.request;
  const reasons = visitNeeds?.filter(({ reason }) => reason !== 'no_visit');
  return {
    id,
    title,
    place: placeOf(item.request),
    urgency: joined([
      priority === 'high' && 'High priority',
      visitNeedsTextOf({ visitNeeds: reasons }),
      status === 'waiting_parts' && REQUEST_STATUS_BADGES[status].label,
      dueAt && `Due: ${formatDay(dueAt)}`,
    ]),
    tone: priority === 'high' ? 'warning' : 'neutral',
  };
}

export interface WaitingList {
  title: string;
  list: RemoteList<unknown>;
  items: Waiting[];
}

export function useWaitingWork(): WaitingList[] {
  const jobs = useRemoteList<Job>('/queue', { unplanned: true, limit: 25 });
  const sites = useDueSites();
  return [
    { title: 'Jobs', list: jobs, items: jobs.data?.map((request) => ({ request })) ?? [] },
    { title: 'Maintenance due', list: sites, items: sites.data?.map((due) => ({ due })) ?? [] },
  ];
}
