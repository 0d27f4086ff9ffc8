// Every table as text, one row a line. The tables are found in the catalog, and each value is
// PostgreSQL's own text for it, so a dump is exact and loads into either kind of database.
import { sql } from 'drizzle-orm';
import { queryRows, type Db } from './db';

const ROWS_AT_ONCE = 500;
const CHARACTERS_AT_ONCE = 2 ** 20;

export interface TableShape {
  name: string;
  columns: { name: string; type: string }[];
}

export const tablesIn = (db: Db): Promise<TableShape[]> =>
  queryRows(
    db,
    sql`select relname as name, jsonb_agg(jsonb_build_object(
        'name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = 'public'::regnamespace and relkind = 'r'
        and attnum > 0 and not attisdropped and attgenerated = ''
      group by relname order by relname`,
  );

/** Each line is a JSON array of the row's values. Needs a transaction. */
export async function* linesOf(tx: Db, table: TableShape): AsyncGenerator<string> {
  const values = table.columns.map(({ name }) => sql`${sql.identifier(name)}::text`);
  await tx.execute(sql`declare dumped no scroll cursor for
    select to_json(array[${sql.join(values, sql`, `)}])::text as line
    from ${sql.identifier(table.name)}`);
  for (;;) {
    const rows = await queryRows<{ line: string }>(tx, sql.raw(`fetch ${ROWS_AT_ONCE} dumped`));
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await tx.execute(sql`close dumped`);
}

/** `columns` names the values of each line. */
export async function loadLines(
  tx: Db,
  table: TableShape,
  columns: string[],
  lines: AsyncIterable<string>,
): Promise<void> {
  const names = columns.map((name) => sql.identifier(name));
  const values = columns.map((name, index) => {
    const column = table.columns.find((known) => known.name === name);
    if (!column) throw new Error(`The table ${table.name} has no column ${name}.`);
    return sql.raw(`(line ->> ${index})::${column.type}`);
  });
  const insert = (text: string): Promise<unknown> =>
    tx.execute(sql`insert into ${sql.identifier(table.name)} (${sql.join(names, sql`, `)})
      overriding system value select ${sql.join(values, sql`, `)}
      from jsonb_array_elements(${`[${text.slice(1)}]`}::text::jsonb) as line`);

  let waiting = '';
  for await (const line of lines) {
    waiting += `,${line}`;
    if (waiting.length < CHARACTERS_AT_ONCE) continue;
    await insert(waiting);
    waiting = '';
  }
  await insert(waiting);
}

/** Lets `load` fill the tables in any order. Putting the keys back checks every reference. */
export async function withoutForeignKeys(tx: Db, load: () => Promise<void>): Promise<void> {
  const keys = await queryRows<{ remove: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
      format('alter table %s add constraint %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { remove } of keys) await tx.execute(sql.raw(remove));
  await load();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

export async function sequencesIn(db: Db): Promise<Record<string, number>> {
  const rows = await queryRows<{ name: string; value: number }>(
    db,
    sql`select sequencename as name, last_value as value from pg_sequences
      where schemaname = 'public' and last_value is not null order by name`,
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function setSequences(db: Db, values: Record<string, number>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await db.execute(sql`select setval(quote_ident(${name}), ${value})`);
  }
}
