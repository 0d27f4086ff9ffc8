import { joinListEdits } from '../../records/lists';
import { filesNamedBy, referencesOf, type Reference } from '../../records/relations';
import { fieldKeyOf, recordKeyOf, type Change } from '../wire';
import type { Transaction } from './store';
import type { LocalChange, RejectedChange } from './types';

export const filesNamedByChange = ({ field, value }: Pick<Change, 'field' | 'value'>): string[] =>
  filesNamedBy({ [field]: value });

/** Where a change waits. A later change with the same key replaces it. */
export const queueKeyOf = (change: LocalChange): string =>
  change.branch === undefined ? fieldKeyOf(change) : `${fieldKeyOf(change)}#${change.branch}`;

export function groupByRecord<C extends LocalChange>(changes: Iterable<C>): Map<string, C[]> {
  const records = new Map<string, C[]>();
  for (const change of changes) {
    const key = recordKeyOf(change);
    const group = records.get(key);
    if (group) group.push(change);
    else records.set(key, [change]);
  }
  return records;
}

/** The records that one record's changes point to. */
export function referencesOfChanges(changes: LocalChange[]): Reference[] {
  const [first] = changes;
  const values = Object.fromEntries(changes.map(({ field, value }) => [field, value]));
  return first ? referencesOf(first.recordType, first.recordId, values) : [];
}

/** `later`, made to stand also for `earlier`, which will never be sent. */
function inPlaceOf(earlier: LocalChange | undefined, later: LocalChange): LocalChange {
  const { listEdit, ...change } = later;
  if (!earlier) return { ...later };
  return {
    ...change,
    ...(earlier.unseen && { unseen: true }),
    ...(earlier.listEdit && listEdit && { listEdit: joinListEdits(earlier.listEdit, listEdit) }),
  };
}

/**
 * Two unsent edits of one field become the newest value on the first base. A resolution brings its
 * own base: the person was shown that value.
 */
export function collapse(earlier: LocalChange | undefined, later: LocalChange): LocalChange {
  const newest = inPlaceOf(earlier, later);
  if (!earlier || later.resolves) return newest;
  return {
    ...newest,
    baseRev: earlier.baseRev,
    ...(earlier.resolves && { resolves: earlier.resolves }),
  };
}

/** A record's rejected changes, with those of every rejected record that depends on it. */
export function rejectedFamilyOf(tx: Transaction, recordKey: string): RejectedChange[] {
  const records = groupByRecord(tx.tables.rejected.values());
  const children = new Map<string, string[]>();
  for (const [key, changes] of records) {
    for (const parent of referencesOfChanges(changes).map(recordKeyOf)) {
      const siblings = children.get(parent);
      if (siblings) siblings.push(key);
      else children.set(parent, [key]);
    }
  }
  const family = new Set([recordKey]);
  for (const key of family) for (const child of children.get(key) ?? []) family.add(child);
  return [...family].flatMap((key) => records.get(key) ?? []);
}

export function requeueRejected(tx: Transaction, recordKey: string): void {
  for (const { code: _code, message: _message, ...change } of rejectedFamilyOf(tx, recordKey)) {
    const key = queueKeyOf(change);
    if (!tx.get('rejected', key)) continue;
    tx.remove('rejected', key);
    tx.put('pending', key, change);
  }
}

export function discardRejected(tx: Transaction, recordKey: string): void {
  for (const change of rejectedFamilyOf(tx, recordKey)) tx.remove('rejected', queueKeyOf(change));
}

/** Keeps refused changes for the person to see, except those that a later edit has replaced. */
export function keepRejected(tx: Transaction, refused: RejectedChange[]): void {
  if (refused.length === 0) return;
  const newest = new Map<string, number>();
  const batched = [...tx.tables.batch.values()].flatMap(({ changes }) => changes);
  for (const change of [
    ...batched,
    ...tx.tables.pending.values(),
    ...tx.tables.rejected.values(),
  ]) {
    const key = queueKeyOf(change);
    newest.set(key, Math.max(newest.get(key) ?? 0, change.sequence));
  }
  for (const change of refused) {
    const key = queueKeyOf(change);
    if (change.sequence >= (newest.get(key) ?? 0)) tx.put('rejected', key, change);
    // The server took nothing from the refused change, so the edit made over it stands for both.
    const later = tx.get('pending', key);
    if (later && later.sequence > change.sequence) tx.put('pending', key, inPlaceOf(change, later));
  }
}

export function sendFileAgain(tx: Transaction, key: string): void {
  const file = tx.get('file', key);
  if (file && !file.waiting) tx.put('file', key, { ...file, staged: undefined, waiting: true });
}

export function enqueue(tx: Transaction, change: LocalChange): void {
  const key = queueKeyOf(change);
  const newest = inPlaceOf(tx.get('rejected', key), change);
  // Otherwise a retry would put the older value over this one.
  tx.remove('rejected', key);
  tx.put('pending', key, collapse(tx.get('pending', key), newest));

  const downloaded = tx.get('scope', change.scope);
  const firstEditAt = downloaded?.firstEditAt ?? tx.now;
  tx.put('scope', change.scope, {
    ...downloaded,
    scope: change.scope,
    keptAt: tx.now,
    firstEditAt,
  });

  for (const fileKey of filesNamedByChange(change)) {
    const file = tx.get('file', fileKey);
    if (file?.staged) tx.put('file', fileKey, { ...file, staged: undefined, waiting: true });
  }
}
