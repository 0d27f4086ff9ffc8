import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createPostgresDatabase, POSTGRES_URL } from '../support/database';
import { fillDataDir } from '../support/prepared';
import { startServerProcess } from '../support/process';

export const PATIENCE = 240_000;

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'emw-operating-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of a new, empty installation, on the database that this test project uses. */
export async function newInstallation(): Promise<Record<string, string>> {
  const DATA_DIR = temporaryFolder();
  if (POSTGRES_URL) return { DATA_DIR, DATABASE_URL: await createPostgresDatabase() };
  await fillDataDir(DATA_DIR);
  return { DATA_DIR };
}

/** A server process that ends with the test. */
export async function started(...parameters: Parameters<typeof startServerProcess>) {
  const server = await startServerProcess(...parameters);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

export const findingsOf = async (member, visitId: string): Promise<string[]> => {
  const { copies } = await member.get(`/visits/download?ids=${visitId}`);
  return copies
    .flatMap(({ records }) => records)
    .filter(({ recordType }) => recordType === 'finding')
    .map(({ values }) => values.text)
    .sort();
};
