import { undoingOf } from '@emw/core/sync/device/report/abandonedCorrection';
import { reportStatusOf } from '@emw/core/sync/device/report/downloaded';
import { downloadedVisitOf } from '@emw/core/sync/device/visits';
import { expect, test } from 'vitest';
import { openTestDevice } from '../support/device';
import { planJob } from '../support/job';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const firm = await server.createFirm();

const sidesOf = (differences) =>
  differences.map(({ before, after }) => [before?.text, after?.text]);

/** An issued visit with a reading of 228, and a colleague who holds it too. */
async function scene() {
  const { visit, scope, entryId, items } = await planJob(firm);
  const [reading, remarks] = [entryId(items.reading), entryId(items.text)];
  const device = await openTestDevice(firm.technician, [visit.id]);
  await device.type(reading, '228');
  const findingId = await device.note(visit.id, 'Seal worn');
  await device.photograph(visit.id);
  await device.issueReport(visit.id);
  await device.sync();
  const colleague = await openTestDevice(firm.office, [visit.id]);

  let openedAt;
  const undoing = () =>
    undoingOf(device.engine, downloadedVisitOf(device.engine.view, visit.id), openedAt);
  return {
    ...{ visit, scope, reading, remarks, findingId, device, colleague, undoing },
    open() {
      device.clockOffset += 60_000;
      openedAt = Date.now() + device.clockOffset;
    },
    async stop() {
      await device.engine.edit(...undoing().edits);
      expect(await device.sync()).toBeNull();
      return sidesOf(reportStatusOf(device.engine.view, visit.id).differences);
    },
  };
}

test('stopping puts every issued value back, sent or not, after a restart too', async () => {
  const { visit, scope, reading, remarks, findingId, device, open, undoing, stop } = await scene();
  const [photo] = device.engine.view.where('photo', 'ownerId', visit.id);
  open();
  await device.type(reading, '999');
  await device.write(scope, 'finding', { text: null }, findingId);
  await device.write(scope, 'photo', { fileKey: null }, photo.id);
  await device.sync();
  await device.type(remarks, 'Added');
  await device.note(visit.id, 'Added too');
  await device.photograph(visit.id);
  await device.write(scope, 'visit', { endedAt: new Date().toISOString() }, visit.id);
  await device.relaunch();

  expect(undoing().undone).toHaveLength(7);
  expect(sidesOf(undoing().undone)).toContainEqual(['228 °C', '999 °C']);
  expect(await stop()).toEqual([]);
  expect(await firm.office.get(`/visits/${visit.id}`)).toMatchObject({
    status: 'synced',
    needsCorrection: false,
  });
});

test("a colleague's work, and late work from before the correction, stay", async () => {
  const { visit, reading, remarks, device, colleague, open, undoing, stop } = await scene();
  await device.note(visit.id, 'Late');
  open();
  await device.type(reading, '999');
  await device.sync();
  await colleague.sync();
  await colleague.type(reading, '230');
  await colleague.type(remarks, 'Checked');
  await colleague.sync();
  await device.sync();

  const others = [
    ['228 °C', '230 °C'],
    [undefined, 'Checked'],
    [undefined, 'Late'],
  ];
  expect(undoing().undone).toEqual([]);
  expect(sidesOf(undoing().kept)).toEqual(others);
  expect(await stop()).toEqual(others);
});

test("a colleague's value that has not arrived yet meets the issued one in a conflict", async () => {
  const { visit, reading, device, colleague, open, stop } = await scene();
  open();
  await device.type(reading, '999');
  await device.sync();
  await colleague.sync();
  await colleague.type(reading, '230');
  await colleague.sync();

  await stop();
  expect(
    device.engine.view.conflicts().filter(({ visitId }) => visitId === visit.id),
  ).toMatchObject([{ localValue: '228', serverValue: '230' }]);
});
