import { useState, type ReactElement } from 'react';
import type { ImportResult } from '@emw/core/records/registerFile';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';

const ROWS_AT_FIRST = 10;
const ROWS_PER_STEP = 50;

export const summaryOf = (result: ImportResult): string =>
  [
    formatCount(result.created, 'new unit'),
    `${result.updated} updated`,
    `${result.unchanged} unchanged`,
    formatCount(result.newCustomers, 'new customer'),
    formatCount(result.newSites, 'new site'),
  ].join(' · ');

function RowList({
  title,
  total,
  rows,
}: {
  title: string;
  total: number;
  rows: ReactElement[];
}): ReactElement | null {
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  if (total === 0) return null;
  return (
    <Section
      title={title}
      count={total}
      hint={total > rows.length ? `The first ${rows.length} are listed.` : undefined}
    >
      <ListGroup>{rows.slice(0, shown)}</ListGroup>
      {shown < rows.length && (
        <Button
          label={`Show more ${title.toLowerCase()}`}
          variant="secondary"
          onPress={() => setShown(shown + ROWS_PER_STEP)}
        />
      )}
    </Section>
  );
}

/** Each row's problem, then what the other rows would change. */
export function ImportPreview({ preview }: { preview: ImportResult }): ReactElement {
  const problems = preview.problems.map(({ row, message }) => (
    <ListRow key={`${row} ${message}`} title={`Row ${row}`}>
      <Text tone="danger">{message}</Text>
    </ListRow>
  ));
  const changes = preview.changes.map(({ row, action, unit, place, details }) => (
    <ListRow
      key={row}
      title={unit}
      subtitle={`Row ${row} · ${place}`}
      trailing={
        action === 'create' ? (
          <Badge label="New" tone="success" />
        ) : (
          <Badge label="Update" tone="warning" />
        )
      }
    >
      {details.length > 0 && <Text color="muted">{details.join('\n')}</Text>}
    </ListRow>
  ));
  return (
    <Stack gap="lg">
      <RowList title="Problems" total={preview.problemCount} rows={problems} />
      <RowList title="Changes" total={preview.created + preview.updated} rows={changes} />
    </Stack>
  );
}
