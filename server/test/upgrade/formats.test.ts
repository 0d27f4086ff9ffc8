import { DEVICE_FORMAT, readTables } from '@emw/core/sync/device/tables';
import { sql } from 'drizzle-orm';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from '../../src/config/settings';
import { DATABASE_FORMAT } from '../../src/database/format';
import { openDatabase } from '../../src/database/open';
import { findingsOf, newInstallation, PATIENCE } from '../operating/scene';
import { openTestDevice } from '../support/device';
import { runCommand } from '../support/process';
import { FIXTURES_DIR, WORK } from './fixtures';
import { jsonAt, serveFixture } from './restored';

const fixtures = readdirSync(FIXTURES_DIR).filter((name) => name.startsWith('database-'));

test("today's formats have a fixture, made by `npm run fixtures`", () => {
  expect(fixtures).toContain(`database-${DATABASE_FORMAT}-device-${DEVICE_FORMAT}`);
});

test.each(fixtures)(
  '%s opens whole, and its pending work arrives',
  async (name) => {
    const { server, signIn } = await serveFixture(join(FIXTURES_DIR, name));
    const technician = await signIn(WORK.email);
    const stored = jsonAt(FIXTURES_DIR, name, 'device.json');
    expect(await findingsOf(technician, stored.visitId)).toEqual([WORK.synced]);
    const [{ pdfKey }] = (await technician.get('/reports')).items;
    expect(String(await technician.get(`/files/${pdfKey}`))).toMatch(/^%PDF-/);

    const device = await openTestDevice(technician);
    device.disk.values = new Map(stored.values);
    device.disk.files = new Map(
      stored.files.map(([key, text]) => [key, Buffer.from(text, 'base64')]),
    );
    device.clockOffset = server.clock.now().getTime() - Date.now();
    await device.relaunch();
    const { engine } = device;
    expect(engine.status()).toMatchObject({ waitingFiles: 1, purged: null });
    expect(engine.draft('finding', stored.visitId)?.payload).toEqual(WORK.draft);
    const conflict = { localValue: WORK.readings.technician, serverValue: WORK.readings.office };
    expect(engine.view.conflicts()).toMatchObject([conflict]);

    expect(await device.sync()).toBeNull();
    expect(engine.status()).toMatchObject({ waitingChanges: 0, rejectedChanges: 0 });
    expect(await findingsOf(technician, stored.visitId)).toEqual(
      [WORK.synced, WORK.frozen, WORK.pending].sort(),
    );
    expect((await technician.get('/conflicts')).items).toMatchObject([conflict]);
    const { items: photos } = await technician.get('/photos');
    expect(photos).toHaveLength(2);
    for (const { fileKey, ownerId } of photos) {
      const mark = ownerId === stored.visitId ? WORK.pending : WORK.synced;
      expect((await technician.get(`/files/${fileKey}`)).toString('latin1').endsWith(mark)).toBe(
        true,
      );
    }
  },
  PATIENCE,
);

test(
  'a database of a newer format is refused plainly',
  async () => {
    const installation = await newInstallation();
    const { db, close } = await openDatabase(readSettings(installation));
    await db.execute(sql`update meta.format set version = version + 1`);
    await close();
    expect(await runCommand(['start'], installation)).toEqual({
      status: 1,
      output: expect.stringMatching(/^This database was written by a newer version.*\n$/),
    });
  },
  PATIENCE,
);

test("a device's store of a newer format is refused plainly", () => {
  const stored = new Map([['meta/device', { format: DEVICE_FORMAT + 1 }]]);
  expect(() => readTables(stored)).toThrow('saved by a newer version. Update the app.');
});
