import type { ReactElement } from 'react';
import type { PlanVisit } from '@emw/core/business/planning';
import { joined } from '@emw/core/utils/text';
import { intervalWordsOf } from '@emw/core/rules/recurrence';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { placeOf } from '@/components/kit/requests/requestListing';
import { Badge } from '@/components/ui/Badge';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CalendarClockIcon, RepeatIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { dayOf, formatDay } from '@/lib/format';
import { dueWordsOf } from './dueSites';

export type Plan = Labelled<'maintenancePlan'> & { nextVisit?: PlanVisit | null };

export function dueBadgeOf({ active, nextDue }: Pick<Plan, 'active' | 'nextDue'>): ReactElement {
  if (!active) return <Badge label="Stopped" />;
  return <Badge label={dueWordsOf(nextDue)} tone={nextDue < dayOf() ? 'danger' : 'info'} />;
}

function visitBadgeOf({ nextVisit }: Plan): ReactElement {
  if (!nextVisit) return <Badge label="Not booked" />;
  const tone = dayOf(nextVisit.endAt) < dayOf() ? 'warning' : 'success';
  return (
    <Badge label={`Booked: ${formatDay(nextVisit.startAt)}`} tone={tone} icon={CalendarClockIcon} />
  );
}

const unitOf = (plan: Plan): ReactElement => (
  <Stack gap="none">
    <Text variant="small">{plan.labels.equipmentId}</Text>
    <Text variant="small" color="muted">
      {placeOf(plan)}
    </Text>
  </Stack>
);

export const planListing: Listing<Plan> = {
  icon: RepeatIcon,
  columns: [
    { title: 'Next action', cell: ({ nextAction }) => nextAction, flex: 2.5 },
    { title: 'Unit, customer and site', cell: unitOf, flex: 3.5 },
    { title: 'Interval', cell: intervalWordsOf, flex: 2 },
    { title: 'Next due', cell: dueBadgeOf, flex: 3 },
    { title: 'Visit', cell: visitBadgeOf, flex: 3 },
  ],
  card: (plan) => (
    <RecordSummary
      icon={RepeatIcon}
      title={plan.nextAction}
      lines={[joined([plan.labels.equipmentId, intervalWordsOf(plan)]), placeOf(plan)]}
      badges={
        <>
          {dueBadgeOf(plan)}
          {visitBadgeOf(plan)}
        </>
      }
    />
  ),
  hrefOf: ({ id }) => `/maintenance-plans/${id}`,
};
