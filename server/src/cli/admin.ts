import { existsSync } from 'node:fs';
import type { Settings } from '../config/settings';
import type { OpenDatabase } from '../database/db';
import { embeddedFolderIn, openEmbedded } from '../database/embedded';
import { FolderInUse } from '../database/folderLock';
import { openPostgres } from '../database/postgres';
import { parseAdminCommand } from './adminCommands';
import { runningDemos } from './demo';
import { askServer, type Reply } from './mailbox';

const PATIENCE_MS = 60_000;

async function runOn({ db, close }: OpenDatabase, words: string[]): Promise<Reply> {
  return parseAdminCommand(words)(db).finally(close);
}

async function runEmbedded(dataDir: string, words: string[]): Promise<Reply> {
  if (!existsSync(embeddedFolderIn(dataDir))) {
    return { ok: false, message: `There is no database in ${dataDir}. Check DATA_DIR.` };
  }
  // Whoever holds the folder may be starting or stopping, or be another admin command.
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await runOn(await openEmbedded(dataDir), words);
    } catch (error) {
      if (!(error instanceof FolderInUse)) throw error;
    }
    const reply = await askServer(dataDir, words, deadline);
    if (reply) return reply;
  }
  return { ok: false, message: `The server that uses ${dataDir} did not answer.` };
}

/** Tries the real data, then any demo that runs with the same settings. */
export async function runAdmin(settings: Settings, words: string[]): Promise<Reply> {
  parseAdminCommand(words);
  let reply = settings.databaseUrl
    ? await runOn(await openPostgres(settings.databaseUrl), words)
    : await runEmbedded(settings.dataDir, words);
  for (const demoDir of await runningDemos(settings)) {
    if (!reply.ok) reply = await runEmbedded(demoDir, words);
  }
  return reply;
}
