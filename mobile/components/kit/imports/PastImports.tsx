import type { ReactElement } from 'react';
import { LIMITS } from '@emw/core/limits';
import type { ImportStatus, PastImport } from '@emw/core/records/registerFile';
import { LabelButton } from '@/components/kit/equipment/LabelButton';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import type { RemoteList } from '@/lib/api/queries';
import { formatDateTime } from '@/lib/format';
import { summaryOf } from './importWords';
import { ImportProgress, isUnfinished } from './ImportProgress';
import { UndoButton } from './UndoButton';

const STATUSES: Record<ImportStatus, { label: string; tone: Tone }> = {
  importing: { label: 'Importing', tone: 'info' },
  imported: { label: 'Imported', tone: 'success' },
  undoing: { label: 'Undoing', tone: 'info' },
  undone: { label: 'Undone', tone: 'neutral' },
  failing: { label: 'Failed, taking it back', tone: 'warning' },
  failed: { label: 'Failed and taken back', tone: 'warning' },
};

export function ImportLabels({
  id,
  created,
}: {
  id: string;
  created: number;
}): ReactElement | null {
  if (created === 0 || created > LIMITS.selectedUnits) return null;
  return <LabelButton label="Print labels" path={`/imports/${id}/labels.pdf`} />;
}

interface PastImportsProps {
  list: RemoteList<PastImport>;
  /** The one whose result is shown above, with its labels. */
  justImportedId?: string | null;
  onUndone: () => void;
}

export function PastImports({ list, justImportedId, onUndone }: PastImportsProps): ReactElement {
  const card = (run: PastImport): ReactElement => (
    <Card gap="sm">
      <Row wrap>
        <Stack grow gap="xs">
          <Text variant="label">{run.fileName}</Text>
          <Text variant="small" color="muted">
            {`${formatDateTime(run.createdAt)} · ${run.authorName}`}
          </Text>
        </Stack>
        <Badge {...STATUSES[run.status]} />
      </Row>
      <Text>{summaryOf(run.counts)}</Text>
      {isUnfinished(run) && <ImportProgress run={run} />}
      {run.status === 'imported' && (
        <Row wrap>
          {run.id !== justImportedId && <ImportLabels id={run.id} created={run.counts.created} />}
          <UndoButton run={run} onUndone={onUndone} />
        </Row>
      )}
    </Card>
  );
  const empty = <Text color="muted">Each import is listed here, and can be undone.</Text>;
  return (
    <Section title="Past imports">
      <RemoteCards list={list} card={card} empty={empty} />
    </Section>
  );
}
