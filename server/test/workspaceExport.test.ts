import { getTableName, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { afterEach, expect, test } from 'vitest';
import { insertRows } from '../src/database/bulk';
import { queryRows } from '../src/database/db';
import { customers } from '../src/models/register';
import { workspaceExport } from '../src/services/exports/workspace';
import { EXPORTED_TABLES } from '../src/services/exports/workspaceTables';
import { zipChunks } from '../src/services/exports/zip';
import { attachDocument, filesInZip, issueReport, sha256Of } from './support/exports';
import { changesOf, planJob, wireDevice } from './support/job';
import { DAY, serverForFile } from './support/server';

const PATH = '/exports/workspace.zip';
const server = await serverForFile();
afterEach(() => server.clock.reset());

test("after the trial, the owner gets every record and file, and no secret or other firm's data", async () => {
  const firm = await server.createFirm();
  const { owner, office, technician } = firm;
  await (await server.createFirm()).office.post('/customers', { name: 'Rival Bakery' });
  const job = await planJob(firm);
  await wireDevice(technician).sync(
    changesOf('entry', job.entryId(job.items.reading), { value: '4.50' }),
  );
  const report = await issueReport(technician, job.visit.id);
  const manual = await attachDocument(office, job.units[0].id, 'Manual');
  const expiresAt = new Date(Date.now() + DAY).toISOString();
  await office.post('/incident-links', { siteId: job.site.id, expiresAt });
  const blank = {
    workspaceId: owner.workspaceId,
    revs: {},
    searchText: '',
    sortKey: '',
    removed: false,
    createdAt: expiresAt,
  };
  const many = Array.from({ length: 2100 }, (_, n) => ({
    ...blank,
    id: randomUUID(),
    name: `C${n}`,
  }));
  await insertRows(server.db, customers, many);

  server.clock.advance(22 * DAY);
  expect((await office.send('GET', PATH)).status).toBe(403);
  const files = filesInZip(await owner.get(PATH));
  const rowsOf = (name) => JSON.parse(String(files[`data/${name}.json`]));
  expect(new Set(rowsOf('customers').map(({ id }) => id)).size).toBe(2101);
  expect(rowsOf('entries')).toMatchObject([{ value: '4.50', measure: '°C' }]);
  expect(rowsOf('reports')).toMatchObject([{ ...report, content: { id: report.id } }]);
  expect(rowsOf('members')).toHaveLength(3);
  expect(rowsOf('incidentLinks')).toHaveLength(1);
  expect(rowsOf('components')).toEqual([]);
  expect(sha256Of(files[`files/${manual.fileKey}.txt`])).toBe(manual.fileKey);

  const secrets = await queryRows(
    server.db,
    sql`select password_hash as secret from users union select token_hash from sessions
      union select token_hash from incident_links`,
  );
  const everything = Object.values(files).join('');
  for (const { secret } of [...secrets, { secret: 'Rival Bakery' }])
    expect(everything).not.toContain(secret);
});

const copiesLeft = async () =>
  (await queryRows(server.db, sql`select from pg_namespace where nspname like 'export%'`)).length;

test('an export shows one moment, while work goes on, and leaves no copy behind', async () => {
  const firm = await server.createFirm();
  const { units } = await planJob(firm);
  const begin = async () =>
    (await workspaceExport(server.dependencies, await server.actorOf(firm.owner), false)).open();
  const [finished, cancelled] = [await begin(), await begin()];
  await planJob(firm);
  await attachDocument(firm.office, units[0].id, 'Added meanwhile');

  const files = filesInZip(await buffer(finished));
  const countOf = (name) => JSON.parse(String(files[`data/${name}.json`])).length;
  expect(['customers', 'visits', 'documents', 'files'].map(countOf)).toEqual([1, 1, 0, 0]);
  expect(Object.keys(files).filter((path) => path.startsWith('files/'))).toEqual([]);
  for await (const _ of cancelled) break;
  await expect.poll(copiesLeft, { timeout: 10_000 }).toBe(0);
});

test("every table of a workspace is exported, except the server's own bookkeeping", async () => {
  const tables = await queryRows(
    server.db,
    sql`select table_name as name from information_schema.columns
      where column_name = 'workspace_id' and table_schema = current_schema()`,
  );
  expect(
    [
      ...EXPORTED_TABLES.map(getTableName),
      'sync_batches',
      'old_batches',
      'import_steps',
      'awaited_files',
      'proposal_links',
      'restores',
      'unconfirmed',
      'proposal_passes',
      'report_links',
      'emails',
    ].sort(),
  ).toEqual(tables.map(({ name }) => name).sort());
});

test('a lost file is reported before anything is sent, and the rest can still be had', async () => {
  const firm = await server.createFirm();
  const [unit] = (await planJob(firm)).units;
  const lost = await attachDocument(firm.office, unit.id, 'Lost');
  const kept = await attachDocument(firm.office, unit.id, 'Kept');
  await rm(server.dependencies.files.pathOf(firm.workspace.id, lost.fileKey));
  expect(await firm.owner.send('GET', PATH)).toMatchObject({
    status: 409,
    body: { code: 'files_missing', message: expect.stringContaining('1 file is missing') },
  });
  const files = filesInZip(await firm.owner.get(`${PATH}?skipMissing=true`));
  expect(Object.keys(files).filter((path) => path.startsWith('files/'))).toEqual([
    `files/${kept.fileKey}.txt`,
  ]);
  expect(String(files['missing-files.txt'])).toBe(`${lost.fileKey}\n`);
});

test.each([false, true])(
  'a ZIP (compressed: %s) waits for its reader, and stops with it',
  async (compress) => {
    const source = { chunks: 0, closed: false };
    async function* open() {
      try {
        for (; source.chunks < 10_000; source.chunks++)
          yield crypto.getRandomValues(new Uint8Array(65_536));
      } finally {
        source.closed = true;
      }
    }
    const reader = zipChunks([{ path: 'large', open, compress }])[Symbol.asyncIterator]();
    for (let turn = 0; turn < 5; turn++) await reader.next();
    await delay(300);
    expect(source.chunks).toBeLessThan(100);
    await reader.return();
    await expect.poll(() => source.closed).toBe(true);
  },
);

test('a file that fails in mid-export breaks the download instead of ending it', async () => {
  async function* open() {
    yield Buffer.from('start');
    throw new Error('The disk failed.');
  }
  await expect(buffer(zipChunks([{ path: 'broken', open }]))).rejects.toThrow('The disk failed.');
});
