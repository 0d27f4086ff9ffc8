import { useEffect, type ReactElement } from 'react';
import { UNFINISHED_IMPORTS, type PastImport } from '@emw/core/records/registerFile';
import { Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useRemoteList, type RemoteList } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/queryClient';

const PROGRESS_EVERY_MS = 1_000;

export const isUnfinished = ({ status }: PastImport): boolean =>
  UNFINISHED_IMPORTS.includes(status);

export function useProgress(isWatched: boolean): void {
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
