import { definitionOf, type RecordType } from '../../records/registry';
import { isFileField } from '../valueText';
import { groupByRecord } from './queue';
import type { DeviceEngine, LocalChange, LocalFile, UnsentWork } from './types';

/** One thing as a person counts it: an answer, a finding, or a photo with its file. */
export interface UnsentItem {
  scope: string;
  noun: string;
}

const NOUNS: Partial<Record<RecordType, string>> = {
  workItem: 'work item',
  visit: 'visit change',
  site: 'site change',
};

export function unsentItemsOf(changes: LocalChange[], files: LocalFile[]): UnsentItem[] {
  const items = new Map<unknown, UnsentItem>();
  for (const { key, scope } of files) items.set(key, { scope, noun: 'picture' });
  for (const [recordKey, record] of groupByRecord(changes)) {
    const [{ scope, recordType }] = record as [LocalChange];
    const fileKey = record.find(isFileField)?.value;
    const noun = NOUNS[recordType] ?? definitionOf(recordType).label.toLowerCase();
    items.delete(fileKey);
    items.set(recordKey, { scope, noun });
  }
  return [...items.values()];
}

/** Everything that signing out would destroy. */
export const unsentCountOf = ({ changes, rejected, files }: UnsentWork): number =>
  unsentItemsOf([...changes, ...rejected], files).length;

function tallyOf(items: UnsentItem[]): string {
  const counts = new Map<string, number>();
  for (const { noun } of items) counts.set(noun, (counts.get(noun) ?? 0) + 1);
  return [...counts].map(([noun, count]) => `${count} ${noun}${count > 1 ? 's' : ''}`).join(', ');
}

/** By scope: "3 answers, 1 finding". */
export const talliesOf = (items: UnsentItem[]): { scope: string; tally: string }[] =>
  [...new Set(items.map(({ scope }) => scope))].map((scope) => ({
    scope,
    tally: tallyOf(items.filter((item) => item.scope === scope)),
  }));

export interface WaitingScope {
  scope: string;
  /** "3 answers, 1 finding waiting" */
  summary: string;
  files: LocalFile[];
}

/** What is in storage and will go by itself. */
export function waitingScopesOf({ changes, unsaved, rejected, files }: UnsentWork): WaitingScope[] {
  const sendable = files.filter(({ problem }) => !problem?.refused);
  const inMemory = new Set(unsaved);
  const saved = changes.filter((change) => !inMemory.has(change));
  const items = unsentItemsOf(saved, sendable);
  const withChanges = new Set([...changes, ...rejected].map(({ scope }) => scope));
  return talliesOf(items).map(({ scope, tally }) => {
    const waiting = `${tally} waiting`;
    return {
      scope,
      summary: withChanges.has(scope) ? waiting : `Answers and notes received, ${waiting}`,
      files: sendable.filter((file) => file.scope === scope),
    };
  });
}

export type LeavingAdvice = 'nothing_waits' | 'only_photos' | 'work_waits' | 'not_saved';

/** What someone about to leave a site, or to close the app, needs to know. */
export function leavingAdviceOf(engine: DeviceEngine): LeavingAdvice {
  const { saveFailure, waitingChanges, waitingFiles, rejectedChanges } = engine.status();
  if (saveFailure) return 'not_saved';
  const lacksSignature = engine.view
    .all('signature')
    .some(({ values }) => engine.file(values.imageKey)?.waiting);
  if (waitingChanges + rejectedChanges > 0 || lacksSignature) return 'work_waits';
  return waitingFiles > 0 ? 'only_photos' : 'nothing_waits';
}

/** When the oldest unsent work was made, by this device's clock; Infinity when there is none. */
export const oldestUnsentAt = ({ changes, rejected, files }: UnsentWork): number =>
  [
    ...[...changes, ...rejected].map(({ editedAt }) => Date.parse(editedAt)),
    ...files.map(({ addedAt }) => addedAt),
  ].reduce((oldest, madeAt) => Math.min(oldest, madeAt), Infinity);
