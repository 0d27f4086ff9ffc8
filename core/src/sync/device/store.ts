import type { DevicePorts } from './ports';
import {
  firstMeta,
  META_KEY,
  storageKeyOf,
  upgradedMeta,
  type DeviceMeta,
  type RowChange,
  type Rows,
  type TableName,
  type Tables,
} from './tables';

/** One atomic write. `tables` is the state before it; `get` and `meta` also see what it has staged. */
export class Transaction {
  readonly staged = new Map<string, RowChange>();

  constructor(
    readonly tables: Tables,
    /** The device's clock, but never behind the last server time: a clock at 1970 must not age anything. */
    readonly now: number,
  ) {}

  get<T extends TableName>(table: T, key: string): Rows[T] | undefined {
    const change = this.staged.get(storageKeyOf(table, key));
    return change ? (change.after as Rows[T] | undefined) : this.tables[table].get(key);
  }

  /** A whole table, with what is staged. */
  all<T extends TableName>(table: T): Map<string, Rows[T]> {
    const rows = new Map<string, Rows[T]>(this.tables[table]);
    for (const change of this.staged.values()) {
      if (change.table !== table) continue;
      if (change.after === undefined) rows.delete(change.key);
      else rows.set(change.key, change.after as Rows[T]);
    }
    return rows;
  }

  put<T extends TableName>(table: T, key: string, after: Rows[T] | undefined): void {
    const change = { table, key, before: this.tables[table].get(key), after } as RowChange;
    this.staged.set(storageKeyOf(table, key), change);
  }

  remove(table: TableName, key: string): void {
    if (this.get(table, key) !== undefined) this.put(table, key, undefined);
  }

  get meta(): DeviceMeta {
    return this.get('meta', META_KEY) as DeviceMeta;
  }

  updateMeta(update: Partial<DeviceMeta>): void {
    this.put('meta', META_KEY, { ...this.meta, ...update });
  }
}

// The words of browsers, SQLite, Android and iOS. Native code passes on no error numbers.
const OUT_OF_ROOM = /quota|disk is full|ENOSPC|no space|enough space|out of space/i;

export const isOutOfRoom = (error: unknown): boolean =>
  error instanceof StorageFailure ? error.isFull : OUT_OF_ROOM.test(String(error));

export class StorageFailure extends Error {
  readonly isFull: boolean;

  constructor(cause: unknown) {
    const isFull = isOutOfRoom(cause);
    const message = isFull
      ? 'This device’s storage is full. Free some space, then try again.'
      : 'This device’s storage is not answering. Try again.';
    super(message, { cause });
    this.isFull = isFull;
  }
}

/** The device's tables. Memory changes only after storage has, so it never runs ahead of a crash. */
export class DeviceStore {
  private queue: Promise<unknown> = Promise.resolve();
  private closed = false;
  /** Rows in which storage may differ from memory. The next write sets them right. */
  private readonly doubtful = new Map<string, { table: TableName; key: string }>();

  constructor(
    readonly tables: Tables,
    private readonly ports: DevicePorts,
    private readonly onCommit: (changes: RowChange[]) => void,
  ) {
    // A new id or format is stored with the first write, so that the device opens even on a full disk.
    const stored = tables.meta.get(META_KEY);
    tables.meta.set(META_KEY, stored ? upgradedMeta(stored) : firstMeta(ports.newId()));
    if (this.meta === stored) return;
    this.doubtful.set(storageKeyOf('meta', META_KEY), { table: 'meta', key: META_KEY });
  }

  get meta(): DeviceMeta {
    return this.tables.meta.get(META_KEY) as DeviceMeta;
  }

  get isClosed(): boolean {
    return this.closed;
  }

  /** Runs storage work after all earlier work, and never once the store is closed. */
  inTurn<T>(work: () => Promise<T>): Promise<T> {
    if (this.closed) return Promise.reject(new StorageFailure('The store is closed.'));
    const result = this.queue.then(work).catch((cause: unknown) => {
      throw new StorageFailure(cause);
    });
    this.queue = result.catch(() => undefined);
    return result;
  }

  commit<T>(build: (tx: Transaction) => T | Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      const tx = new Transaction(
        this.tables,
        Math.max(this.ports.now(), this.meta.lastSyncAt ?? 0),
      );
      const result = await build(tx);
      if (tx.staged.size === 0) return result;
      // A write that fails may have been stored all the same.
      for (const [storageKey, row] of tx.staged) this.doubtful.set(storageKey, row);
      await this.ports.storage.write(
        new Map([...this.doubtful].map(([name, { table, key }]) => [name, tx.get(table, key)])),
      );
      this.doubtful.clear();
      this.apply([...tx.staged.values()]);
      return result;
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.queue;
  }

  private apply(changes: RowChange[]): void {
    for (const { table, key, after } of changes) {
      const rows: Map<string, unknown> = this.tables[table];
      if (after === undefined) rows.delete(key);
      else rows.set(key, after);
    }
    this.onCommit(changes);
  }
}
