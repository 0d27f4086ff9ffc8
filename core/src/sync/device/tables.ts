import type { CopyRecord } from '../wire';
import type { Draft, HeldScope, LocalChange, LocalFile, RejectedChange } from './types';

/** Raise it, with a migration, whenever the shape of a stored value changes. */
export const DEVICE_FORMAT = 1;

export interface DeviceMeta {
  format: number;
  deviceId: string;
  lastBatchId: string | null;
  lastReceipt: string | null;
  /** Batches to send, in order. The first is frozen: it is repeated unchanged until answered. */
  outbox: string[];
  /** Batches given up in a split. A delayed request may still deliver one. */
  abandoned: string[];
  /** Counts stored answers, to order copies and sent batches without a clock. */
  answers: number;
  lastSyncAt: number | null;
  removed: boolean;
  purged: { visits: number; drafts: number } | null;
}

export interface StoredCopy {
  tag: string;
  records: CopyRecord[];
  answer: number;
}

export interface Batch {
  id: string;
  changes: LocalChange[];
  /** Set once acknowledged. A sent batch is in the outbox again only for a restored server. */
  sent?: { at: number; answer: number; receipt: string | null };
}

export interface Rows {
  meta: DeviceMeta;
  copy: StoredCopy;
  scope: HeldScope;
  pending: LocalChange;
  rejected: RejectedChange;
  batch: Batch;
  file: LocalFile;
  draft: Draft;
  memo: { scope: string; value: unknown };
}

export type TableName = keyof Rows;
export type Tables = { [T in TableName]: Map<string, Rows[T]> };

export type RowChange = {
  [T in TableName]: { table: T; key: string; before?: Rows[T]; after?: Rows[T] };
}[TableName];

export const META_KEY = 'device';

export const storageKeyOf = (table: TableName, key: string): string => `${table}/${key}`;

export function readTables(stored: Map<string, unknown>): Tables {
  const tables: Tables = {
    meta: new Map(),
    copy: new Map(),
    scope: new Map(),
    pending: new Map(),
    rejected: new Map(),
    batch: new Map(),
    file: new Map(),
    draft: new Map(),
    memo: new Map(),
  };
  const meta = stored.get(storageKeyOf('meta', META_KEY)) as DeviceMeta | undefined;
  if (meta && meta.format > DEVICE_FORMAT) {
    throw new Error('The work on this device was saved by a newer version. Update the app.');
  }
  for (const [storageKey, row] of stored) {
    const slash = storageKey.indexOf('/');
    const table: Map<string, unknown> = tables[storageKey.slice(0, slash) as TableName];
    table.set(storageKey.slice(slash + 1), row);
  }
  return tables;
}

export const firstMeta = (deviceId: string): DeviceMeta => ({
  format: DEVICE_FORMAT,
  deviceId,
  lastBatchId: null,
  lastReceipt: null,
  outbox: [],
  abandoned: [],
  answers: 0,
  lastSyncAt: null,
  removed: false,
  purged: null,
});
