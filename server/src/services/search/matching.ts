import type { RecordType } from '@emw/core/records/registry';
import { and, getTableColumns, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { selectJson } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { containsWord, wordsOf } from '../records/searchText';
import { tableOf } from '../records/tables';

/** People also look for a record by the words of what it belongs to. */
const PARENTS: Partial<Record<RecordType, [field: string, type: RecordType]>> = {
  site: ['customerId', 'customer'],
  equipment: ['siteId', 'site'],
  maintenancePlan: ['equipmentId', 'equipment'],
  request: ['siteId', 'site'],
  visit: ['requestId', 'request'],
  proposal: ['requestId', 'request'],
};

const FEW_ROWS = 500;

interface Parent {
  type: RecordType;
  column: PgColumn;
}

const columnsOf = (type: RecordType): Record<string, PgColumn | undefined> =>
  getTableColumns(tableOf(type));

function parentOf(child: RecordType): Parent | undefined {
  const [field = '', type] = PARENTS[child] ?? [];
  const column = columnsOf(child)[field];
  return type && column && { type, column };
}

function textOf(type: RecordType): SQLWrapper | undefined {
  const { searchText, name } = columnsOf(type);
  return searchText ?? (name && sql`lower(${name})`);
}

interface Match {
  condition: SQL;
  /** Every matching row, when they are few. */
  ids?: string[];
}

/**
 * A word that few rows hold becomes their ids, found by the text index. A common word stays a test
 * of each row, since a page then fills early. Either way, no whole table is read.
 */
export class WordMatcher {
  private readonly matches = new Map<string, Match>();

  constructor(
    private readonly db: Db,
    private readonly workspaceId: string,
  ) {}

  /** One condition for each word, which the record or any of its parents may hold. */
  async conditionsFor(type: RecordType, query: string): Promise<SQL[]> {
    const words = wordsOf(query);
    const parent = parentOf(type);
    if (words.length > 0 && parent && !textOf(type)) {
      return [this.hasParent(parent, and(...(await this.conditionsFor(parent.type, query))))];
    }
    const conditions: SQL[] = [];
    for (const word of words) {
      const { condition, ids } = await this.match(type, word);
      if (ids?.length === 0) return [sql`false`];
      conditions.push(ids ? isAnyOf(tableOf(type).id, ids) : condition);
    }
    return conditions;
  }

  private async match(type: RecordType, word: string): Promise<Match> {
    const key = `${type} ${word}`;
    if (!this.matches.has(key)) this.matches.set(key, await this.find(type, word));
    return this.matches.get(key)!;
  }

  private async find(type: RecordType, word: string): Promise<Match> {
    const text = textOf(type);
    const own = text && containsWord(text, word);
    const condition = or(own, await this.inParent(type, word)) ?? sql`false`;
    const found = await selectJson<{ id: string }>(
      this.db,
      sql`select id from ${tableOf(type)}
        where workspace_id = ${this.workspaceId} and ${condition} limit ${FEW_ROWS + 1}`,
    );
    return { condition, ids: found.length > FEW_ROWS ? undefined : found.map(({ id }) => id) };
  }

  private async inParent(type: RecordType, word: string): Promise<SQL | undefined> {
    const parent = parentOf(type);
    if (!parent) return;
    const { condition, ids } = await this.match(parent.type, word);
    if (ids) return ids.length > 0 ? isAnyOf(parent.column, ids) : undefined;
    // Beside an "or", PostgreSQL would list every matching parent first. The offset stops that.
    return this.hasParent(parent, sql`${condition} offset 0`);
  }

  private hasParent({ type, column }: Parent, condition: SQL | undefined): SQL {
    const table = tableOf(type);
    return sql`exists (select from ${table} where ${table.workspaceId} = ${this.workspaceId}
      and ${table.id} = ${column} and ${condition})`;
  }
}
