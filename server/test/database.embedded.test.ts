import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { queryRows } from '../src/database/db';
import { openEmbedded } from '../src/database/embedded';

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const folder = fs.mkdtempSync(join(tmpdir(), 'emw-embedded-'));
const { db, close } = await openEmbedded(folder);
await db.execute(
  sql`create table notes as select n, repeat('x', 500) as text from generate_series(1, 8000) n`,
);

afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await close();
  fs.rmSync(folder, { recursive: true });
});

const valueOf = async (query) => (await queryRows<any>(db, sql`select ${query} as value`))[0].value;

test('a commit is flushed to disk before it returns', async () => {
  const flush = vi.spyOn(fs, 'fsyncSync');
  await db.execute(sql`insert into notes values (0, 'kept')`);
  expect(flush).toHaveBeenCalled();
});

test('the folder cannot be opened twice', async () => {
  await expect(openEmbedded(folder)).rejects.toThrow('already in use');
});

test('the outer handle inside a transaction fails instead of waiting for ever', async () => {
  await expect(db.transaction(() => db.execute(sql`select 1`))).rejects.toMatchObject({
    cause: { message: expect.stringContaining("transaction's own handle") },
  });
  expect(await valueOf(sql`1`)).toBe(1);
});

test('a table that is rewritten again and again stays small, and so does the log', async () => {
  const size = () => valueOf(sql`pg_relation_size('notes')`);
  const vacuums = () => valueOf(sql`pg_stat_get_vacuum_count('notes'::regclass)`);
  const before = await size();
  for (let round = 1; round <= 10; round++) {
    await db.execute(sql`update notes set n = n + 1`);
    while ((await vacuums()) < round) {
      vi.advanceTimersByTime(10_000);
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  }
  expect(await size()).toBeLessThan(before * 3);
  const unflushedLog = sql`(select (pg_current_wal_insert_lsn() - redo_lsn)::bigint from pg_control_checkpoint())`;
  expect(await valueOf(unflushedLog)).toBeLessThan(24 * 2 ** 20);
});
