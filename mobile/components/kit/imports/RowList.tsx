import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const ROWS_AT_FIRST = 10;
const ROWS_PER_STEP = 50;

interface RowListProps {
  title: string;
  total: number;
  /** The first ones, of `total`. */
  rows: ReactElement[];
}

export function RowList({ title, total, rows }: RowListProps): ReactElement | null {
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <Section
      title={title}
      count={total}
      hint={total > rows.length ? `The first ${rows.length} are listed.` : undefined}
    >
      <ListGroup>{rows.slice(0, shown)}</ListGroup>
      {shown < rows.length && (
        <Button
          label="Show more"
          aria-label={`Show more ${title.toLowerCase()}`}
          variant="secondary"
          onPress={() => setShown(shown + ROWS_PER_STEP)}
        />
      )}
    </Section>
  );
}
