import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { MemberNotification, ReadMark } from '@emw/core/records/notifications';
import { attempt } from '@/lib/attempt';
import { remoteOf, type RemoteList } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/queryClient';
import { pollingNotifier as notifier } from '@/lib/notifier';

/** A notification means that a record has changed, so whatever is on screen is read again. */
export function useNotificationWatch(): void {
  useEffect(() => notifier.subscribe(() => void queryClient.invalidateQueries()), []);
}

export function useUnreadCount(): number {
  const newest = useQuery(
    { queryKey: ['notifications', 'newest'], queryFn: () => notifier.list({ limit: 1 }) },
    queryClient,
  );
  return newest.data?.unread ?? 0;
}

export function useNotifications(): RemoteList<MemberNotification> {
  const query = useInfiniteQuery(
    {
      queryKey: ['notifications', 'pages'],
      queryFn: ({ pageParam: cursor }) => notifier.list({ cursor }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next,
    },
    queryClient,
  );
  const items = query.data?.pages.flatMap((page) => page.items);
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  return { ...remoteOf(items, query), loadMore: query.hasNextPage ? loadMore : null };
}

export function markRead(mark: ReadMark): void {
  void attempt('Not marked as read', () => notifier.markRead(mark));
}
