import type * as z from 'zod';
import { STORAGE_LIMIT } from '../filePieces';
import { apiRefusal, orderRefusal, removalRefusal, type OrderRefusal } from '../wire';
import type { HttpAnswer } from './ports';
import { StorageFailure } from './store';
import type { FailureKind, SyncFailure } from './types';

export type Reply<T> =
  | { kind: 'answer'; answer: T }
  | { kind: 'out_of_order'; refusal: OrderRefusal }
  /** The server will not take this request, however often it is sent. */
  | { kind: 'refused'; code: string; message: string }
  | { kind: 'failed'; failure: SyncFailure; status?: number };

const MESSAGES: Record<
  Exclude<FailureKind, 'storage' | 'device_full' | 'storage_limit'>,
  string
> = {
  unreachable: 'The server could not be reached. Your work is kept on this device.',
  server: 'The server has a problem. Your work is kept on this device and will be sent again.',
  server_full:
    'The server’s disk is full. Tell whoever runs it. Your work is kept on this device and will be sent again.',
  not_our_server:
    'Something other than your server answered, such as a Wi-Fi login page. Your work is kept on this device.',
  signed_out: 'Your sign-in has ended. Sign in again to send your work.',
  removed: 'You are no longer a member of this workspace.',
  unconfirmed:
    'The server was restored from a backup. Your work waits on this device until an owner has confirmed you.',
  subscription:
    'The workspace needs a subscription. Your work waits on this device until it has one.',
};

export const failureOf = (kind: keyof typeof MESSAGES): SyncFailure => ({
  kind,
  message: MESSAGES[kind],
});

export function storageFailureOf(error: unknown): SyncFailure {
  const { isFull, message } = new StorageFailure(error);
  return { kind: isFull ? 'device_full' : 'storage', message };
}

const TOO_LARGE = { code: 'too_large', message: 'This is larger than the server accepts.' };
const REFUSING_STATUSES = [400, 404, 415, 422];

function failureKindOf(status: number, code: string | undefined): keyof typeof MESSAGES {
  if (status === 507) return 'server_full';
  if (status === 429 || (status >= 500 && status !== 511)) return 'server';
  if (code === undefined) return 'not_our_server';
  if (code === 'member_removed') return 'removed';
  if (code === 'member_unconfirmed') return 'unconfirmed';
  if (status === 402) return 'subscription';
  return status === 401 ? 'signed_out' : 'server';
}

/** A status is believed only with our server's body: a login page can answer with any. */
export async function replyTo<T>(
  request: () => Promise<HttpAnswer>,
  schema: z.ZodType<T>,
): Promise<Reply<T>> {
  let http: HttpAnswer;
  try {
    http = await request();
  } catch {
    return { kind: 'failed', failure: failureOf('unreachable') };
  }
  const { status, body } = http;
  if (status >= 200 && status < 300) {
    const { data: answer } = schema.safeParse(body);
    if (answer !== undefined) return { kind: 'answer', answer };
    return { kind: 'failed', failure: failureOf('not_our_server') };
  }

  const { data: refusal } = orderRefusal.safeParse(body);
  if (status === 409 && refusal) return { kind: 'out_of_order', refusal };
  const { data: error } = apiRefusal.safeParse(body);
  if (status === 507 && error?.code === STORAGE_LIMIT) {
    const message = `${error.message} Your photos and signatures wait on this device until then.`;
    return { kind: 'failed', failure: { kind: 'storage_limit', message }, status };
  }
  // A proxy in front of the server refuses a large body in its own words.
  if (status === 413) return { kind: 'refused', ...(error ?? TOO_LARGE) };
  if (error && REFUSING_STATUSES.includes(status)) return { kind: 'refused', ...error };
  const failure = failureOf(failureKindOf(status, error?.code));
  return {
    kind: 'failed',
    failure: { ...failure, ...removalRefusal.safeParse(body).data },
    status,
  };
}

/** Any reply but an answer, as the failure to show. */
export function asFailure(reply: Exclude<Reply<unknown>, { kind: 'answer' }>): SyncFailure {
  if (reply.kind === 'failed') return reply.failure;
  return reply.kind === 'refused'
    ? { kind: 'server', message: reply.message }
    : failureOf('server');
}
