import type { ReactElement } from 'react';
import { joined } from '@emw/core/utils/text';
import { intervalWordsOf } from '@emw/core/rules/recurrence';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { Badge } from '@/components/ui/Badge';
import { RepeatIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { dayOf, formatDate } from '@/lib/format';

export type Plan = Labelled<'maintenancePlan'>;

export function dueBadgeOf({ active, nextDue }: Plan): ReactElement {
  if (!active) return <Badge label="Stopped" />;
  const isOverdue = nextDue < dayOf();
  const label = `${isOverdue ? 'Overdue' : 'Due'} ${formatDate(nextDue)}`;
  return <Badge label={label} tone={isOverdue ? 'danger' : 'info'} />;
}

const unitOf = ({ labels }: Plan): string => joined([labels.equipmentId, labels.siteId]);

export const planListing: Listing<Plan> = {
  icon: RepeatIcon,
  columns: [
    { title: 'Next action', cell: ({ nextAction }) => nextAction, flex: 3 },
    { title: 'Unit', cell: unitOf, flex: 3 },
    { title: 'Interval', cell: intervalWordsOf, flex: 2 },
    { title: 'Next due', cell: dueBadgeOf, flex: 3 },
  ],
  card: (plan) => (
    <RecordSummary
      icon={RepeatIcon}
      title={plan.nextAction}
      lines={[unitOf(plan), intervalWordsOf(plan)]}
      badges={dueBadgeOf(plan)}
    />
  ),
  hrefOf: ({ id }) => `/maintenance-plans/${id}`,
};
