import DataLoader from 'dataloader';
import { getTableColumns, is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgCustomColumn, PgTransaction, type PgTable } from 'drizzle-orm/pg-core';
import { memoize } from 'es-toolkit';
import { queryRows, type Db } from './db';

async function runTogether(db: Db, aggregates: readonly SQL[]): Promise<unknown[][]> {
  const columns = aggregates.map(
    (one, position) => sql`(${one}) as ${sql.identifier(`r${position}`)}`,
  );
  const [row = {}] = await queryRows<Record<string, unknown[] | null>>(
    db,
    sql`select ${sql.join(columns, sql`, `)}`,
  );
  return Object.values(row).map((rows) => rows ?? []);
}

const loaders = new WeakMap<Db, DataLoader<SQL, unknown[]>>();

/**
 * A statement costs more to send than these take to run, so reads that one transaction starts
 * together (`Promise.all`) travel as one. Outside a transaction they may be different requests'.
 */
async function aggregate(db: Db, query: SQL): Promise<unknown[]> {
  if (!is(db, PgTransaction)) return (await runTogether(db, [query])).flat();
  let loader = loaders.get(db);
  if (!loader) {
    loader = new DataLoader((queries) => runTogether(db, queries), { cache: false });
    loaders.set(db, loader);
  }
  return loader.load(query);
}

/** A query's rows by way of JSON: instants arrive as text for `toInstant`. */
export const selectJson = <Row>(db: Db, query: SQL): Promise<Row[]> =>
  aggregate(db, sql`select json_agg(found) from (${query}) as found`) as Promise<Row[]>;

const shapeOf = memoize((table: PgTable) => {
  const columns = Object.entries(getTableColumns(table));
  return {
    names: sql.raw(columns.map(([, { name }]) => `"${name}"`).join(', ')),
    fields: columns.map(([field, column]) => ({
      field,
      custom: is(column, PgCustomColumn) ? column : undefined,
    })),
  };
});

/** Whole rows of one table. */
export async function selectRows<T extends PgTable>(
  db: Db,
  table: T,
  where: SQL | undefined,
  { orderBy = [], limit }: { orderBy?: SQLWrapper[]; limit?: number } = {},
): Promise<T['$inferSelect'][]> {
  const { names, fields } = shapeOf(table);
  const order = sql`order by ${sql.join(orderBy, sql`, `)}`.if(orderBy.length > 0);
  const tuples = await aggregate(
    db,
    sql`select json_agg(json_build_array(${names})) from (
      select * from ${table} where ${where} ${order} ${sql`limit ${limit}`.if(limit)}) as found`,
  );
  return (tuples as unknown[][]).map((tuple) => {
    const row: Record<string, unknown> = {};
    fields.forEach(({ field, custom }, position) => {
      const value = tuple[position];
      row[field] = custom && value !== null ? custom.mapFromDriverValue(value) : value;
    });
    return row;
  });
}
