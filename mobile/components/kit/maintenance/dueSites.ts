import type { DueSite } from '@emw/core/business/planning';
import { useRemoteList, type RemoteList } from '@/lib/api/queries';
import { dayOf, formatDate } from '@/lib/format';

export const useDueSites = (): RemoteList<DueSite> =>
  useRemoteList('/maintenance/due', { limit: 40 });

export const dueWordsOf = (nextDue: string): string =>
  `${nextDue < dayOf() ? 'Overdue' : 'Due'} ${formatDate(nextDue)}`;
