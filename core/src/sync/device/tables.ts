import type { CopyRecord } from '../wire';
import type { Draft, DownloadedScope, LocalChange, LocalFile, RejectedChange } from './types';

/** Raise it, with a migration, whenever the shape of a stored value changes. */
export const DEVICE_FORMAT = 2;

export interface DeviceMeta {
  format: number;
  deviceId: string;
  lastBatchId: string | null;
  lastReceipt: string | null;
  /** Batches to send, in order. The first is frozen: it is repeated unchanged until answered. */
  outbox: string[];
  /** Batches given up in a split. A delayed request may still deliver one. */
  abandoned: string[];
  /** Scopes whose copies do not yet show all that was acknowledged. */
  awaited: string[];
  /** Counts stored answers, to order copies and sent batches without a clock. */
  answers: number;
  lastSyncAt: number | null;
  removed: boolean;
  purged: { visits: number; drafts: number } | null;
}

/** A copy that came in one piece, or one section of a copy that comes in patches. */
export interface StoredCopy {
  records: CopyRecord[];
  order?: string;
  answer: number;
}

export interface DownloadedTag {
  tag: string;
  /** While a whole copy arrives in parts: the answer that began it, and whether it replaces none. */
  wholeSince?: number;
  isFirst?: boolean;
}

export interface Batch {
  id: string;
  changes: LocalChange[];
  /** Set once acknowledged. A sent batch is in the outbox again only for a restored server. */
  sent?: { at: number; answer: number; receipt: string | null; isAwaited?: true };
}

export interface Rows {
  meta: DeviceMeta;
  copy: StoredCopy;
  section: StoredCopy;
  /** The files that a section names, under its key. */
  named: string[];
  tag: DownloadedTag;
  scope: DownloadedScope;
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

export const sectionKeyOf = (scope: string, name: string): string => `${scope} ${name}`;

/** For the key of a copy or a section. */
export const scopeOfRow = (key: string): string => key.split(' ', 1)[0] ?? key;

/**
 * Format 1 has only whole copies. They show as they are, and with no row in `tag` each is fetched
 * anew. So only this row changes, and a full device still opens and saves.
 */
export const upgradedMeta = (meta: DeviceMeta): DeviceMeta =>
  meta.format === 1 ? { ...meta, format: 2, awaited: [] } : meta;

export function readTables(stored: Map<string, unknown>): Tables {
  const tables: Tables = {
    meta: new Map(),
    copy: new Map(),
    section: new Map(),
    named: new Map(),
    tag: new Map(),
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
  awaited: [],
  answers: 0,
  lastSyncAt: null,
  removed: false,
  purged: null,
});
