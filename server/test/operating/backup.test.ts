import { appendFileSync, cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { runningDemos } from '../../src/cli/demo';
import { readSettings } from '../../src/config/settings';
import { withNewPassword } from '../support/client';
import { POSTGRES_URL } from '../support/database';
import { LOCATED_PHOTO, openTestDevice, pictureOf } from '../support/device';
import { planJob } from '../support/job';
import { runCommand } from '../support/process';
import { findingsOf, newInstallation, PATIENCE, started, temporaryFolder } from './scene';

const AWKWARD = 'Seal "worn" \\ at\tthe hinge\nnull, 1.10, 冷凍庫 🧊\u2028';

const refusal = (words: string) => ({ status: 1, output: expect.stringContaining(words) });
const manifestOf = (backup: string) =>
  JSON.parse(readFileSync(join(backup, 'backup.json'), 'utf8'));

test(
  'a running server is backed up and restored, and a device gives back the newer work',
  async () => {
    const original = await newInstallation();
    const first = await started('start', original);
    const firm = await first.createFirm();
    const { visit, entryId, items } = await planJob(firm);
    const device = await openTestDevice(firm.technician, [visit.id]);
    await device.note(visit.id, AWKWARD);
    await device.type(entryId(items.reading), '1.10');
    const older = await device.photograph(visit.id, pictureOf('older'));
    const rotten = await device.photograph(visit.id, pictureOf('rotten'));
    const located = await device.photograph(visit.id, LOCATED_PHOTO);
    expect(await device.sync()).toBeNull();

    const backup = join(temporaryFolder(), 'monday');
    expect(await first.admin('backup', backup)).toEqual({
      status: 0,
      output: `Backed up to ${backup}. Files: 4.\n`,
    });
    expect(await first.admin('backup', backup)).toEqual(refusal('already exists'));

    await device.note(visit.id, 'After the backup');
    await device.type(entryId(items.reading), '-18');
    const newer = await device.photograph(visit.id, pictureOf('newer'));
    await device.issueReport(visit.id);
    expect(await device.sync()).toBeNull();
    const [report] = (await firm.office.get(`/reports?visitId=${visit.id}`)).items;

    expect(await runCommand(['restore', backup], original)).toEqual(refusal('never replaces'));
    expect(await findingsOf(firm.office, visit.id)).toHaveLength(2);
    await first.stop();
    expect(await runCommand(['restore', backup], original)).toEqual(refusal('never replaces'));

    appendFileSync(join(backup, 'files', firm.workspace.id, rotten), 'bit rot');
    const replacement = { ...(await newInstallation()), DATA_DIR: temporaryFolder() };
    expect(await runCommand(['restore', backup], replacement)).toEqual({
      status: 0,
      output: expect.stringContaining('so left out: 1.'),
    });
    const second = await started('start', replacement);
    expect((await second.client(firm.office.token).send('GET', '/me')).status).toBe(401);
    const office = await withNewPassword(second, firm.owner.email);
    await office.post('/restore/confirm', { items: [{ id: firm.technician.id }] });
    expect(await findingsOf(office, visit.id)).toEqual([AWKWARD]);
    expect(await office.get(`/files/${older}`)).toEqual(Buffer.from(pictureOf('older')));
    expect((await office.send('GET', `/files/${located}`)).status).toBe(200);
    expect((await office.send('GET', `/files/${newer}`)).status).toBe(404);

    device.member = await withNewPassword(second, firm.technician.email);
    expect(await device.sync()).toBeNull();
    expect(await findingsOf(office, visit.id)).toEqual(['After the backup', AWKWARD]);
    expect(await office.get(`/files/${newer}`)).toEqual(Buffer.from(pictureOf('newer')));
    expect(await office.get(`/files/${rotten}`)).toEqual(Buffer.from(pictureOf('rotten')));
    expect((await office.get(`/entries/${entryId(items.reading)}`)).value).toBe('-18');
    expect((await office.get(`/reports/${report.id}`)).contentHash).toBe(report.contentHash);
    expect((await office.get('/conflicts')).items).toEqual([]);
  },
  PATIENCE,
);

test.runIf(POSTGRES_URL)(
  'the whole demo moves from the embedded database to PostgreSQL unchanged',
  async () => {
    const folder = temporaryFolder();
    const demo = await started('demo');
    const [before, after] = [join(folder, 'before'), join(folder, 'after')];
    const [DATA_DIR] = await runningDemos(readSettings({ DATA_DIR: demo.dataDir }));
    const taken = await runCommand(['backup', before], { DATA_DIR });
    expect(taken.status).toBe(0);

    const postgres = await newInstallation();
    expect((await runCommand(['restore', '--moving', before], postgres)).status).toBe(0);
    const again = await runCommand(['backup', after], postgres);
    expect(again.output).toBe(taken.output.replace(before, after));
    const rowsIn = (backup: string) =>
      Object.keys(manifestOf(backup).tables).map((name) => [
        name,
        readFileSync(join(backup, 'tables', `${name}.jsonl`), 'utf8')
          .split('\n')
          .sort(),
      ]);
    expect(rowsIn(after)).toEqual(rowsIn(before));
    expect(manifestOf(after).sequences).toEqual(manifestOf(before).sequences);

    const elsewhere = { ...postgres, DATA_DIR: temporaryFolder() };
    expect(await runCommand(['backup', join(folder, 'empty')], elsewhere)).toEqual(
      refusal("None of this database's files"),
    );

    const empty = await newInstallation();
    async function restoreSpoiled(spoil: (backup: string) => void) {
      const backup = temporaryFolder();
      cpSync(before, backup, { recursive: true });
      spoil(backup);
      return runCommand(['restore', backup], empty);
    }
    expect(await restoreSpoiled((backup) => rmSync(join(backup, 'backup.json')))).toEqual(
      refusal('not a finished backup'),
    );
    expect(
      await restoreSpoiled((backup) => writeFileSync(join(backup, 'tables/visits.jsonl'), '')),
    ).toEqual(refusal('visits.jsonl is missing or damaged'));
    const newer = JSON.stringify({ ...manifestOf(before), format: 9999 });
    expect(
      await restoreSpoiled((backup) => writeFileSync(join(backup, 'backup.json'), newer)),
    ).toEqual(refusal('written by a newer version'));
  },
  PATIENCE,
);

test(
  'with no setting, a server backs itself up, and that backup restores',
  async () => {
    const original = await newInstallation();
    const first = await started('start', original);
    await first.createFirm();
    await first.stop();
    const again = await started('start', original);
    const summary = () => again.lines.find((line) => line.startsWith('Backed up to '));
    const [, backup] = /to (.*)\. Files/.exec(await vi.waitUntil(summary, 60_000));
    expect(dirname(backup)).toBe(join(original.DATA_DIR, 'backups'));
    const restored = await runCommand(['restore', backup], await newInstallation());
    expect(restored).toMatchObject({ status: 0 });
  },
  PATIENCE,
);
