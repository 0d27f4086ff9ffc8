import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { PastImport, UndoResult } from '@emw/core/records/registerFile';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { api } from '@/lib/api/client';
import { problemOf } from '@/lib/api/problem';
import { pathOf } from '@/lib/api/records';
import { useOnline } from '@/stores/connection';
import { undoingOf } from './importWords';
import { RowList } from './RowList';
import { IMPORT_TIMEOUT_MS } from './useImport';
import { useProgress } from './ImportProgress';

export function UndoButton({
  run,
  onUndone,
}: {
  run: PastImport;
  onUndone: () => void;
}): ReactElement {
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
