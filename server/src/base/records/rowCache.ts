import { entryIdOf } from '@emw/core/records/fieldWork';
import { isRecordType, type RecordLookup, type Values } from '@emw/core/records/registry';
import { referencesOf } from '@emw/core/records/relations';
import { recordKeyOf } from '@emw/core/sync/wire';
import { and, eq } from 'drizzle-orm';
import { groupBy, memoize } from 'es-toolkit';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf, isAnyOfLongIds } from '../../database/bulk';
import type { Db } from '../../database/db';
import { tableOf, type Row, type RowType } from './tables';

export interface RecordAddress {
  recordType: string;
  recordId: string;
}

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const RECORD_ID = new RegExp(`^${UUID}$`);
const ENTRY_ID = new RegExp(`^${entryIdOf({ visitId: UUID, unitId: UUID, itemId: UUID })}$`);

export const isWellFormedId = (type: string, id: string): boolean =>
  (type === 'entry' ? ENTRY_ID : RECORD_ID).test(id);

/** One workspace's rows, fetched a table at a time and each at most once. */
export class RowCache {
  private readonly rowsOf = memoize((_type: string) => new Map<string, Values | undefined>());

  private loading: Promise<unknown> = Promise.resolve();

  constructor(
    readonly db: Db,
    readonly workspaceId: string,
  ) {}

  readonly find: RecordLookup = (recordType, recordId) => this.rowsOf(recordType).get(recordId);

  /** A row that `load` has found, or that was `put`. */
  get<T extends RowType>(type: T, id: string): Row<T> | undefined {
    return this.find(type, id) as Row<T> | undefined;
  }

  put(recordType: RowType, row: { id: string }): void {
    this.rowsOf(recordType).set(row.id, row);
  }

  async load(addresses: Iterable<RecordAddress>): Promise<void> {
    const unknown: RecordAddress[] = [];
    for (const address of addresses) {
      const { recordType, recordId } = address;
      const rows = this.rowsOf(recordType);
      if (rows.has(recordId) || !isWellFormedId(recordType, recordId)) continue;
      rows.set(recordId, undefined);
      unknown.push(address);
    }
    const byType = Object.entries(groupBy(unknown, (one) => one.recordType));
    const fetches = byType.map(([type, wanted]) => this.fetch(type as RowType, wanted));
    // A row asked for here may already be on its way for another caller.
    await (this.loading = Promise.all([this.loading, ...fetches]));
  }

  private async fetch(type: RowType, wanted: RecordAddress[]): Promise<void> {
    const table = tableOf(type);
    const ids = wanted.map(({ recordId }) => recordId);
    const isWanted = (type === 'entry' ? isAnyOfLongIds : isAnyOf)(table.id, ids);
    const where = and(eq(table.workspaceId, this.workspaceId), isWanted);
    for (const row of await selectRows(this.db, table, where))
      this.put(type, row as { id: string });
  }

  async loadIds<T extends RowType>(recordType: T, ids: Iterable<string>): Promise<Row<T>[]> {
    const unique = [...new Set(ids)];
    await this.load(unique.map((recordId) => ({ recordType, recordId })));
    return unique.flatMap((id) => this.get(recordType, id) ?? []);
  }

  /** Loads records with the single records that they point to, `depth` steps away. */
  async loadWithParents(addresses: RecordAddress[], depth: number): Promise<void> {
    await this.load(addresses);
    if (depth === 0) return;
    const parents = addresses.flatMap(({ recordType, recordId }) => {
      const values = this.find(recordType, recordId) ?? {};
      const references = isRecordType(recordType) ? referencesOf(recordType, recordId, values) : [];
      return references.filter(({ field }) => typeof values[field] !== 'object');
    });
    await this.loadWithParents(
      [...new Map(parents.map((p) => [recordKeyOf(p), p])).values()],
      depth - 1,
    );
  }
}
