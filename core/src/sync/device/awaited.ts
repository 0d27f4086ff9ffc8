// An acknowledgement can come before the copies that show its changes. Until they have come, the
// sent changes stay laid over the old copies.
import { VISIT_RECORD_TYPES } from '../../records/visitRecords';
import { ME_SCOPE } from '../scopes';
import { withSites } from './copies';
import type { Transaction } from './store';
import type { Batch } from './tables';
import type { DeviceView, LocalChange } from './types';

/** A photo can belong to a unit instead. */
function isInVisitCopy(view: DeviceView, { recordType, recordId }: LocalChange): boolean {
  if (recordType === 'photo') return view.get('photo', recordId)?.values.ownerType === 'visit';
  return (VISIT_RECORD_TYPES as string[]).includes(recordType);
}

/** Call it once the batch is acknowledged. `me` holds the conflicts that any change can open. */
export function awaitCopies(tx: Transaction, view: DeviceView, batch: Batch): void {
  const acknowledged = tx.get('batch', batch.id);
  // A batch repeated for a restored server was shown by its copies long ago.
  if (!acknowledged?.sent || (batch.sent && !batch.sent.isAwaited)) return;
  const scopesOf = (changes: LocalChange[]): string[] => changes.map(({ scope }) => scope);
  const elsewhere = batch.changes.filter((change) => !isInVisitCopy(view, change));
  const scopes = [ME_SCOPE, ...scopesOf(batch.changes), ...withSites(view, scopesOf(elsewhere))];
  tx.put('batch', batch.id, { ...acknowledged, sent: { ...acknowledged.sent, isAwaited: true } });
  tx.updateMeta({ awaited: [...new Set([...tx.meta.awaited, ...scopes])] });
}

/** All batches leave the screen together, so that an older one never shows over a newer one's copy. */
export function noteCurrent(tx: Transaction, current: string[], downloaded: string[]): void {
  if (tx.meta.awaited.length === 0) return;
  const awaited = tx.meta.awaited.filter(
    (one) => downloaded.includes(one) && !current.includes(one),
  );
  tx.updateMeta({ awaited });
  if (awaited.length > 0) return;
  for (const [id, batch] of tx.all('batch')) {
    if (!batch.sent?.isAwaited) continue;
    tx.put('batch', id, { ...batch, sent: { ...batch.sent, isAwaited: undefined } });
  }
}
