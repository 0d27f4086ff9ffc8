// Only one process can open the embedded database, so an admin command leaves its request in a
// folder of the data directory and the server answers there. Nothing on the network reaches it.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { isInUse } from '../database/folderLock';

export interface Reply {
  ok: boolean;
  message: string;
}

const POLL_MS = 100;
const PICKUP_MS = 1000;

const mailboxIn = (dataDir: string): string => join(dataDir, 'commands');

async function post(path: string, content: unknown): Promise<void> {
  await writeFile(`${path}.part`, JSON.stringify(content));
  await rename(`${path}.part`, path);
}

/** Renaming decides who has a request: the server that takes it, or the sender who gives up. */
const claim = (letter: string): Promise<boolean> =>
  rename(`${letter}.request`, `${letter}.taken`).then(
    () => true,
    () => false,
  );

/** Answers requests until the returned function is called. */
export async function openMailbox(
  dataDir: string,
  answer: (words: string[]) => Promise<Reply>,
): Promise<() => Promise<void>> {
  const mailbox = mailboxIn(dataDir);
  await rm(mailbox, { recursive: true, force: true });
  await mkdir(mailbox, { mode: 0o700 });

  async function answerWaiting(): Promise<void> {
    for (const name of await readdir(mailbox)) {
      const letter = join(mailbox, name.replace(/\.request$/, ''));
      if (!name.endsWith('.request') || !(await claim(letter))) continue;
      const words = JSON.parse(await readFile(`${letter}.taken`, 'utf8')) as string[];
      await post(`${letter}.reply`, await answer(words));
    }
  }

  let isOpen = true;
  const serving = (async () => {
    while (isOpen) {
      // A sender who gets no reply says so itself.
      await answerWaiting().catch(() => undefined);
      await pause(POLL_MS);
    }
  })();
  return async () => {
    isOpen = false;
    await serving;
  };
}

/** Resolves to nothing if no server took the request, or if it ended before it answered. */
export async function askServer(dataDir: string, words: string[]): Promise<Reply | undefined> {
  if (!existsSync(mailboxIn(dataDir))) return pause(PICKUP_MS, undefined);
  const letter = join(mailboxIn(dataDir), randomUUID());
  const giveUpAt = Date.now() + PICKUP_MS;
  await post(`${letter}.request`, words);
  try {
    while (!existsSync(`${letter}.reply`)) {
      const isLost = !existsSync(`${letter}.request`) && !existsSync(`${letter}.taken`);
      if (isLost || !isInUse(dataDir)) return undefined;
      if (Date.now() > giveUpAt && (await claim(letter))) return undefined;
      await pause(POLL_MS / 4);
    }
    return JSON.parse(await readFile(`${letter}.reply`, 'utf8')) as Reply;
  } finally {
    for (const end of ['request', 'taken', 'reply']) await rm(`${letter}.${end}`, { force: true });
  }
}
