import { spawnSync } from 'node:child_process';
import { readdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { fileForm } from '../support/client';
import { openTestDevice, pictureOf } from '../support/device';
import { planJob } from '../support/job';
import { BUILT_COMMAND } from '../support/process';
import { findingsOf, newInstallation, PATIENCE, started, temporaryFolder } from './scene';

// Linux can give one process a small disk of its own, which ends with it.
const PRIVATELY = ['--map-root-user', '--mount'];
const canMount = spawnSync('unshare', [...PRIVATELY, 'true']).status === 0;
const ON_SMALL_DISK = 'mount -t tmpfs -o size=160m tmpfs "$DATA_DIR" && exec "$@"';

// In CI a system that cannot is a failure, not a reason to skip.
test.runIf(canMount || process.env.CI)(
  'a full disk refuses writes plainly, loses nothing, and service resumes without a restart',
  async () => {
    const command = ['unshare', ...PRIVATELY, 'sh', '-c', ON_SMALL_DISK, 'sh', ...BUILT_COMMAND];
    const server = await started('start', { DATA_DIR: temporaryFolder() }, command);
    const filler = `/proc/${server.pid}/root${server.dataDir}/filler`;
    const firm = await server.createFirm();
    const { visit } = await planJob(firm);
    const device = await openTestDevice(firm.technician, [visit.id]);
    await device.note(visit.id, 'Before');
    expect(await device.sync()).toBeNull();
    await device.note(visit.id, 'While full');
    const key = await device.photograph(visit.id, pictureOf('while full', 100_000));

    const full = { status: 507, body: { message: expect.stringContaining('disk is full') } };
    for (const bytesLeft of [5_000_000, 0]) {
      writeFileSync(filler, '');
      const { bavail, bsize } = statfsSync(filler);
      writeFileSync(filler, Buffer.alloc(bavail * bsize - bytesLeft));
      expect(await firm.office.send('POST', '/customers', { name: 'No room' })).toMatchObject(full);
      const upload = fileForm(pictureOf('no room', 100_000));
      expect(await firm.office.send('POST', '/files', upload)).toMatchObject(full);
      expect(await device.sync()).not.toBeNull();
      expect(device.engine.status()).toMatchObject({ waitingFiles: 1, rejectedChanges: 0 });
      if (bytesLeft > 0) expect(await findingsOf(firm.office, visit.id)).toEqual(['Before']);
    }

    rmSync(filler);
    expect(await device.sync()).toBeNull();
    expect(await findingsOf(firm.office, visit.id)).toEqual(['Before', 'While full']);
    expect((await firm.office.send('GET', `/files/${key}`)).status).toBe(200);
  },
  PATIENCE,
);

test.runIf(canMount || process.env.CI)(
  'a daily backup that would fill its disk is given up, and the owner is told',
  async () => {
    const installation = await newInstallation();
    const first = await started('start', installation);
    const { owner } = await first.createFirm();
    for (const mark of ['one', 'two']) await owner.post('/files', fileForm(pictureOf(mark, 20e6)));
    await first.stop();

    const script = ON_SMALL_DISK.replace('DATA_DIR', 'BACKUP_DIR');
    const command = ['unshare', ...PRIVATELY, 'sh', '-c', script, 'sh', ...BUILT_COMMAND];
    const BACKUP_DIR = temporaryFolder();
    const server = await started('start', { ...installation, BACKUP_DIR }, command);
    const { get } = server.client(owner.token);
    await vi.waitUntil(async () => (await get('/notifications')).unread > 0, 60_000);
    expect(await get('/backups')).toEqual({ takenAt: null, failure: 'no_room' });
    expect(readdirSync(`/proc/${server.pid}/root${BACKUP_DIR}`)).toEqual(['backups.lock']);
  },
  PATIENCE,
);
