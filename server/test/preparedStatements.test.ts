import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { queryRows, type Db } from '../src/database/db';
import { openNewDatabase } from './support/database';

const { db, close } = await openNewDatabase();
afterAll(close);
await db.execute(sql`create table notes (n int primary key)`);
beforeEach(() => db.execute(sql`delete from notes`));

const OFTEN = range(10);
const add = (on: Db, n: number) => on.execute(sql`insert into notes values (${n})`);
const notes = async () =>
  (await queryRows<any>(db, sql`select n from notes order by n`)).map(({ n }) => n);
const preparedLike = (on: Db, mark: string) =>
  queryRows(on, sql.raw(`select from pg_prepared_statements where statement like '%${mark}%'`));

test('a statement that recurs is prepared, and answers as it did the first time', async () => {
  const text = `it's \\ "冷凍庫" 🧊`;
  const echo = sql`select ${text}::text as echoed, ${null}::int as none, ${true}::bool as flag,
    ${sql.param([text, 'b'])}::text[] as list, ${'{"a":"1.10"}'}::json as json,
    ${'2027-01-10T09:00:00Z'}::timestamptz as at`;
  const at = '2027-01-10 09:00:00+00';
  await db.transaction(async (tx) => {
    for (const _ of OFTEN) {
      expect(await queryRows(tx, echo)).toEqual([
        { echoed: text, none: null, flag: true, list: [text, 'b'], json: { a: '1.10' }, at },
      ]);
    }
    expect(await preparedLike(tx, 'echoed')).toHaveLength(1);
  });
});

test('a statement about many rows, a range or a pattern is planned each time', async () => {
  await db.transaction(async (tx) => {
    for (const wanted of [
      sql`n = any(${sql.param(range(500))})`,
      sql`n >= ${1}`,
      sql`n::text like ${'%1%'}`,
    ]) {
      for (const _ of OFTEN) await tx.execute(sql`select n as bulk from notes where ${wanted}`);
    }
    expect(await preparedLike(tx, 'bulk')).toEqual([]);
  });
});

test('a prepared statement that fails undoes its transaction, and works again', async () => {
  for (const n of OFTEN) await add(db, n);
  const refusal = { cause: { code: '23505' } };
  await expect(add(db, 0)).rejects.toMatchObject(refusal);
  const both = db.transaction((tx) => add(tx, 10).then(() => add(tx, 0)));
  await expect(both).rejects.toMatchObject(refusal);
  await add(db, 11);
  expect(await notes()).toEqual([...OFTEN, 11]);
});

test("a prepared statement never joins someone else's transaction", async () => {
  for (const n of OFTEN) await add(db, n);
  const undone = db.transaction(async (tx) => {
    await add(tx, 10);
    await pause(200);
    tx.rollback();
  });
  await Promise.all([expect(undone).rejects.toThrow(), pause(50).then(() => add(db, 11))]);
  expect(await notes()).toEqual([...OFTEN, 11]);
});
