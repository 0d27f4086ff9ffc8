import { NOT_SERVICED } from '@emw/core/records/checklists';
import { versionDifference } from '@emw/core/report/difference';
import { layoutOf } from '@emw/core/report/layout';
import { undoingOf } from '@emw/core/sync/device/report/abandonedCorrection';
import { reportStatusOf, versionsOf } from '@emw/core/sync/device/report/downloaded';
import { downloadedVisitOf } from '@emw/core/sync/device/visits';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PATIENCE } from '../operating/scene';
import { openTestDevice } from '../support/device';
import { planJob } from '../support/job';
import { textInPdf } from '../support/pdf';
import { serverForFile } from '../support/server';

const server = await serverForFile();

/** Three units: one with two checklists, one with a later version of the first, one not serviced. */
async function issuedCall() {
  const firm = await server.createFirm();
  const { office, technician } = firm;
  const job = await planJob(firm, { unitCount: 3 });
  const { items, version, template } = job;
  const [first, second, third] = job.units.map(({ id }) => id);
  const leakCheck = { name: 'Leak check', items: [{ label: 'No leak found', kind: 'check' }] };
  const [leaks] = (await office.post('/templates', leakCheck)).versions;
  const reworded = { name: 'Chiller service', items: [{ ...items.check, label: 'Gasket intact' }] };
  const later = (await office.post(`/templates/${template.id}/versions`, reworded)).versions.at(-1);
  const { visit, scope, entryId } = await job.planVisit({
    helperIds: [office.id],
    unitTemplates: { [first]: [version.id, leaks.id], [second]: [later.id] },
  });
  const ordered = await office.post('/parts', { requestId: job.request.id, name: 'Fan motor' });

  const phone = await openTestDevice(technician, [visit.id]);
  const fan = { visitId: visit.id, equipmentId: first, name: 'Fan motor', partId: ordered.id };
  const fanId = randomUUID();
  await phone.type(entryId(leaks.items[0], first), 'fail');
  await phone.type(entryId(items.check, second), 'pass');
  await phone.type(entryId(NOT_SERVICED, third), 'Blocked by stock');
  await phone.write(scope, 'usedPart', fan, fanId);
  await phone.write(scope, 'usedPart', { visitId: visit.id, name: 'R-404A (kg)', qty: '1.50' });
  await phone.write(scope, 'visit', { nextStep: 'return', nextNote: 'Bring a ladder' }, visit.id);
  await phone.issueReport(visit.id);
  expect(await phone.sync()).toBeNull();

  async function changeAll() {
    await phone.type(entryId(items.check, second), 'fail');
    await phone.type(entryId(NOT_SERVICED, third), null);
    await phone.write(scope, 'usedPart', { name: 'Fan blade', qty: '2', partId: null }, fanId);
    await phone.write(scope, 'usedPart', { visitId: visit.id, name: 'Belt', qty: '3' });
    await phone.write(scope, 'visit', { nextStep: 'quote' }, visit.id);
  }
  const standing = async () => (await office.get(`/visits/${visit.id}`)).needsCorrection;
  return { ...firm, visit, phone, view: phone.engine.view, fan, fanId, changeAll, standing };
}

test('one report holds the whole call, and its PDF says it all', async () => {
  const { office, technician, visit, view, standing } = await issuedCall();
  expect(await standing()).toBe(false);
  const { blocks } = layoutOf(versionsOf(view, visit.id)[0]);
  const tables = blocks.filter(({ kind }) => kind === 'answers');
  expect(tables.map(({ title, rows }) => [title, rows[0].label, rows[0].result])).toEqual([
    ['Freezer service', 'Door seal intact', 'Not recorded'],
    ['Leak check', 'No leak found', 'Fail'],
    ['Chiller service', 'Gasket intact', 'Pass'],
  ]);

  const pdfKey = async () => (await office.get(`/reports?visitId=${visit.id}`)).items[0].pdfKey;
  await expect.poll(pdfKey, { timeout: PATIENCE }).not.toBeNull();
  const text = await textInPdf(await office.get(`/files/${await pdfKey()}`));
  for (const part of [
    `Technicians ${technician.name} ${office.name}`,
    'Freezer 3 · Not serviced: Blocked by stock',
    'What comes next A return visit Bring a ladder',
    'Parts used • 1 × Fan motor',
    'The visit as a whole Parts used • 1.50 × R-404A (kg)',
  ]) {
    expect(text).toContain(part);
  }
});

test('a change to any of it asks for a correction, which lists the same differences', async () => {
  const { visit, phone, view, changeAll, standing } = await issuedCall();
  const worded = (differences) =>
    differences.map(({ label, before, after }) => [label, before?.text, after?.text]).sort();
  await changeAll();
  await phone.sync();
  const expected = [
    ['Freezer 1 · Used part', '1 × Fan motor', '2 × Fan blade'],
    ['Freezer 2 · Gasket intact', 'Pass', 'Fail'],
    ['Freezer 3 · Not serviced', 'Blocked by stock', undefined],
    ['Used part', undefined, '3 × Belt'],
    ['What comes next', 'A return visit', 'A quote'],
  ];
  expect(worded(reportStatusOf(view, visit.id).differences)).toEqual(expected);
  expect(await standing()).toBe(true);

  await phone.issueReport(visit.id, 'Went back to it');
  await phone.sync();
  const [issued, corrected] = versionsOf(view, visit.id);
  expect(worded(versionDifference(issued.content, corrected.content))).toEqual(expected);
  expect(await standing()).toBe(false);
});

test('stopping a correction puts all of it back', async () => {
  const { office, visit, phone, view, fan, fanId, changeAll, standing } = await issuedCall();
  await changeAll();
  const { edits, undone, kept } = undoingOf(phone.engine, downloadedVisitOf(view, visit.id), 0);
  expect([undone.length, kept]).toEqual([5, []]);
  await phone.engine.edit(...edits);
  await phone.sync();
  expect(phone.engine.unsent()).toMatchObject({ changes: [], rejected: [] });
  expect(await office.get(`/used-parts/${fanId}`)).toMatchObject({ ...fan, qty: '1' });
  expect(await standing()).toBe(false);
});

test('the reference that a report prints finds its visit, and no other', async () => {
  const firm = await server.createFirm();
  const job = await planJob(firm);
  const { id } = job.visit;
  await job.planVisit();
  const phone = await openTestDevice(firm.technician, [id]);
  await phone.issueReport(id);
  const { reference } = versionsOf(phone.engine.view, id)[0].content;
  const found = async (q) =>
    (await firm.technician.get(`/search?q=${encodeURIComponent(q)}`)).visits.map((each) => each.id);

  for (const q of [
    reference,
    `Service-report-r-0001-${id.slice(0, 4)}-v1.pdf`,
    `V-${id.slice(0, 8).toUpperCase()}`,
  ]) {
    expect(await found(q), q).toEqual([id]);
  }
  expect(await found(`R-0002/${id.slice(0, 4)}`)).toEqual([]);
});
