import type { RecordType } from '@emw/core/records/registry';
import { OWNERS } from '@emw/core/records/removal';
import { spellingsOf } from '@emw/core/rules/serials';
import { wordsOf } from '@emw/core/utils/text';
import { and, getTableColumns, like, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { selectJson } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { components, coverage, equipment } from '../../models/register';
import { tableOf } from '../records/tables';
import { isReferredToBy } from './visitReference';

const FEW_ROWS = 500;
/** Long tables, where a rare word must never be looked for row by row in the list's order. */
const LISTED_FIRST = new Set<RecordType>(['equipment', 'request']);

const columnsOf = (type: RecordType): Record<string, PgColumn | undefined> =>
  getTableColumns(tableOf(type));

function textOf(type: RecordType): SQLWrapper | undefined {
  const { searchText, name } = columnsOf(type);
  return searchText ?? (name && sql`lower(${name})`);
}

const containsWord = (foldedText: SQLWrapper, word: string): SQL | undefined =>
  or(
    ...spellingsOf(word).map((spelling) =>
      like(foldedText as SQL, `%${spelling.replace(/[\\%_]/g, '\\$&')}%`),
    ),
  );

const keyOf = (type: RecordType, words: string[]): string => [type, ...words].join(' ');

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

  /** The record or any of its parents may hold each word. */
  async conditionFor(type: RecordType, query: string): Promise<SQL | undefined> {
    const words = wordsOf(query);
    if (words.length === 0) return;
    const byReference = type === 'visit' && isReferredToBy(query);
    if (byReference) return or(byReference, await this.holdsAll(type, words));
    const isMatched = this.matches.has(keyOf(type, words));
    if (!LISTED_FIRST.has(type) && !isMatched) return this.holdsAll(type, words);
    const { condition, ids } = await this.match(type, words);
    return ids ? isAnyOf(tableOf(type).id, ids) : condition;
  }

  private async holdsAll(type: RecordType, words: string[]): Promise<SQL> {
    const text = textOf(type);
    if (!text) return this.inParent(type, words, sql``);
    const conditions: (SQL | undefined)[] = [];
    for (const word of words) {
      // Beside an "or", PostgreSQL would list every matching parent first. The offset stops that.
      const inParent = await this.inParent(type, [word], sql`offset 0`);
      const inDetails = type === 'equipment' ? await this.inUnitDetails(word) : undefined;
      conditions.push(or(containsWord(text, word), inParent, inDetails));
    }
    return and(...conditions) as SQL;
  }

  /** A unit is also found by its components and its coverage. */
  private async inUnitDetails(word: string): Promise<SQL | undefined> {
    const holders = [components, coverage].map(
      (table) => sql`select ${table.equipmentId} as id from ${table}
        where ${table.workspaceId} = ${this.workspaceId} and not ${table.removed}
          and ${containsWord(table.searchText, word)}`,
    );
    const unitIds = sql.join(holders, sql` union all `);
    const found = await selectJson<{ id: string }>(this.db, sql`${unitIds} limit ${FEW_ROWS + 1}`);
    if (found.length > FEW_ROWS) return sql`${equipment.id} in (select unnest(array(${unitIds})))`;
    const ids = found.map(({ id }) => id);
    return ids.length > 0 ? isAnyOf(equipment.id, ids) : undefined;
  }

  private async match(type: RecordType, words: string[]): Promise<Match> {
    const key = keyOf(type, words);
    const known = this.matches.get(key);
    if (known) return known;
    const condition = await this.holdsAll(type, words);
    const found = await selectJson<{ id: string }>(
      this.db,
      sql`select id from ${tableOf(type)}
        where workspace_id = ${this.workspaceId} and ${condition} limit ${FEW_ROWS + 1}`,
    );
    const match = {
      condition,
      ids: found.length > FEW_ROWS ? undefined : found.map(({ id }) => id),
    };
    this.matches.set(key, match);
    return match;
  }

  private async inParent(child: RecordType, words: string[], ending: SQL): Promise<SQL> {
    const [field = '', type] = OWNERS[child] ?? [];
    const column = columnsOf(child)[field];
    if (!type || !column) return sql`false`;
    const { condition, ids } = await this.match(type, words);
    if (ids) return ids.length > 0 ? isAnyOf(column, ids) : sql`false`;
    const parent = tableOf(type);
    return sql`exists (select from ${parent} where ${parent.workspaceId} = ${this.workspaceId}
      and ${parent.id} = ${column} and ${condition} ${ending})`;
  }
}
