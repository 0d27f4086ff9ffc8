import { hasExpired } from '../../rules/retention';
import { idInScope, ME_SCOPE } from '../scopes';
import { sentBatchesOf } from './batches';
import { dropScope, withSites } from './copies';
import { queueKeyOf } from './queue';
import type { Transaction } from './store';
import { META_KEY, type Tables } from './tables';
import type { DeviceView, LocalChange, UnsentWork } from './types';

export function unsentWorkOf(tables: Tables, unsaved: LocalChange[] = []): UnsentWork {
  const outbox = tables.meta.get(META_KEY)?.outbox ?? [];
  const batched = outbox.flatMap((id) => tables.batch.get(id)?.changes ?? []);
  const changes = [...batched, ...tables.pending.values(), ...unsaved];
  const rejected = [...tables.rejected.values()];
  const files = [...tables.file.values()].filter(({ waiting }) => waiting);
  const scopes = new Set([...changes, ...rejected, ...files].map(({ scope }) => scope));
  return { changes, unsaved, rejected, files, scopes };
}

/** Scopes that hold the only copy of somebody's work. */
function irreplaceableScopes(tables: Tables): string[] {
  const gone = [...tables.scope.values()].filter(({ gone }) => gone).map(({ scope }) => scope);
  return [...unsentWorkOf(tables).scopes, ...gone];
}

/** The launch purge. It never touches a change or a file, so a wrong clock cannot lose work. */
export function purgeExpired(tx: Transaction, view: DeviceView): void {
  const downloaded = [...tx.tables.scope.values()];
  const fresh = downloaded
    .filter(({ keptAt }) => !hasExpired(keptAt, tx.now))
    .map(({ scope }) => scope);
  const kept = withSites(view, [...fresh, ...irreplaceableScopes(tx.tables)]);
  if (kept.size > 0) kept.add(ME_SCOPE);

  const scopes = downloaded.map(({ scope }) => scope).filter((scope) => !kept.has(scope));
  const drafts = [...tx.tables.draft].filter(([, { savedAt }]) => hasExpired(savedAt, tx.now));
  for (const scope of scopes) dropScope(tx, scope);
  for (const [key] of drafts) tx.remove('draft', key);

  const visits = scopes.filter((scope) => idInScope('visit', scope)).length;
  if (visits + drafts.length === 0) return;
  const earlier = tx.meta.purged ?? { visits: 0, drafts: 0 };
  tx.updateMeta({
    purged: { visits: earlier.visits + visits, drafts: earlier.drafts + drafts.length },
  });
}

/** Called only after a sync without a gap, and judged by the server's clock. */
export function expireSentBatches(tx: Transaction): void {
  const { outbox, lastSyncAt } = tx.meta;
  for (const { id, sent } of sentBatchesOf(tx.tables, outbox)) {
    if (!sent || !hasExpired(sent.at, lastSyncAt ?? 0)) return;
    tx.remove('batch', id);
  }
}

/** A removed member keeps only what "Save a copy" needs. */
export function followRemoval(tx: Transaction, view: DeviceView, removedAt = Infinity): void {
  tx.updateMeta({ removed: true });
  // The device has synced since, so the member came back and a restore has forgotten that.
  if (removedAt < (tx.meta.lastSyncAt ?? 0)) return;
  const kept = withSites(view, irreplaceableScopes(tx.tables));
  kept.delete(ME_SCOPE);
  for (const scope of tx.tables.scope.keys()) if (!kept.has(scope)) dropScope(tx, scope);
  for (const { id } of sentBatchesOf(tx.tables, tx.meta.outbox)) tx.remove('batch', id);
}

/** A frozen batch is left alone: it must be repeated unchanged. */
export function discardScope(tx: Transaction, scope: string): void {
  for (const table of ['pending', 'rejected'] as const) {
    for (const change of tx.tables[table].values()) {
      if (change.scope === scope) tx.remove(table, queueKeyOf(change));
    }
  }
  for (const file of tx.tables.file.values()) {
    if (file.scope === scope && file.waiting) {
      tx.put('file', file.key, {
        ...file,
        waiting: false,
        problem: undefined,
        sentBytes: undefined,
      });
    }
  }
  dropScope(tx, scope);
}
