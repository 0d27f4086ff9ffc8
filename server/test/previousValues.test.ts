import { earlierReadingsOf } from '@emw/core/sync/device/visits';
import { expect, test } from 'vitest';
import { openTestDevice } from './support/device';
import { issueReport } from './support/exports';
import { planJob } from './support/job';
import { serverForFile } from './support/server';

const server = await serverForFile();
const firm = await server.createFirm();
const { technician } = firm;

/** A visit with a reading of 228, and what the next visit's device takes for previous values. */
async function scene() {
  const { visit, entryId, items, units, planVisit } = await planJob(firm);
  const device = await openTestDevice(technician, [visit.id]);
  async function record(value) {
    await device.type(entryId(items.reading), value);
    expect(await device.sync()).toBeNull();
  }
  await record('228');
  const next = (await planVisit()).visit;
  async function previous() {
    const { view } = (await openTestDevice(technician, [next.id])).engine;
    return earlierReadingsOf(view, next.id, units[0].id, items.reading).map(({ value }) => value);
  }
  return { visit, device, record, previous };
}

test('a previous value is the issued one, until a correction is issued too', async () => {
  const { visit, device, record, previous } = await scene();
  expect(await previous()).toEqual([]);
  await device.issueReport(visit.id);
  for (const unissued of [null, 'na', '999']) {
    await record(unissued);
    expect(await previous()).toEqual(['228']);
  }

  await device.issueReport(visit.id, 'Misread the meter');
  await device.sync();
  expect(await previous()).toEqual(['999']);
});

test("under another client's report, it is the value that the report arrived with", async () => {
  const { visit, record, previous } = await scene();
  await issueReport(technician, visit.id);
  await record('999');
  expect(await previous()).toEqual(['228']);
});

test('a reading that no report holds is never a previous value', async () => {
  const { visit, device, record, previous } = await scene();
  await record(null);
  await device.issueReport(visit.id);
  await record('999');
  expect(await previous()).toEqual([]);
});

test('it follows a label and its unit of measure into any template, and an item through a rewording', async () => {
  const { office } = firm;
  const { units, template, items, planVisit } = await planJob(firm);
  const unitId = units[0].id;
  const publish = async (list, path = '/templates') =>
    (await office.post(path, { name: 'Other', items: list })).versions.at(-1);
  const reading = (label, unit) => ({ label, kind: 'reading', unit });
  const handover = await publish([
    reading('cabinet  Temperature', '°C'),
    reading('Cabinet temperature', '°F'),
    reading('Air', '°C'),
  ]);
  const reworded = await publish(
    [{ ...items.reading, label: 'Inside' }],
    `/templates/${template.id}/versions`,
  );

  let day = 0;
  async function visitWith(version, values) {
    const startAt = new Date(Date.UTC(2020, 0, ++day)).toISOString();
    const own = version ? { [unitId]: [version.id] } : {};
    const { visit, entryId } = await planVisit({ startAt, unitTemplates: own });
    const device = await openTestDevice(technician, [visit.id]);
    const asked = version?.items ?? [items.reading];
    const shown = asked.map((item) =>
      earlierReadingsOf(device.engine.view, visit.id, unitId, item).map(({ value }) => value),
    );
    for (const [at, value] of values.entries()) await device.type(entryId(asked[at]), value);
    await device.issueReport(visit.id);
    await device.sync();
    return { shown, stored: await office.get(`/entries/${entryId(asked[0])}`) };
  }

  await visitWith(handover, ['-18', '0', '21']);
  expect(await visitWith(null, ['-17'])).toMatchObject({
    shown: [['-18']],
    stored: { previousValue: '-18' },
  });
  expect((await visitWith(reworded, ['-16'])).shown).toEqual([['-17']]);
  expect((await visitWith(handover, ['-15'])).shown).toEqual([['-17', '-18'], ['0'], ['21']]);
});
