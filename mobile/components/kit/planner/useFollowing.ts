import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getJson } from '@/lib/api/json';
import { queryClient } from '@/lib/api/queryClient';

const ASK_EVERY_MS = 3_000;
const FOLLOWED = /^\/(planner|queue|maintenance|members)/;

/**
 * Keeps the planner's lists up with other people's changes. It asks only for the workspace's tag,
 * while the screen is in view, and reads the lists again when that is another than `openedWith`.
 */
export function useFollowing(openedWith: string | undefined, paused: boolean): void {
  const enabled = useIsFocused() && !paused && openedWith !== undefined;
  const { data: tag } = useQuery(
    {
      queryKey: ['boardTag'],
      queryFn: async ({ signal }) =>
        (await getJson<{ tag: string }>('/planner/tag', {}, signal)).tag,
      refetchInterval: ASK_EVERY_MS,
      gcTime: 0,
      enabled,
    },
    queryClient,
  );
  const followed = useRef(openedWith);
  useEffect(() => {
    followed.current ??= openedWith;
    if (!enabled || tag === undefined || tag === followed.current) return;
    followed.current = tag;
    void queryClient.invalidateQueries({
      predicate: ({ queryKey: [path] }) => FOLLOWED.test(String(path)),
    });
  }, [enabled, openedWith, tag]);
}
