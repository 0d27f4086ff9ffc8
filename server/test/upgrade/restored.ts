import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { openFileStore } from '../../src/base/files/store';
import { restoreBackup } from '../../src/cli/backup/restore';
import { readSettings } from '../../src/config/settings';
import { openDatabase } from '../../src/database/open';
import { fileFolderIn } from '../../src/paths';
import { newInstallation } from '../operating/scene';
import { PASSWORD } from '../support/client';
import { startServer } from '../support/server';

export const jsonAt = (...path: string[]) => JSON.parse(readFileSync(join(...path), 'utf8'));

/** Today's server on a backup, for the length of a test. */
export async function serveBackup(backup: string, { moving = false } = {}) {
  const settings = readSettings(await newInstallation());
  const told = await restoreBackup(settings, backup, { moving });
  expect(told).not.toContain('left out');
  const files = await openFileStore(fileFolderIn(settings.dataDir));
  const server = await startServer({ database: await openDatabase(settings), files });
  onTestFinished(server.close);
  return { server, told };
}

/** As after an upgrade in place, which ends nobody's access. */
export async function serveFixture(folder: string) {
  const { server } = await serveBackup(join(folder, 'database'), { moving: true });
  // An hour after it was made, so that neither the trial nor a draft has run out.
  server.clock.set(jsonAt(folder, 'database/backup.json').takenAt);
  server.clock.advance(3_600_000);
  const signIn = async (email: string) =>
    server.client(
      (await server.client().post('/auth/signin', { email, password: PASSWORD })).token,
    );
  return { server, signIn };
}
