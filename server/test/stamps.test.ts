import { VISIT_RECORD_TYPES } from '@emw/core/records/visitRecords';
import { earlierReadingsOf } from '@emw/core/sync/device/visits';
import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { queryRows } from '../src/database/db';
import { upgrade } from '../src/database/format';
import { DROP_COPY_SCHEMA } from '../src/models/copySchema';
import { Chance } from './simulation/chance';
import { fileForm } from './support/client';
import { expectWhole, narrow, storedCopiesOf } from './support/copies';
import { openTestDevice, pictureOf } from './support/device';
import { attachDocument, change, issueReport, sha256Of } from './support/exports';
import { changesOf, planJob, wireDevice } from './support/job';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();
const daysAgo = (days: number) => new Date(Date.now() - days * DAY).toISOString();

async function write(member, type: string, values: object, id: string = randomUUID()) {
  const { rejected } = await wireDevice(member).sync(changesOf(type, id, values));
  expect(rejected).toEqual([]);
}

test('whoever writes, and by whatever route, patched copies equal whole ones', async ({
  onTestFinished,
}) => {
  onTestFinished(server.clock.reset);
  const firm = await server.createFirm();
  const { owner, office, technician } = firm;
  const job = await planJob(firm, { unitCount: 2 });
  const { site, request, items, visit } = job;
  const [unit, other] = job.units.map(({ id }) => id);
  const earlier = await job.planVisit({ startAt: daysAgo(9), endAt: daysAgo(8.9) });
  const customer = await office.post('/customers', { name: 'Corner Shop' });
  const shop = await office.post('/sites', { customerId: customer.id, name: 'Mill Lane' });
  const atShop = await office.post('/requests', { siteId: shop.id, title: 'Survey' });
  const survey = await job.planVisit({ requestId: atShop.id });
  const phone = await openTestDevice(technician, [visit.id, earlier.visit.id, survey.visit.id]);
  const picture = pictureOf('late');
  const fileKey = sha256Of(picture);
  const set = (path: string, values: object) => () => change(office, path, values);
  const answer = (on, unitId: string, value: string) => () =>
    write(office, 'entry', { value }, on.entryId(items.reading, unitId));
  const add = (type: string, values: object) => () => write(office, type, values);

  const steps = {
    'an answer': answer(earlier, unit, '3'),
    'another answer': answer(earlier, other, '4'),
    'an answer today': answer(job, other, '4'),
    'a conflict': answer(job, other, '5'),
    'a unit that a conflict names': set(`/equipment/${other}`, { name: 'Chiller' }),
    'a finding': add('finding', { visitId: earlier.visit.id, text: 'Ice' }),
    'a work item': add('workItem', { visitId: earlier.visit.id, text: 'Thawed' }),
    'a photo': add('photo', { ownerType: 'visit', ownerId: earlier.visit.id, fileKey }),
    'a report and its PDF': () => issueReport(office, earlier.visit.id),
    'a file': () => office.post('/files', fileForm(picture)),
    'a late finding': add('finding', { visitId: earlier.visit.id, text: 'More ice' }),
    'a part': add('part', { requestId: request.id, name: 'Seal' }),
    'a request': set(`/requests/${request.id}`, { title: 'Door ices up' }),
    'a priority': set(`/requests/${request.id}`, { priority: 'high' }),
    'a site': set(`/sites/${site.id}`, { name: 'Quay Street' }),
    'a customer': set(`/customers/${job.customer.id}`, { name: 'Quay Foods' }),
    'a new customer for the site': set(`/sites/${site.id}`, { customerId: customer.id }),
    'a component': add('component', { equipmentId: unit, name: 'Fan' }),
    coverage: add('coverage', { equipmentId: unit, kind: 'warranty', endsAt: '2040-01-01' }),
    'a document': () => attachDocument(office, unit, 'Wiring'),
    "a unit's photo": add('photo', { ownerType: 'equipment', ownerId: unit, fileKey }),
    'a new unit': add('equipment', { siteId: site.id, name: 'Freezer 3' }),
    'a move': set(`/equipment/${unit}`, { siteId: shop.id }),
    'a moved unit': set(`/equipment/${unit}`, { name: 'Moved' }),
    'an earlier time': set(`/visits/${visit.id}`, { startedAt: daysAgo(20) }),
    'an answer on the moved unit': answer(job, unit, '6'),
    'an earlier report': () => issueReport(office, visit.id),
    'a later time': set(`/visits/${visit.id}`, { startedAt: daysAgo(1) }),
    'a unit taken off': set(`/visits/${visit.id}`, { equipmentIds: [other] }),
    'a move back': set(`/equipment/${unit}`, { siteId: site.id }),
    'an answer on a site': answer(survey, shop.id, '7'),
    'a report on a site': () => issueReport(office, survey.visit.id),
    'a cancellation': set(`/visits/${survey.visit.id}`, { cancelReason: 'Closed' }),
    'a new visit': () => job.planVisit(),
    'a new member': () => firm.addMember('technician'),
    'a role': () => owner.patch(`/members/${technician.id}`, { role: 'office' }),
    'a template': () => office.post('/templates', { name: 'Pump', items: [items.check] }),
    'a template version': () =>
      office.post(`/templates/${job.template.id}/versions`, { name: 'New', items: [items.check] }),
    'a setting': () => change(owner, `/workspaces/${owner.workspaceId}`, { phone: '555 0100' }),
    'a hand in the database': () => server.db.execute(sql`update parts set qty = 2`),
    'the end of the trial': () =>
      server.db.execute(sql`update workspaces set trial_ends_at = ${daysAgo(1)}`),
  };
  for (const [name, step] of Object.entries(steps)) {
    const before = storedCopiesOf(phone.disk).flatMap(({ lines }) => lines);
    await step();
    expect(await phone.sync()).toBeNull();
    await expectWhole(phone, name);
    const after = storedCopiesOf(phone.disk).flatMap(({ lines }) => lines);
    expect(after, `${name} shows in a copy`).not.toEqual(before);
  }
}, 120_000);

test("each of a visit's record types is stamped", async () => {
  const stamping = await queryRows<{ source: string }>(
    server.db,
    sql`select prosrc as source from pg_proc where pronamespace = 'copies'::regnamespace`,
  );
  const sources = stamping.map(({ source }) => source).join();
  for (const type of VISIT_RECORD_TYPES) expect(sources).toContain(`'${type}/' || id`);
});

test('the kept past is the latest of all history, whatever order reports arrive in', async () => {
  const firm = await server.createFirm();
  const { office, technician } = firm;
  const job = await planJob(firm, { unitCount: 2 });
  const { reading } = job.items;
  const phone = await openTestDevice(technician, [job.visit.id]);
  const chance = new Chance(1);
  const done: { id: string; days: number; values: (string | undefined)[]; report: object }[] = [];
  const shown = (visitId: string, unit: number) =>
    earlierReadingsOf(phone.engine.view, visitId, job.units[unit].id, reading).map(
      ({ value }) => value,
    );
  const expected = (unit: number, olderThan = 0) =>
    done
      .filter(({ days }) => days > olderThan)
      .toSorted((left, right) => left.days - right.days)
      .flatMap(({ values }) => values[unit] ?? []);

  for (const n of range(16)) {
    const days = 1 + chance.below(300) + n / 100;
    const old = n >= 11 && done.toSorted((left, right) => left.days - right.days)[n % 3];
    if (!old) {
      const { visit, entryId } = await job.planVisit({ startedAt: daysAgo(days) });
      const values = [`${n}`, n % 3 === 0 ? `${n}.5` : undefined];
      for (const [unit, value = 'na'] of values.entries()) {
        await write(office, 'entry', { value }, entryId(reading, job.units[unit].id));
      }
      done.push({ id: visit.id, days, values, report: await issueReport(office, visit.id) });
    } else if (n % 2 === 0) {
      await change(office, `/visits/${old.id}`, { startedAt: daysAgo((old.days = days + 300)) });
    } else {
      const id = `${old.id}:${job.units[0].id}:${reading.id}`;
      const { revs } = await office.get(`/entries/${id}`);
      await wireDevice(office).sync(changesOf('entry', id, { value: null }, revs));
      old.values[0] = undefined;
      old.report = await issueReport(office, old.id, old.report);
    }
    await phone.sync(narrow(2_000));
    await expectWhole(phone);
    for (const unit of [0, 1])
      expect(shown(job.visit.id, unit)).toEqual(expected(unit).slice(0, 6));
  }

  const ids = done.map(({ id }) => id);
  await phone.engine.download(ids);
  for (const { id, days } of done) expect(shown(id, 0)[0]).toBe(expected(0, days)[0]);

  const kept = () =>
    queryRows(server.db, sql`select * from copies.past order by visit_id, unit_id`);
  const before = await kept();
  await server.db.execute(sql.raw(DROP_COPY_SCHEMA));
  await upgrade(server.db);
  expect(await kept(), 'an upgrade derives the same from the reports').toEqual(before);
  await phone.sync();
  await expectWhole(phone);
}, 120_000);

test('a tag that the server never gave brings the whole copy', async () => {
  const firm = await server.createFirm();
  const { scope } = await planJob(firm);
  const ask = async (tag: string | null) =>
    (
      await firm.office.post('/sync', {
        deviceId: randomUUID(),
        held: { [scope]: tag },
        room: 99_000,
      })
    ).patches;
  const whole = await ask(null);
  const [era] = whole[0].tag.split('.');
  for (const tag of [
    '',
    'abc',
    `${era}.99.x`,
    `${era}.1e99.x`,
    `${era}.1.x~{`,
    `${era}.1.x~null`,
  ]) {
    expect(await ask(tag), tag).toEqual(whole);
  }
  const answer = await firm.office.send('GET', `/visits/download?ids=${scope.slice(6)}&held={`);
  expect(answer.status).toBe(400);
});
