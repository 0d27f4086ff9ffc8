import { utf8ToBytes } from '@noble/hashes/utils.js';
import { uniqBy } from 'es-toolkit/array';
import { LIMITS } from '../../limits';
import { RECORD_TYPES } from '../../records/registry';
import { fieldKeyOf, recordKeyOf, type Change, type OrderRefusal, type SyncAnswer } from '../wire';
import {
  filesNamedByChange,
  groupByRecord,
  keepRejected,
  queueKeyOf,
  referencesOfChanges,
  sendFileAgain,
} from './queue';
import type { Transaction } from './store';
import type { Batch, Tables } from './tables';
import type { LocalChange } from './types';

// A batch's scopes are refreshed with its answer, so they must fit in one request beside `me`.
const BATCH_SCOPES = LIMITS.syncScopes - 1;
const ABANDONED_REMEMBERED = 100;

export function toWire(local: LocalChange): Change {
  const { scope: _scope, sequence: _sequence, branch: _branch, ...change } = local;
  return change;
}

/** Whole records, one visit after another, each after the unsent records that it points to. */
function recordsInSendingOrder(pending: Iterable<LocalChange>): LocalChange[][] {
  const inOrder = [...pending].sort((left, right) => left.sequence - right.sequence);
  // An answer names changes by their field, so a field's second branch waits for the next batch.
  const changes = uniqBy(inOrder, fieldKeyOf);
  const scopeStarts = new Map<string, number>();
  for (const { scope, sequence } of changes) {
    if (!scopeStarts.has(scope)) scopeStarts.set(scope, sequence);
  }
  const rankOf = ({ scope, recordType }: LocalChange): number =>
    (scopeStarts.get(scope) ?? 0) * RECORD_TYPES.length + RECORD_TYPES.indexOf(recordType);
  const waiting = groupByRecord(changes.sort((left, right) => rankOf(left) - rankOf(right)));

  const ordered: LocalChange[][] = [];
  const take = (key: string): void => {
    const record = waiting.get(key);
    if (!record) return;
    waiting.delete(key);
    for (const parent of referencesOfChanges(record)) take(recordKeyOf(parent));
    ordered.push(record);
  };
  for (const key of waiting.keys()) take(key);
  return ordered;
}

export function freezeBatch(tx: Transaction, id: string): void {
  const changes: LocalChange[] = [];
  const scopes = new Set<string>();
  let bytes = 0;
  for (const record of recordsInSendingOrder(tx.tables.pending.values())) {
    bytes += utf8ToBytes(JSON.stringify(record.map(toWire))).length;
    for (const { scope } of record) scopes.add(scope);
    const isFull =
      changes.length + record.length > LIMITS.batchChanges ||
      bytes > LIMITS.batchBytes ||
      scopes.size > BATCH_SCOPES;
    if (isFull && changes.length > 0) break;
    changes.push(...record);
  }
  if (changes.length === 0) return;
  for (const change of changes) tx.remove('pending', queueKeyOf(change));
  tx.put('batch', id, { id, changes });
  tx.updateMeta({ outbox: [...tx.meta.outbox, id] });
}

export function acknowledge(tx: Transaction, batch: Batch, answer: SyncAnswer): void {
  const refusals = new Map(answer.rejected.map((refusal) => [fieldKeyOf(refusal), refusal]));
  keepRejected(
    tx,
    batch.changes.flatMap((change) => {
      const refusal = refusals.get(fieldKeyOf(change));
      return refusal ? [{ ...change, code: refusal.code, message: refusal.message }] : [];
    }),
  );
  const accepted = batch.changes.filter((change) => !refusals.has(fieldKeyOf(change)));
  markSent(tx, { id: batch.id, changes: accepted }, Date.parse(answer.serverTime), answer.receipt);
}

function markSent(tx: Transaction, batch: Batch, at: number, receipt: string | null): void {
  const answer = tx.meta.answers + 1;
  tx.put('batch', batch.id, { ...batch, sent: { at, answer, receipt } });
  tx.updateMeta({
    answers: answer,
    lastBatchId: batch.id,
    lastReceipt: receipt,
    outbox: tx.meta.outbox.filter((id) => id !== batch.id),
  });
}

/** Halves a batch that the server cannot take. A lone record is set aside with the reason. */
export function splitBatch(
  tx: Transaction,
  batch: Batch,
  reason: { code: string; message: string },
  newId: () => string,
): string[] {
  const records = [...groupByRecord(batch.changes).values()];
  const middle = Math.ceil(records.length / 2);
  const halves = records.length > 1 ? [records.slice(0, middle), records.slice(middle)] : [];
  if (halves.length === 0) {
    keepRejected(
      tx,
      batch.changes.map((change) => ({ ...change, ...reason })),
    );
  }
  const ids = halves.map((half) => {
    const id = newId();
    tx.put('batch', id, { ...batch, id, changes: half.flat() });
    return id;
  });
  tx.remove('batch', batch.id);
  tx.updateMeta({
    outbox: tx.meta.outbox.flatMap((id) => (id === batch.id ? ids : [id])),
    abandoned: [...tx.meta.abandoned, batch.id].slice(-ABANDONED_REMEMBERED),
  });
  return ids;
}

/** Acknowledged batches, oldest first, less those queued to be repeated. */
export function sentBatchesOf(tables: Tables, outbox: string[]): Batch[] {
  const queued = new Set(outbox);
  return [...tables.batch.values()]
    .filter(({ id, sent }) => sent && !queued.has(id))
    .sort((left, right) => (left.sent?.answer ?? 0) - (right.sent?.answer ?? 0));
}

/** Brings the device's line of batches into step with the server's. */
export function realign(tx: Transaction, refusal: OrderRefusal, newId: () => string): void {
  const { code, lastBatchId } = refusal;
  const { outbox, abandoned } = tx.meta;

  if (code === 'history_gap') {
    const sent = sentBatchesOf(tx.tables, outbox);
    const known = sent.findIndex(({ id }) => id === lastBatchId);
    // With the server's last batch no longer here, `known` is -1 and every kept batch is repeated.
    const repeats = sent.slice(known + 1).map(({ id }) => id);
    const lastReceipt = sent[known]?.sent?.receipt ?? null;
    tx.updateMeta({ lastBatchId, lastReceipt, outbox: [...repeats, ...outbox] });
    // The server reports missing files only for downloaded scopes, and these may have been purged.
    const changes = sent.slice(known + 1).flatMap((batch) => batch.changes);
    for (const key of changes.flatMap(filesNamedByChange)) sendFileAgain(tx, key);
    return;
  }

  // Only an answer was lost, and the frozen batch will be repeated.
  if (lastBatchId === outbox[0]) return;
  if (lastBatchId !== null && abandoned.includes(lastBatchId)) {
    markSent(tx, { id: lastBatchId, changes: [] }, tx.now, null);
    return;
  }
  // This device was itself restored. It no longer knows what it sent, so it starts as a stranger.
  tx.updateMeta({ deviceId: newId(), lastBatchId: null, lastReceipt: null, abandoned: [] });
  if (outbox.length > 0) return;
  // With no batch to name, it would never learn that the server had been restored too.
  const id = newId();
  tx.put('batch', id, { id, changes: [] });
  tx.updateMeta({ outbox: [id] });
}
