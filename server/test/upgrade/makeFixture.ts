// `npm run fixtures` records today's database and device formats. Run it when either number rises.
import { DEVICE_FORMAT } from '@emw/core/sync/device/tables';
import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_FORMAT } from '../../src/database/format';
import { verifiedAccount } from '../support/client';
import { offline, openTestDevice, pictureOf } from '../support/device';
import { planJob } from '../support/job';
import { startServerProcess } from '../support/process';
import { FIXTURES_DIR, WORK } from './fixtures';

const folder = join(FIXTURES_DIR, `database-${DATABASE_FORMAT}-device-${DEVICE_FORMAT}`);
assert(!existsSync(folder), `${folder} exists, and a released format's fixture is never remade.`);

const server = await startServerProcess();
try {
  const { owner, office } = await server.createFirm();
  await owner.post('/invitations', { email: WORK.email, role: 'technician' });
  const account = await verifiedAccount(server, 'Tess Turner', WORK.email);
  const technician = { ...account, ...(await account.get('/me')).member };
  const { visit, entryId, items, planVisit } = await planJob({ office, technician });
  const reported = (await planVisit()).visit;
  const device = await openTestDevice(technician, [visit.id, reported.id]);

  const desk = await openTestDevice(office, [visit.id]);
  await desk.type(entryId(items.reading), WORK.readings.office);
  assert.equal(await desk.sync(), null);
  await device.type(entryId(items.reading), WORK.readings.technician);
  await device.note(visit.id, WORK.synced);
  await device.photograph(reported.id, pictureOf(WORK.synced));
  await device.issueReport(reported.id);
  assert.equal(await device.sync(), null);

  await device.note(visit.id, WORK.frozen);
  await device.sync(offline);
  await device.note(visit.id, WORK.pending);
  await device.photograph(visit.id, pictureOf(WORK.pending));
  await device.engine.saveDraft('finding', visit.id, WORK.draft);

  const { status, output } = await server.admin('backup', join(folder, 'database'));
  assert.equal(status, 0, output);
  const stored = {
    visitId: visit.id,
    values: [...device.disk.values],
    files: [...device.disk.files].map(([key, bytes]) => [
      key,
      Buffer.from(bytes).toString('base64'),
    ]),
  };
  writeFileSync(join(folder, 'device.json'), `${JSON.stringify(stored)}\n`);
  console.log(`Made ${folder}.`);
} finally {
  await server.stop();
}
