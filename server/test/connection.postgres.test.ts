import { sql } from 'drizzle-orm';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { queryRows } from '../src/database/db';
import { openPostgres } from '../src/database/postgres';
import { createPostgresDatabase } from './support/database';

const unprepared = async () => {};

test("the address's own options apply, and times stay in UTC", async () => {
  const url = new URL(await createPostgresDatabase());
  url.searchParams.set('options', '-c TimeZone=Asia/Tokyo -c work_mem=7MB');
  const { db, close } = await openPostgres(url.href, unprepared);
  onTestFinished(close);
  const settings = sql`select current_setting('TimeZone') as zone, current_setting('work_mem') as memory`;
  expect(await queryRows(db, settings)).toEqual([{ zone: 'UTC', memory: '7MB' }]);
});

test('a connection that falls silent fails its transaction, frees its locks and is replaced', async () => {
  const url = new URL(await createPostgresDatabase());
  const target = { host: url.hostname, port: Number(url.port) };
  const ends = [];
  const link = createServer((near) => {
    const far = connect(target);
    near.pipe(far).pipe(near);
    ends.push(...[near, far].map((end) => end.on('error', () => {})));
  }).listen(0, '127.0.0.1');
  await once(link, 'listening');
  url.port = String(link.address().port);
  const { db, close } = await openPostgres(url.href, unprepared, 2_000);
  onTestFinished(async () => {
    await close();
    for (const end of ends) end.destroy();
    link.close();
  });

  const lock = sql`select pg_advisory_xact_lock(1)`;
  const cut = db.transaction(async (tx) => {
    await tx.execute(lock);
    for (const end of ends) end.unpipe();
    await tx.execute(sql`select 1`);
  });
  await expect(cut).rejects.toThrow();
  expect(await queryRows(db, lock)).toHaveLength(1);
});
