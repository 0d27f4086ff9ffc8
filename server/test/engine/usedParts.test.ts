import { orderedPartIdOf, partSuggestionsOf } from '@emw/core/sync/device/usedParts';
import { expect, test } from 'vitest';
import { expectWhole } from '../support/copies';
import { openTestDevice } from '../support/device';
import { change } from '../support/exports';
import { planJob } from '../support/job';
import { serverForFile } from '../support/server';
import { sceneOn } from './scene';

const server = await serverForFile();

test.each([
  ['qty', { qty: 'two' }, 'Enter a number, such as 12.5.'],
  ['qty', { qty: '0.0' }, 'Enter a quantity above zero.'],
  ['qty', { qty: '-1' }, 'Enter a quantity above zero.'],
  ['name', { name: '  ' }, "Enter the part's name."],
  ['name', { name: 'x'.repeat(201) }, 'Use at most 200 characters.'],
])('a bad %s is refused at its field', async (field, values, message) => {
  const { firm, visitId } = await sceneOn(server);
  const sent = { visitId, name: 'Door seal', qty: '1', ...values };
  const { status, body } = await firm.technician.send('POST', '/used-parts', sent);
  expect([status, body.fields]).toEqual([400, { [field]: message }]);
});

test("a quantity keeps its digits, and an ordered part must be the job's own", async () => {
  const { firm, job, visitId } = await sceneOn(server);
  const { office, technician } = firm;
  const other = await office.post('/requests', { siteId: job.site.id, title: 'Another job' });
  const [own, foreign] = await Promise.all(
    [job.request, other].map(({ id }) => office.post('/parts', { requestId: id, name: 'Fan' })),
  );
  const used = { visitId, name: 'Fan', qty: '0.50' };
  expect(await technician.post('/used-parts', { ...used, partId: own.id })).toMatchObject(used);
  const refused = await technician.send('POST', '/used-parts', { ...used, partId: foreign.id });
  expect(refused.body.fields).toEqual({ partId: 'That part was ordered for another request.' });
});

test('a removal meets a changed quantity in a conflict', async () => {
  const { job, visitId, phone, laptop, list } = await sceneOn(server);
  await phone.write(job.scope, 'usedPart', { visitId, name: 'R-404A (kg)', qty: '1' });
  await phone.sync();
  await laptop.sync();
  const [{ id }] = phone.engine.view.all('usedPart');
  await phone.write(job.scope, 'usedPart', { qty: '2.5' }, id);
  await laptop.write(job.scope, 'usedPart', { name: null }, id);
  await phone.sync();
  await laptop.sync();
  expect(await list('/used-parts')).toMatchObject([{ name: 'R-404A (kg)', qty: '2.5' }]);
  expect(await list('/conflicts')).toMatchObject([{ field: 'name', localValue: null }]);
});

test("a device offers the job's ordered parts, then the names that the firm uses most", async () => {
  const firm = await server.createFirm();
  const { office, technician } = firm;
  const [elsewhere, job] = [await planJob(firm), await planJob(firm)];
  const use = (name: string) => office.post('/used-parts', { visitId: elsewhere.visit.id, name });
  const typo = await use('Dor seal');
  for (const name of ['Belt', 'Filter drier', 'Filter drier', 'filter drier']) await use(name);
  const fan = await office.post('/parts', { requestId: job.request.id, name: 'Fan motor', qty: 2 });

  const phone = await openTestDevice(technician, [job.visit.id]);
  const place = { visitId: job.visit.id, requestId: job.request.id, equipmentId: null };
  const offered = (typed = '') => partSuggestionsOf(phone.engine.view, place, typed);
  expect(offered()).toEqual([
    { name: 'Fan motor', isOrdered: true, qty: 2 },
    ...['Filter drier', 'Belt', 'Dor seal'].map((name) => ({ name, isOrdered: false, qty: 1 })),
  ]);
  expect(orderedPartIdOf(phone.engine.view, place, ' fan  MOTOR')).toBe(fan.id);

  await change(office, `/used-parts/${typo.id}`, { name: 'Door seal' });
  await phone.sync();
  await expectWhole(phone);
  expect(offered('SEAL')).toMatchObject([{ name: 'Door seal' }]);

  await phone.write(job.scope, 'usedPart', {
    visitId: job.visit.id,
    name: fan.name,
    partId: fan.id,
  });
  expect(offered('fan')).toEqual([{ name: 'Fan motor', isOrdered: true, qty: 1 }]);
});

test("using a known name again leaves everyone else's copies as they are", async () => {
  const firm = await server.createFirm();
  const { visit } = await planJob(firm);
  const use = () => firm.office.post('/used-parts', { visitId: visit.id, name: 'Belt' });
  const tagOfMe = async () =>
    (await firm.owner.get(`/visits/download?ids=${visit.id}`)).copies.find(
      ({ scope }) => scope === 'me',
    ).tag;
  for (let count = 0; count < 4; count += 1) await use();
  const before = await tagOfMe();
  for (let count = 0; count < 3; count += 1) await use();
  expect(await tagOfMe()).toBe(before);
});
