import { TRIAL_LIMITS } from '@emw/core/rules/trial';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createApp } from '../../src/app';
import { beginDue } from '../../src/base/outbox/courier';
import type { OpenDatabase } from '../../src/database/db';
import type { AppSettings, Dependencies } from '../../src/dependencies';
import { actorOf } from '../../src/middleware/access';
import { findSession } from '../../src/services/accounts/sessions';
import type { EmailMessage } from '../../src/base/email';
import { TOPICS } from '../../src/services/topics';
import { openFileStore, type FileStore } from '../../src/base/files/store';
import { apiClient, createFirm } from './client';
import { openTestDatabase } from './database';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** Runs like the real clock, from wherever it was last put. */
function settableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant: string | Date) => void (offset = new Date(instant).getTime() - Date.now()),
    advance: (milliseconds: number) => void (offset += milliseconds),
    reset: () => void (offset = 0),
  };
}

/** The real app on a free port, with its own database unless one is given. */
export async function startServer(
  options: { database?: OpenDatabase; files?: FileStore; config?: Partial<AppSettings> } = {},
) {
  const database = options.database ?? (await openTestDatabase());
  const folder = await mkdtemp(join(tmpdir(), 'emw-test-'));
  const http = createServer({ keepAliveTimeout: MINUTE }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

  const clock = settableClock();
  const emails: EmailMessage[] = [];
  const logged: string[] = [];
  const dependencies: Dependencies = {
    db: database.db,
    config: {
      publicUrl: url,
      demo: true,
      signup: 'open',
      trustedProxies: 0,
      trialLimits: TRIAL_LIMITS,
      webAppDir: join(folder, 'web'),
      ...options.config,
    },
    now: clock.now,
    email: { send: async (message) => void emails.push(message) },
    files: options.files ?? (await openFileStore(join(folder, 'files'))),
    topics: TOPICS,
    log(line) {
      logged.push(line);
      if (line.includes('\n    at ')) console.error(line);
    },
  };
  http.on('request', createApp(dependencies));

  function codeFor(email: string) {
    const code = emails.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No code was sent to ${email}.`);
    return code;
  }

  return {
    url,
    folder,
    db: database.db,
    dependencies,
    clock,
    emails,
    logged,
    codeFor,
    client: (token?: string) => apiClient(url, token),
    createFirm: (settings = {}) => createFirm({ url, codeFor }, settings),
    /** For calling a service directly as this member. */
    actorOf: async ({ token }: { token?: string }) =>
      actorOf((await findSession(database.db, token!, clock.now()))!, clock.now()),
    async close() {
      http.close().closeAllConnections();
      await database.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** One round of the outbox, to its end. */
export const deliverDueEmails = async (dependencies: Dependencies) =>
  Promise.all(await beginDue(dependencies));

/** One server for a test file: `const server = await serverForFile()`. */
export async function serverForFile(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  afterAll(() => server.close());
  return server;
}
