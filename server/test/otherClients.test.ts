// What a program that knows only the API can rely on, across visits, follow-ups and invoicing.
import { canonicalFormOf } from '@emw/core/report/hash';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sha256Of } from './support/exports';
import { changesOf, planJob, wireDevice } from './support/job';
import { serverForFile } from './support/server';

const server = await serverForFile();

test('a report whose content uses our keys in its own way is followed up and invoiced', async () => {
  const firm = await server.createFirm();
  const { office, technician } = firm;
  const helper = await firm.addMember('technician', 'Max Meyer');
  const job = await planJob(firm, { unitCount: 2 });
  const oven = { name: 'Oven', items: [{ label: 'Flame', kind: 'check' }] };
  const [own] = (await office.post('/templates', oven)).versions;
  const unitId = job.units[1].id;
  const { visit, entryId } = await job.planVisit({
    unitTemplates: { [unitId]: [own.id] },
    helperIds: [helper.id],
  });
  const [id, visitId] = [randomUUID(), visit.id];
  const content = { id, corrects: [], units: 'two', helpers: 1, usedParts: {}, checklists: null };
  const contentHash = sha256Of(canonicalFormOf(content));
  const { rejected } = await wireDevice(technician).sync([
    ...changesOf('report', id, { visitId, content, contentHash, outcome: 'absent' }),
    ...changesOf('entry', entryId(own.items[0], unitId), { value: 'fail' }),
    ...changesOf('usedPart', randomUUID(), { visitId, name: 'Igniter', qty: '1.50' }),
  ]);
  expect(rejected).toEqual([]);

  const { items } = await office.get('/follow-ups?status=open');
  expect(items).toMatchObject([{ equipmentId: unitId }]);
  const repair = () => office.post(`/follow-ups/${items[0].id}/request`);
  const [first, second] = await Promise.all([repair(), repair()]);
  expect(second).toMatchObject({ id: first.id, equipmentIds: [unitId] });
  const day = visit.startAt.slice(0, 10);
  expect((await office.get(`/invoicing/work?from=${day}&to=${day}`)).items).toMatchObject([
    { type: 'visit', name: 'Tess Turner', helpers: ['Max Meyer'] },
    { type: 'usedPart', name: 'Igniter', qty: '1.50' },
  ]);
});

test('a used part is posted with its name, and a device may send one that it has removed again', async () => {
  const firm = await server.createFirm();
  const nameless = { visitId: (await planJob(firm)).visit.id, qty: '1' };
  expect(await firm.technician.send('POST', '/used-parts', nameless)).toMatchObject({
    status: 400,
    body: { fields: { name: "Enter the part's name." } },
  });
  const changes = changesOf('usedPart', randomUUID(), { ...nameless, name: null });
  expect((await wireDevice(firm.technician).sync(changes)).rejected).toEqual([]);
});
