import type { ReactElement } from 'react';
import { joined } from '@emw/core/utils/text';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format';
import { useDevice } from '@/stores/device';

const SHOWN_IN_A_VISIT = 3;

interface RecentVisitsProps {
  siteId: string;
  unitId?: string;
  /** The visit in which they are shown. */
  before?: string;
}

/** The latest finished visits to one unit, or without a unit to the site, with what they found. */
export function RecentVisits({ siteId, unitId, before }: RecentVisitsProps): ReactElement {
  const members = useDevice(({ view }) => view.all('member'));
  const visits = useDevice(({ view }) => view.where('pastVisit', 'siteId', siteId))
    .filter(({ id, values }) => id !== before && (!unitId || values.equipmentIds.includes(unitId)))
    .sort((left, right) => right.values.performedAt.localeCompare(left.values.performedAt))
    .slice(0, before ? SHOWN_IN_A_VISIT : undefined);
  if (visits.length === 0) return <Text color="muted">No earlier visits.</Text>;
  return (
    <Stack>
      {visits.map(({ id, values: { title, performedAt, technicianId, findings } }) => (
        <Stack key={id} gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="small" color="muted">
            {joined([
              formatDate(performedAt),
              members.find((member) => member.id === technicianId)?.values.name,
            ])}
          </Text>
          {findings
            .filter(({ equipmentId }) => !unitId || (equipmentId ?? unitId) === unitId)
            .map(({ text }, index) => (
              <Text key={index} variant="small">
                {text}
              </Text>
            ))}
        </Stack>
      ))}
    </Stack>
  );
}
