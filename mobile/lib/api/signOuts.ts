// A sign-out that has not reached the server is kept as the token's hash, which opens nothing.
import { MOST_SIGN_OUTS } from '@emw/core/records/accounts';
import { sha256 } from '@/lib/platform/hash';
import { readSecret, removeSecret, writeSecret } from '@/lib/platform/secrets';
import { postJson } from './json';

const STORED_AS = 'signOuts';

const waiting = (): string[] => readSecret(STORED_AS)?.split(' ') ?? [];

async function keep(tokenHashes: string[]): Promise<void> {
  if (tokenHashes.length === 0) await removeSecret(STORED_AS);
  else writeSecret(STORED_AS, tokenHashes.slice(-MOST_SIGN_OUTS).join(' '));
}

/** What fails stays for the next call. */
export async function sendSignOuts(): Promise<void> {
  const tokenHashes = waiting();
  if (tokenHashes.length === 0) return;
  await postJson('/auth/end-sessions', { tokenHashes })
    .then(() => keep(waiting().filter((hash) => !tokenHashes.includes(hash))))
    .catch(() => undefined);
}

/** Ends a session on the server: now, or whenever it can next be reached. */
export async function endOnServer(token: string): Promise<void> {
  const hash = await sha256(new TextEncoder().encode(token));
  await keep([...waiting(), hash]);
  await sendSignOuts();
}
