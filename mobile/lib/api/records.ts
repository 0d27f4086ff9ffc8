import { definitionOf, type RecordType } from '@emw/core/records/registry';
import type { RemovedRecord } from '@emw/core/records/removal';
import type { Stored } from '@emw/core/records/stored';
import { useRemote, useRemoteList, type Params, type Remote, type RemoteList } from './queries';

export type VisitTemplate = { id: string; templateId: string; name: string; version: number };

/** Answered, but not stored. */
interface Derived {
  visit: { people: { id: string; name: string }[]; templates: VisitTemplate[] };
}

/** A record with the names of the records that it refers to, by field. */
export type Labelled<T extends RecordType> = Stored<T> & {
  labels: Partial<Record<string, string>>;
  /** Set when it is out of use: itself, or what it belongs to. */
  removedWith?: RemovedRecord;
} & (T extends keyof Derived ? Derived[T] : unknown);

export function pathOf(type: RecordType, id?: string): string {
  const { collection } = definitionOf(type);
  return id === undefined ? `/${collection}` : `/${collection}/${encodeURIComponent(id)}`;
}

export function useRecord<T extends RecordType>(type: T, id?: string | null): Remote<Labelled<T>> {
  return useRemote(id ? pathOf(type, id) : null);
}

/** `filters` are fields, `q` and `limit`. Null reads nothing. */
export function useRecords<T extends RecordType>(
  type: T,
  filters: Params | null = {},
): RemoteList<Labelled<T>> {
  return useRemoteList(filters && pathOf(type), filters ?? {});
}
