import { definitionOf, type RecordType } from '../../records/registry';
import { isFileField } from '../valueText';
import { groupByRecord } from './queue';
import type { LocalChange, LocalFile, UnsentWork } from './types';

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

function tally(items: UnsentItem[]): string {
  const counts = new Map<string, number>();
  for (const { noun } of items) counts.set(noun, (counts.get(noun) ?? 0) + 1);
  return [...counts].map(([noun, count]) => `${count} ${noun}${count > 1 ? 's' : ''}`).join(', ');
}

export interface WaitingScope {
  scope: string;
  /** "3 answers, 1 finding waiting" */
  summary: string;
  files: LocalFile[];
}

export function waitingScopesOf({ changes, rejected, files }: UnsentWork): WaitingScope[] {
  const sendable = files.filter(({ problem }) => !problem?.refused);
  const items = unsentItemsOf(changes, sendable);
  const withChanges = new Set([...changes, ...rejected].map(({ scope }) => scope));
  return [...new Set(items.map(({ scope }) => scope))].map((scope) => {
    const waiting = `${tally(items.filter((item) => item.scope === scope))} waiting`;
    return {
      scope,
      summary: withChanges.has(scope) ? waiting : `Answers and notes received, ${waiting}`,
      files: sendable.filter((file) => file.scope === scope),
    };
  });
}

/** When the oldest unsent work was made, by this device's clock; Infinity when there is none. */
export const oldestUnsentAt = ({ changes, rejected, files }: UnsentWork): number =>
  [
    ...[...changes, ...rejected].map(({ editedAt }) => Date.parse(editedAt)),
    ...files.map(({ addedAt }) => addedAt),
  ].reduce((oldest, madeAt) => Math.min(oldest, madeAt), Infinity);
