import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { POSTGRES_URL } from '../support/database';
import { openTestDevice, pictureOf, type TestDevice } from '../support/device';
import { planJob } from '../support/job';
import { startPostgres } from '../support/postgres';
import { findingsOf, newInstallation, PATIENCE, started } from './scene';

async function fieldTeam(server) {
  const firm = await server.createFirm();
  const { visit } = await planJob(firm);
  const devices = await Promise.all(
    [1, 2, 3].map(() => openTestDevice(firm.technician, [visit.id])),
  );
  const written = { texts: [] as string[], keys: [] as string[] };
  const acknowledged = { texts: [] as string[], keys: [] as string[] };

  async function workUntilFailure(device: TestDevice) {
    for (;;) {
      const text = randomUUID();
      await device.note(visit.id, text);
      const key = await device.photograph(visit.id, pictureOf(text, 500_000));
      written.texts.push(text);
      written.keys.push(key);
      if ((await device.sync()) || device.engine.status().waitingFiles > 0) return;
      acknowledged.texts.push(text);
      acknowledged.keys.push(key);
    }
  }
  async function expectFiles(office, keys: string[]) {
    for (const key of keys) expect((await office.get(`/files/${key}`)).length).toBeGreaterThan(5e5);
  }
  return {
    /** Strikes while every device is syncing and uploading. */
    async interruptWith(fault: () => unknown) {
      const working = Promise.all(devices.map(workUntilFailure));
      const enough = acknowledged.texts.length + devices.length;
      while (acknowledged.texts.length < enough) await pause(5);
      await fault();
      await working;
    },
    /** First what was acknowledged, before any device could send it again; then all the rest. */
    async expectRecoveryOn({ client }) {
      const office = client(firm.office.token);
      expect(await findingsOf(office, visit.id)).toEqual(
        expect.arrayContaining(acknowledged.texts),
      );
      await expectFiles(office, acknowledged.keys);
      for (const device of devices) {
        device.member = client(firm.technician.token);
        await device.relaunch();
        expect(await device.sync()).toBeNull();
      }
      expect(await findingsOf(office, visit.id)).toEqual(written.texts.toSorted());
      await expectFiles(office, written.keys);
    },
  };
}

test(
  'kill -9 during syncs and uploads loses nothing and doubles nothing',
  async () => {
    const installation = await newInstallation();
    let server = await started('start', installation);
    const team = await fieldTeam(server);
    for (let round = 0; round < 3; round++) {
      await team.interruptWith(() => server.stop('SIGKILL'));
      server = await started('start', installation);
      await team.expectRecoveryOn(server);
    }
  },
  PATIENCE,
);

test.runIf(POSTGRES_URL)(
  'the server outlives a restart of PostgreSQL',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const server = await started('start', { DATABASE_URL: postgres.url });
    const team = await fieldTeam(server);
    await team.interruptWith(postgres.stop);
    expect(await server.client().send('GET', '/health')).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('database is not answering') },
    });
    postgres.start();
    await team.expectRecoveryOn(server);
  },
  PATIENCE,
);

test.runIf(POSTGRES_URL)(
  'two servers start together on one PostgreSQL and one file folder, and act as one',
  async () => {
    const installation = await newInstallation();
    const [one, two] = await Promise.all([1, 2].map(() => started('start', installation)));
    const firm = await one.createFirm();
    const { visit, entryId, items } = await planJob(firm);
    const officeOnTwo = two.client(firm.office.token);
    const devices = await Promise.all(
      [firm.technician, officeOnTwo].map((member) => openTestDevice(member, [visit.id])),
    );
    const key = await devices[0].photograph(visit.id, pictureOf('shared'));
    await Promise.all(devices.map((device, n) => device.type(entryId(items.reading), `${n}`)));
    expect(await Promise.all(devices.map((device) => device.sync()))).toEqual([null, null]);
    expect((await officeOnTwo.get('/conflicts')).items).toHaveLength(1);
    expect(await officeOnTwo.get(`/files/${key}`)).toEqual(Buffer.from(pictureOf('shared')));
  },
  PATIENCE,
);

test(
  'a request in flight is finished and kept when the server is told to stop',
  async () => {
    const installation = await newInstallation();
    const server = await started('start', installation);
    const { office } = await server.createFirm();
    const request = httpRequest(`${server.url}/api/customers`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${office.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');
    const stopped = server.stop();
    await expect
      .poll(() => fetch(`${server.url}/api/health`).catch(() => 'refused'), { timeout: 5000 })
      .toBe('refused');
    const [response] = await once(request.end('{"name":"Last orders"}'), 'response');
    expect(response.resume().statusCode).toBeLessThan(300);
    expect(await stopped).toBe(0);

    const next = (await started('start', installation)).client(office.token);
    expect((await next.get('/customers')).items).toMatchObject([{ name: 'Last orders' }]);
  },
  PATIENCE,
);
