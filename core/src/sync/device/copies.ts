import { LIMITS } from '../../limits';
import { FILE_NAMING_TYPES, filesNamedBy } from '../../records/relations';
import { idInScope, ME_SCOPE, siteScope } from '../scopes';
import {
  sectionNameOf,
  type Copy,
  type CopyRecord,
  type DownloadAnswer,
  type DownloadedTags,
  type Patch,
} from '../wire';
import { sendFileAgain } from './queue';
import type { Transaction } from './store';
import { scopeOfRow, sectionKeyOf, type StoredCopy, type Tables } from './tables';
import type { DeviceView } from './types';

const filesNamedIn = (records: CopyRecord[]): string[] =>
  records.flatMap(({ recordType, values }) => {
    if (recordType === 'conflict')
      return filesNamedBy({ [String(values.field)]: values.localValue });
    return FILE_NAMING_TYPES.has(recordType) ? filesNamedBy(values) : [];
  });

/** The files that each downloaded copy names, by scope. */
export function filesNamedByCopies({
  copy,
  named,
}: Pick<Tables, 'copy' | 'named'>): Map<string, Set<string>> {
  const files = new Map<string, Set<string>>();
  for (const [scope, { records }] of copy) files.set(scope, new Set(filesNamedIn(records)));
  for (const [row, keys] of named) {
    const own = files.get(scopeOfRow(row)) ?? new Set();
    for (const key of keys) own.add(key);
    files.set(scopeOfRow(row), own);
  }
  return files;
}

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
export function downloadedTagsOf(
  tables: Tables,
  scopes: Iterable<string>,
  most: number = LIMITS.syncScopes,
): DownloadedTags {
  const page = [...new Set([ME_SCOPE, ...scopes])].slice(0, most);
  return Object.fromEntries(page.map((scope) => [scope, tables.tag.get(scope)?.tag ?? null]));
}

function putSection(tx: Transaction, key: string, section: StoredCopy | undefined): void {
  const files = filesNamedIn(section?.records ?? []);
  if (section) tx.put('section', key, section);
  else tx.remove('section', key);
  if (files.length > 0) tx.put('named', key, files);
  else tx.remove('named', key);
}

/** Removes what came of a scope before that answer. */
function dropRecords(tx: Transaction, scope: string, beforeAnswer = Infinity): void {
  tx.remove('copy', scope);
  const prefix = sectionKeyOf(scope, '');
  for (const key of tx.tables.section.keys()) {
    const section = key.startsWith(prefix) ? tx.get('section', key) : undefined;
    if (section && section.answer < beforeAnswer) putSection(tx, key, undefined);
  }
}

function takeWhole(tx: Transaction, { scope, tag, records }: Copy): void {
  dropRecords(tx, scope);
  tx.put('copy', scope, { records, answer: tx.meta.answers });
  tx.put('tag', scope, { tag });
}

/** It has once had all of this scope. */
const hasCopy = (tx: Transaction, scope: string): boolean =>
  Boolean(tx.get('copy', scope) ?? (tx.get('tag', scope) && !tx.get('tag', scope)?.isFirst));

function takePatch(tx: Transaction, patch: Patch, askedWith: string | null | undefined): void {
  const { scope, tag, beginsWhole, endsWhole } = patch;
  const { answers: answer } = tx.meta;
  const downloaded = tx.get('tag', scope);
  // The copy was discarded while the answer was on its way.
  if (!beginsWhole && downloaded?.tag !== askedWith) return;

  const wholeSince = beginsWhole ? answer : downloaded?.wholeSince;
  for (const section of patch.sections) {
    const { order, records } = section;
    const key = sectionKeyOf(scope, sectionNameOf(section));
    const before = tx.get('section', key);
    const isSame =
      before?.order === order && JSON.stringify(before?.records) === JSON.stringify(records);
    if (isSame && wholeSince === undefined) continue;
    putSection(tx, key, records.length > 0 ? { records, order, answer } : undefined);
  }
  // Until a whole copy has ended, the old one's records stay on screen.
  if (endsWhole) dropRecords(tx, scope, wholeSince);
  const isUnderWay = wholeSince !== undefined && !endsWhole;
  const progress = isUnderWay && { wholeSince, isFirst: !hasCopy(tx, scope) };
  tx.put('tag', scope, { tag, ...progress });
}

/** Stores what an answer says of the scopes that were `asked` for. Only a download renews them. */
export function takeCopies(
  tx: Transaction,
  answer: DownloadAnswer,
  asked: DownloadedTags,
  { renew }: { renew: boolean },
): void {
  const answers = tx.meta.answers + 1;
  tx.updateMeta({ answers, lastSyncAt: Date.parse(answer.serverTime), removed: false });
  for (const copy of answer.copies) takeWhole(tx, copy);
  for (const patch of answer.patches ?? []) takePatch(tx, patch, asked[patch.scope]);

  const missing = new Set(answer.missingFiles);
  const named =
    missing.size > 0 ? filesNamedByCopies({ copy: tx.all('copy'), named: tx.all('named') }) : null;
  for (const scope of Object.keys(asked)) {
    const before = tx.get('scope', scope);
    const gone = answer.gone.includes(scope);
    if (!hasCopy(tx, scope)) {
      if (gone && before?.firstEditAt === undefined) dropScope(tx, scope);
      // What a download has begun, or has had no room for, is asked for by every later sync.
      const isBegun = scope !== ME_SCOPE && (renew || tx.get('tag', scope));
      if (gone || !isBegun) continue;
    }
    const missingFiles = [...(named?.get(scope) ?? [])].filter((key) => missing.has(key));
    const after = {
      scope,
      keptAt: !before || renew || scope === ME_SCOPE ? tx.now : before.keptAt,
      firstEditAt: before?.firstEditAt,
      gone: gone || undefined,
      missingFiles: missingFiles.length > 0 ? missingFiles : undefined,
    };
    if (JSON.stringify(before) !== JSON.stringify(after)) tx.put('scope', scope, after);
  }

  // A restored server has lost files that this device once uploaded or fetched.
  for (const key of missing) sendFileAgain(tx, key);
}

export function renewScopes(tx: Transaction, scopes: string[]): void {
  for (const scope of scopes) {
    const downloaded = tx.get('scope', scope);
    if (downloaded) tx.put('scope', scope, { ...downloaded, keptAt: tx.now });
  }
}

export function dropScope(tx: Transaction, scope: string): void {
  dropRecords(tx, scope);
  tx.remove('tag', scope);
  tx.remove('scope', scope);
  for (const [key, memo] of tx.tables.memo) if (memo.scope === scope) tx.remove('memo', key);
}
