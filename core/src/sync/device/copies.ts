import { LIMITS } from '../../limits';
import { filesNamedBy } from '../../records/relations';
import { idInScope, ME_SCOPE, siteScope } from '../scopes';
import type { DownloadAnswer, SyncRequest } from '../wire';
import { sendFileAgain } from './queue';
import type { Transaction } from './store';
import type { StoredCopy, Tables } from './tables';
import type { DeviceView } from './types';

export const filesNamedByCopy = (copy: StoredCopy | undefined): string[] =>
  (copy?.records ?? []).flatMap(({ recordType, values }) =>
    filesNamedBy(
      recordType === 'conflict' ? { [String(values.field)]: values.localValue } : values,
    ),
  );

/** A visit cannot be shown without its site. */
export function withSites(view: DeviceView, scopes: Iterable<string>): Set<string> {
  const all = new Set(scopes);
  for (const scope of all) {
    const visit = view.get('visit', idInScope('visit', scope) ?? '')?.values;
    const siteId = visit && (visit.siteId ?? view.get('request', visit.requestId)?.values.siteId);
    if (siteId) all.add(siteScope(siteId));
  }
  return all;
}

/** The tags of as many of these scopes as one request may name, always with `me`. */
export function heldTagsOf(tables: Tables, scopes: Iterable<string>): SyncRequest['held'] {
  const page = [...new Set([ME_SCOPE, ...scopes])].slice(0, LIMITS.syncScopes);
  return Object.fromEntries(page.map((scope) => [scope, tables.copy.get(scope)?.tag ?? null]));
}

/** Stores what an answer says of the scopes that were `asked` for. Only a download renews them. */
export function takeCopies(
  tx: Transaction,
  answer: DownloadAnswer,
  asked: string[],
  { renew }: { renew: boolean },
): void {
  const answers = tx.meta.answers + 1;
  tx.updateMeta({ answers, lastSyncAt: Date.parse(answer.serverTime), removed: false });
  for (const { scope, tag, records } of answer.copies) {
    tx.put('copy', scope, { tag, records, answer: answers });
  }

  const missing = new Set(answer.missingFiles);
  const gone = new Set(answer.gone);
  for (const scope of asked) {
    const copy = tx.get('copy', scope);
    if (!copy) continue;
    const before = tx.get('scope', scope);
    const missingFiles =
      missing.size > 0 ? filesNamedByCopy(copy).filter((key) => missing.has(key)) : [];
    const after = {
      scope,
      keptAt: !before || renew || scope === ME_SCOPE ? tx.now : before.keptAt,
      firstEditAt: before?.firstEditAt,
      gone: gone.has(scope) || undefined,
      missingFiles: missingFiles.length > 0 ? [...new Set(missingFiles)] : undefined,
    };
    if (JSON.stringify(before) !== JSON.stringify(after)) tx.put('scope', scope, after);
  }

  // A restored server has lost files that this device once uploaded or fetched.
  for (const key of missing) sendFileAgain(tx, key);
}

export function dropScope(tx: Transaction, scope: string): void {
  tx.remove('copy', scope);
  tx.remove('scope', scope);
  for (const [key, memo] of tx.tables.memo) if (memo.scope === scope) tx.remove('memo', key);
}
