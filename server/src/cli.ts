#!/usr/bin/env node
import dotenv from 'dotenv';
import { resolve } from 'node:path';
import { runAdmin } from './cli/admin';
import { ADMIN_COMMANDS, isAdminCommand } from './cli/adminCommands';
import { restoreBackup } from './cli/backup/restore';
import { serveDemo } from './cli/demo';
import { serve } from './cli/serve';
import { readSettings } from './config/settings';
import { OperatorError } from './errors';

const HELP = [
  'Usage: equipment-workspace <command>',
  ...[
    { usage: 'start', summary: 'Serve the API, the web app and the customer pages.' },
    { usage: 'demo', summary: 'The same, on throwaway sample data.' },
    ...Object.values(ADMIN_COMMANDS),
    {
      usage: 'restore [--moving] <backup folder>',
      summary:
        'Fill a new DATA_DIR or an empty database. Everyone then needs a new password, unless\n' +
        '      --moving says that the backup was taken after the server had stopped.',
    },
  ].map(({ usage, summary }) => `  ${usage}\n      ${summary}`),
  'Settings, from the environment or a .env file:',
  '  PORT HOST PUBLIC_URL DATA_DIR BACKUP_DIR DATABASE_URL SMTP_URL MAIL_FROM SUPPORT_EMAIL TRUST_PROXY',
  '  SIGNUP TRIAL_EMAILS_PER_DAY TRIAL_STORAGE_MB',
].join('\n');

// Heard every time, since Ctrl-C under npm arrives twice and must not cut the shutdown short.
const askedToStop = (): Promise<unknown> =>
  new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));

async function run(words: string[]): Promise<void> {
  const [command = '', folder] = words;
  if (['help', '--help', '-h'].includes(command)) return console.log(HELP);
  dotenv.config({ quiet: true });

  const [backup, ...extra] = words.slice(1).filter((word) => word !== '--moving');
  if (command === 'restore' && backup && extra.length === 0) {
    const moving = words.includes('--moving');
    return console.log(await restoreBackup(readSettings(process.env), resolve(backup), { moving }));
  }
  // The server that takes the backup may run in another folder.
  if (command === 'backup' && folder) words[1] = resolve(folder);
  if (isAdminCommand(command)) {
    const { ok, message } = await runAdmin(readSettings(process.env), words);
    if (!ok) throw new OperatorError(message);
    return console.log(message);
  }
  if (words.length !== 1 || !['start', 'demo'].includes(command)) throw new OperatorError(HELP);

  const stopping = askedToStop();
  const server = await (command === 'demo' ? serveDemo : serve)(readSettings(process.env));
  await stopping;
  await server.stop();
  console.log('Stopped.');
}

// A log on a full disk, or one that nobody reads any more, must not end the server.
for (const output of [process.stdout, process.stderr]) output.on('error', () => undefined);

try {
  await run(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
