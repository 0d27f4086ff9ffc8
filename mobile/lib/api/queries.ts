import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getJson } from './json';
import { problemOf, type Problem } from './problem';
import { queryClient } from './queryClient';

export type Params = Record<string, string | number | boolean | null | undefined>;

/** Something read from the server. What was read before stays in `data` while a refresh fails. */
export interface Remote<T> {
  data: T | undefined;
  /** The read waits for a connection. */
  offline: boolean;
  problem: Problem | null;
  /** A read is under way. */
  fetching: boolean;
  retry: () => void;
}

export interface RemoteList<T> extends Remote<T[]> {
  /** Null on the last page. */
  loadMore: (() => void) | null;
}

interface QueryFacts {
  isPaused: boolean;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export const remoteOf = <T>(data: T | undefined, query: QueryFacts): Remote<T> => ({
  data,
  offline: query.isPaused,
  problem: query.error && problemOf(query.error),
  fetching: query.isFetching,
  retry: () => void query.refetch(),
});

const keyOf = (path: string | null, params: Params = {}): unknown[] => [path, params];

/** Reads one route. A null path reads nothing, for an address that is not known yet. */
export function useRemote<T>(path: string | null, params: Params = {}): Remote<T> {
  const query = useQuery(
    {
      queryKey: keyOf(path, params),
      queryFn: ({ signal }) => getJson<T>(path ?? '', params, signal),
      enabled: path !== null,
    },
    queryClient,
  );
  return remoteOf(query.data, query);
}

/** Reads through a function, for a source that is not simply a route. */
export function useRemoteCall<T>(queryKey: unknown[], queryFn: () => Promise<T>): Remote<T> {
  const query = useQuery({ queryKey, queryFn, placeholderData: keepPreviousData }, queryClient);
  return remoteOf(query.data, query);
}

/** Shows what a save answered, without waiting for the next read. */
export function rememberRemote(path: string, data: unknown): void {
  queryClient.setQueryData(keyOf(path), data);
}

interface Page<T> {
  items: T[];
  next?: string | null;
}

/** Reads a paged route. While new `params` load, the earlier items stay, so typing does not flash. */
export function useRemoteList<T>(path: string | null, params: Params = {}): RemoteList<T> {
  const query = useInfiniteQuery(
    {
      queryKey: [...keyOf(path, params), 'pages'],
      queryFn: ({ pageParam: cursor, signal }) =>
        getJson<Page<T>>(path ?? '', { ...params, cursor }, signal),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next,
      placeholderData: keepPreviousData,
      enabled: path !== null,
    },
    queryClient,
  );
  const pages = query.isPlaceholderData && query.isPaused ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  return { ...remoteOf(items, query), loadMore: query.hasNextPage ? loadMore : null };
}
