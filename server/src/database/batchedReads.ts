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

const fieldsOf = memoize((table: PgTable) =>
  Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    name: `"${column.name}"`,
    custom: is(column, PgCustomColumn) ? column : undefined,
  })),
);

interface RowsWanted<Field> {
  only?: Field[];
  orderBy?: SQLWrapper[];
  limit?: number;
}

/** Rows of one table: whole, unless `only` names their fields. */
export async function selectRows<
  T extends PgTable,
  Field extends keyof T['$inferSelect'] = keyof T['$inferSelect'],
>(
  db: Db,
  table: T,
  where: SQL | undefined,
  { only, orderBy = [], limit }: RowsWanted<Field> = {},
): Promise<Pick<T['$inferSelect'], Field>[]> {
  const fields = fieldsOf(table).filter(({ field }) => only?.includes(field as Field) ?? true);
  const names = sql.raw(fields.map(({ name }) => name).join(', '));
  const order = sql`order by ${sql.join(orderBy, sql`, `)}`.if(orderBy.length > 0);
  const matching = sql`${table} where ${where}`;
  // A subquery is planned on its own, which takes longer than most of these run.
  const source = limit
    ? sql`(select * from ${matching} ${order} limit ${limit}) as ${table}`
    : matching;
  const tuples = await aggregate(
    db,
    sql`select json_agg(json_build_array(${names}) ${order}) from ${source}`,
  );
  return (tuples as unknown[][]).map((tuple) => {
    const row: Record<string, unknown> = {};
    fields.forEach(({ field, custom }, position) => {
      const value = tuple[position];
      row[field] = custom && value !== null ? custom.mapFromDriverValue(value) : value;
    });
    return row as Pick<T['$inferSelect'], Field>;
  });
}
