import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { LIMITS } from '@emw/core/limits';
import {
  UNFINISHED_IMPORTS,
  type ImportStatus,
  type PastImport,
  type UndoResult,
} from '@emw/core/records/registerFile';
import { LabelButton } from '@/components/kit/equipment/LabelButton';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import type { Tone } from '@/constants/theme';
import { api } from '@/lib/api/client';
import { problemOf } from '@/lib/api/problem';
import { useRemoteList, type RemoteList } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/queryClient';
import { pathOf } from '@/lib/api/records';
import { formatDateTime } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { summaryOf, undoingOf } from './importWords';
import { RowList } from './RowList';
import { IMPORT_TIMEOUT_MS } from './useImport';

const PROGRESS_EVERY_MS = 1_000;
const STATUSES: Record<ImportStatus, { label: string; tone: Tone }> = {
  importing: { label: 'Importing', tone: 'info' },
  imported: { label: 'Imported', tone: 'success' },
  undoing: { label: 'Undoing', tone: 'info' },
  undone: { label: 'Undone', tone: 'neutral' },
  failing: { label: 'Failed, taking it back', tone: 'warning' },
  failed: { label: 'Failed and taken back', tone: 'warning' },
};

export const isUnfinished = ({ status }: PastImport): boolean =>
  UNFINISHED_IMPORTS.includes(status);

function useProgress(isWatched: boolean): void {
  useEffect(() => {
    if (!isWatched) return undefined;
    const read = (): void =>
      void queryClient.refetchQueries({ queryKey: ['/imports'] }, { cancelRefetch: false });
    const timer = setInterval(read, PROGRESS_EVERY_MS);
    return () => clearInterval(timer);
  }, [isWatched]);
}

/** Follows an unfinished one, also when it was begun elsewhere. */
export function usePastImports(isImporting: boolean): RemoteList<PastImport> {
  const list = useRemoteList<PastImport>('/imports', { limit: 10 });
  useProgress(isImporting || (list.data?.some(isUnfinished) ?? false));
  return list;
}

export function ImportProgress({ run }: { run?: PastImport }): ReactElement {
  const percent = run?.percent ?? 0;
  const isChecking = !run || (run.status === 'importing' && percent === 0);
  return (
    <Stack gap="xs">
      <ProgressBar label="Progress" value={percent} max={100} />
      <Text variant="small" color="muted">
        {isChecking
          ? 'Checking the file…'
          : `${percent}% done. It goes on if you leave this screen.`}
      </Text>
    </Stack>
  );
}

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

function UndoButton({ run, onUndone }: { run: PastImport; onUndone: () => void }): ReactElement {
  const online = useOnline();
  const send = async (dryRun: boolean): Promise<UndoResult> =>
    (await api.post(`/imports/${run.id}/undo`, { dryRun }, { timeout: IMPORT_TIMEOUT_MS })).data;
  const onError = (error: Error): void => toast.error('Not undone', problemOf(error).message);
  const check = useMutation({ mutationFn: () => send(true), onError });
  const undo = useMutation({
    mutationFn: () => send(false),
    onMutate: onUndone,
    onSuccess: ({ keptCount }) =>
      toast.success(keptCount > 0 ? 'Undone, except where someone has worked' : 'Import undone'),
    onError,
  });
  useProgress(undo.isPending);
  const plan = check.data;

  function open(path: string): void {
    check.reset();
    router.push(path);
  }
  function confirmUndo(): void {
    check.reset();
    undo.mutate();
  }
  return (
    <>
      <WriteButton
        label="Undo"
        aria-label={`Undo ${run.fileName}`}
        variant="dangerSoft"
        busy={check.isPending || undo.isPending}
        disabledReason={online ? null : 'Needs a connection'}
        onPress={() => check.mutate()}
      />
      {plan && (
        <Sheet
          visible
          title="Undo this import?"
          subtitle={run.fileName}
          onClose={check.reset}
          footer={
            <>
              <Button label="Undo import" size="large" variant="danger" onPress={confirmUndo} />
              <Button label="Cancel" variant="ghost" onPress={check.reset} />
            </>
          }
        >
          <RowList
            title="These stay"
            total={plan.keptCount}
            rows={plan.kept.map(({ type, id, name, reason }, at) => (
              <ListRow
                key={at}
                title={name}
                subtitle={reason}
                onPress={() => open(pathOf(type, id))}
              />
            ))}
          />
          <Text>{undoingOf(plan)}</Text>
        </Sheet>
      )}
    </>
  );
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
