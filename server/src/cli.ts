#!/usr/bin/env node
import dotenv from 'dotenv';
import { runAdmin } from './cli/admin';
import { ADMIN_COMMANDS, isAdminCommand } from './cli/adminCommands';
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
  ].map(({ usage, summary }) => `  ${usage}\n      ${summary}`),
  'Settings, from the environment or a .env file:',
  '  PORT HOST PUBLIC_URL DATA_DIR DATABASE_URL SMTP_URL MAIL_FROM TRUST_PROXY',
].join('\n');

// Heard every time, since Ctrl-C under npm arrives twice and must not cut the shutdown short.
const askedToStop = (): Promise<unknown> =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

async function run(words: string[]): Promise<void> {
  const [command = ''] = words;
  if (['help', '--help', '-h'].includes(command)) return console.log(HELP);
  dotenv.config({ quiet: true });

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

try {
  await run(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
