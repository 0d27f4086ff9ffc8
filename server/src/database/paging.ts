import { and, asc, desc, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { invert, mapValues } from 'es-toolkit';
import * as z from 'zod';
import { invalid } from '../errors';
import { selectRows } from './batchedReads';
import type { Db } from './db';

const DEFAULT_PAGE = 50;
const LARGEST_PAGE = 500;

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number('Enter a whole number.')
    .int('Enter a whole number.')
    .min(1, 'Ask for at least one item.')
    .max(LARGEST_PAGE, `A page holds at most ${LARGEST_PAGE} items.`)
    .default(DEFAULT_PAGE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

type ValueIn = (row: Record<string, unknown>) => unknown;
type SortExpression = SQL & { columnType: string; valueIn: ValueIn };

/** An expression to order by, whose values have the type of `column` and are those of `valueIn`. */
export const sortedLike = (column: PgColumn, expression: SQL, valueIn: ValueIn): SortExpression =>
  Object.assign(sql`${expression}`, { columnType: column.columnType, valueIn });

/** Columns without nulls that together are unique. */
export interface Ordering {
  by: (PgColumn | SortExpression)[];
  descending?: boolean;
}

const CURSOR_VALUES: Record<string, z.ZodType> = {
  PgUUID: z.guid(),
  PgInteger: z.int32(),
  PgBigInt53: z.int(),
  PgDateString: z.iso.date(),
  PgCustomColumn: z.iso.datetime(),
};

export const cursorOf = (key: unknown[]): string =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

/** The rows that follow a cursor. `key` stands in for the ordering's columns where they are grouped. */
export function after({ by, descending }: Ordering, cursor: string, key: SQLWrapper[] = by): SQL {
  let values: unknown[];
  try {
    const sent: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    values = by.map(({ columnType }, at) =>
      (CURSOR_VALUES[columnType] ?? z.string()).parse(sent[at]),
    );
  } catch {
    throw invalid({ cursor: 'This cursor is not from this list.' });
  }
  return sql`(${sql.join(key, sql`, `)}) ${sql.raw(descending ? '<' : '>')} ${values}`;
}

/** Pages by key, so a late page costs what the first does. */
export async function readPage<T extends PgTable>(
  db: Db,
  table: T,
  conditions: (SQL | undefined)[],
  ordering: Ordering,
  { cursor, limit }: PageQuery,
): Promise<Page<T['$inferSelect']>> {
  const where = and(...conditions, cursor ? after(ordering, cursor) : undefined);
  const orderBy = ordering.by.map(ordering.descending ? desc : asc);
  const rows = await selectRows(db, table, where, { orderBy, limit: limit + 1 });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const fieldOf = invert(mapValues(getTableColumns(table as PgTable), ({ name }) => name));
  const key =
    last &&
    ordering.by.map((one) => ('valueIn' in one ? one.valueIn(last) : last[fieldOf[one.name]!]));
  return {
    items: rows.slice(0, limit),
    next: key ? cursorOf(key) : null,
  };
}
