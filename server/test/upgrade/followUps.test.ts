import { sql } from 'drizzle-orm';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MIGRATIONS_DIR } from '../../src/paths';
import { PATIENCE } from '../operating/scene';
import { change } from '../support/exports';
import { planJob } from '../support/job';
import { sendProposal } from '../support/proposals';
import { serverForFile } from '../support/server';
import { reportWork } from '../support/work';
import { reportFixtureOf } from './fixtures';
import { serveFixture } from './restored';

const server = await serverForFile();

test(
  "the first release's reports open one follow-up for a unit that failed",
  async () => {
    const folder = reportFixtureOf('service-report/1');
    const users = readFileSync(join(folder, 'database/tables/users.jsonl'), 'utf8');
    const [email] = users
      .split('\n')
      .find((line) => line.includes('Oscar Field'))
      .match(/[^"]+@[^"]+/);
    const office = await (await serveFixture(folder)).signIn(email);
    const { items } = await office.get('/follow-ups?status=open');
    const failed = (await office.get('/entries?value=fail')).items;
    expect(failed).toHaveLength(2);
    expect(items).toMatchObject([{ equipmentId: failed[0].unitId }]);
    expect((await office.post(`/follow-ups/${items[0].id}/request`)).description).toContain(
      ': failed',
    );
  },
  PATIENCE,
);

test('the migration gives requests the state that they get today, and opens only the latest faults', async () => {
  const firm = await server.createFirm();
  const { office, technician } = firm;
  const job = await planJob(firm, { unitCount: 3 });
  const [mended, warm, retired] = job.units.map(({ id }) => id);
  const items = [{ label: 'Cold', kind: 'reading', unit: '°C', max: '5' }];
  const [ranged] = (await office.post('/templates', { name: 'Ranged', items })).versions;
  const seal = (unitId, value) => [unitId, job.items.check.id, { value }];
  const answers = [mended, warm, retired].map((unitId) => seal(unitId, 'fail'));
  await reportWork(technician, job.visit.id, { answers });
  await reportWork(technician, (await job.planVisit()).visit.id, {
    answers: [seal(mended, 'pass')],
  });
  const { visit } = await job.planVisit({ templateVersionId: ranged.id });
  await reportWork(technician, visit.id, {
    answers: [[warm, ranged.items[0].id, { value: '7.5', note: 'Iced' }]],
  });
  await change(office, `/equipment/${retired}`, { retired: true });

  const lines = [
    { text: 'Seal', qty: '2', unitPrice: '10' },
    { text: 'Discount', qty: '1', unitPrice: '-1' },
  ];
  const events = {
    visit: async (requestId) =>
      reportWork(technician, (await job.planVisit({ requestId })).visit.id),
    plan: (requestId) => job.planVisit({ requestId }),
    order: (requestId) => office.post('/parts', { requestId, name: 'Fan', blocking: true }),
    receive: async (id) =>
      change(office, `/parts/${(await office.get(`/parts?requestId=${id}`)).items[0].id}`, {
        status: 'received',
      }),
    send: (requestId) => sendProposal(server, office, { requestId, currency: 'EUR', lines }),
    accept: (requestId) =>
      sendProposal(server, office, { requestId, currency: 'EUR', lines }, 'accepted'),
  };
  // Each story, with the status that the first release left it in.
  const stories = {
    'order visit receive accept': 'ready_to_close',
    'order receive accept visit': 'ready_to_close',
    'visit send': 'ready_to_close',
    'visit accept plan': 'in_progress',
    order: 'waiting_parts',
    send: 'open',
  };
  for (const title of Object.keys(stories)) {
    const { id } = await office.post('/requests', { siteId: job.site.id, title });
    for (const name of title.split(' ')) await events[name](id);
  }
  const today = (await office.get('/requests')).items;
  const [{ reasons }] = (await office.get(`/follow-ups?equipmentId=${warm}`)).items;

  for (const [title, status] of Object.entries(stories)) {
    await server.db.execute(sql`update requests
      set status = ${status}, visit_needs = null, agreed_work = null where title = ${title}`);
  }
  await server.db.execute(sql`update parts set received_at = null`);
  await server.db.execute(sql`delete from follow_ups`);
  const name = readdirSync(MIGRATIONS_DIR).find((file) => file.endsWith('_follow_ups.sql'));
  const statements = readFileSync(join(MIGRATIONS_DIR, name), 'utf8').split(
    '--> statement-breakpoint',
  );
  for (const statement of statements.slice(-3)) await server.db.execute(sql.raw(statement));

  expect((await office.get('/requests')).items).toEqual(today);
  expect(
    today
      .map(({ status }) => status)
      .reverse()
      .slice(1),
  ).toEqual([
    ...['open', 'ready_to_close', 'in_progress', 'in_progress', 'waiting_parts', 'in_progress'],
  ]);
  const opened = (await office.get('/follow-ups')).items;
  expect(opened.map((one) => [one.equipmentId, one.reasons])).toEqual([[warm, reasons.slice(-1)]]);
});
