import type { ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { coverageInForce, termNameOf } from '@emw/core/rules/coverage';
import { recordLink } from '@/components/kit/records/RecordDetails';
import { Badge } from '@/components/ui/Badge';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ShieldCheckIcon } from '@/constants/icons';
import { useRecords, type Labelled } from '@/lib/api/records';
import { dayOf, formatDate } from '@/lib/format';

const UNITS_NAMED = 8;

/** A request's units, each with what covers it today, or did when the request was closed. */
export function RequestUnits({ request }: { request: Labelled<'request'> }): ReactElement {
  const { equipmentIds, closedAt } = request;
  const named = equipmentIds.slice(0, UNITS_NAMED);
  const units = useRecords('equipment', { id: named.join(), removed: 'any' }).data;
  const terms = useRecords('coverage', { equipmentId: named.join(), limit: 500 }).data;
  const day = dayOf(closedAt ?? undefined);
  const others = equipmentIds.length - named.length;
  return (
    <Stack>
      {units?.map((unit) => {
        const own = terms?.filter(({ equipmentId }) => equipmentId === unit.id) ?? [];
        const inForce = coverageInForce(own, day);
        return (
          <Stack key={unit.id} gap="sm">
            {recordLink(unitNameOf(unit), `/equipment/${unit.id}`)}
            <Row wrap gap="xs" style={{ pointerEvents: 'none' }}>
              {inForce.map((term) => (
                <Badge
                  key={term.id}
                  tone="success"
                  icon={ShieldCheckIcon}
                  label={`${termNameOf(term)} until ${formatDate(term.endsAt)}`}
                />
              ))}
              {terms && inForce.length === 0 && <Badge label="No coverage" />}
            </Row>
          </Stack>
        );
      })}
      {others > 0 && <Text>and {others} more</Text>}
    </Stack>
  );
}
