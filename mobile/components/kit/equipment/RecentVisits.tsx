import type { ReactElement } from 'react';
import type { PastVisit } from '@emw/core/records/stored';
import { usedPartText } from '@emw/core/records/usedParts';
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

type Work = Pick<PastVisit, 'findings' | 'work' | 'usedParts' | 'notServiced'>;

/** What names no unit counts for each of them. */
function linesOf(
  { findings, work = [], usedParts = [], notServiced }: Work,
  unitId?: string,
): string[] {
  const reason = unitId && notServiced?.[unitId];
  const isAbout = ({ equipmentId }: { equipmentId: string | null }): boolean =>
    !unitId || (equipmentId ?? unitId) === unitId;
  const parts = usedParts.filter(isAbout).map(usedPartText);
  return [
    ...(reason ? [`Not serviced: ${reason}`] : []),
    ...findings.filter(isAbout).map(({ text }) => `Found: ${text}`),
    ...work.filter(isAbout).map(({ text }) => `Work done: ${text}`),
    ...(parts.length > 0 ? [`Parts used: ${parts.join(', ')}`] : []),
  ];
}

/** The latest finished visits to one unit, or without a unit to the site, with what they found and did. */
export function RecentVisits({ siteId, unitId, before }: RecentVisitsProps): ReactElement {
  const members = useDevice(({ view }) => view.all('member'));
  const visits = useDevice(({ view }) => view.where('pastVisit', 'siteId', siteId))
    .filter(({ id, values }) => id !== before && (!unitId || values.equipmentIds.includes(unitId)))
    .sort((left, right) => right.values.performedAt.localeCompare(left.values.performedAt))
    .slice(0, before ? SHOWN_IN_A_VISIT : undefined);
  if (visits.length === 0) return <Text color="muted">No earlier visits.</Text>;
  return (
    <Stack>
      {visits.map(({ id, values: { title, performedAt, technicianId, ...work } }) => (
        <Stack key={id} gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="small" color="muted">
            {joined([
              formatDate(performedAt),
              members.find((member) => member.id === technicianId)?.values.name,
            ])}
          </Text>
          {linesOf(work, unitId).map((text, index) => (
            <Text key={index} variant="small">
              {text}
            </Text>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}
