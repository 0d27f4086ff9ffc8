import { existsSync } from 'node:fs';
import type { Settings } from '../config/settings';
import type { OpenDatabase } from '../database/db';
import { embeddedFolderIn, openEmbedded } from '../database/embedded';
import { FolderInUse } from '../database/folderLock';
import { openPostgres } from '../database/postgres';
import { fileFolderIn } from '../paths';
import { openFileStore } from '../base/files/store';
import { parseAdminCommand } from './adminCommands';
import { runningDemos } from './demo';
import { askServer, type Reply } from './mailbox';

const PATIENCE_MS = 60_000;

async function runOn(
  { db, close }: OpenDatabase,
  dataDir: string,
  words: string[],
): Promise<Reply> {
  const files = await openFileStore(fileFolderIn(dataDir));
  return parseAdminCommand(words)({ db, files }).finally(close);
}

async function runEmbedded(dataDir: string, words: string[]): Promise<Reply> {
  if (!existsSync(embeddedFolderIn(dataDir))) {
    return { ok: false, message: `There is no database in ${dataDir}. Check DATA_DIR.` };
  }
  // Whoever holds the folder may be starting or stopping, or be another admin command.
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await runOn(await openEmbedded(dataDir), dataDir, words);
    } catch (error) {
      if (!(error instanceof FolderInUse)) throw error;
    }
    const reply = await askServer(dataDir, words);
    if (reply) return reply;
  }
  return { ok: false, message: `The server that uses ${dataDir} did not answer.` };
}

/** Tries the real data. A subscription may also be that of a demo running with the same settings. */
export async function runAdmin(settings: Settings, words: string[]): Promise<Reply> {
  parseAdminCommand(words);
  let reply = settings.databaseUrl
    ? await runOn(await openPostgres(settings.databaseUrl), settings.dataDir, words)
    : await runEmbedded(settings.dataDir, words);
  if (words[0] !== 'subscription') return reply;
  for (const demoDir of await runningDemos(settings)) {
    if (!reply.ok) reply = await runEmbedded(demoDir, words);
  }
  return reply;
}
