import type { RecordLookup, RecordType } from '@emw/core/records/registry';
import { definitionOf } from '@emw/core/records/registry';
import { removedAmongOwners } from '@emw/core/records/removal';
import { recordNameOf } from '@emw/core/records/subjects';
import { notFound } from '../../errors';
import { loadDerived } from './derived';
import type { RowCache } from '../records/rowCache';
import { toAnswer, type RecordRow, type RowType } from '../records/tables';

/** A record also shows the names of these, when its parent has them. */
const INHERITED = { siteId: 'site', customerId: 'customer' } as const;
const SET_BY_SERVER = { performedBy: 'member', answerTakenBy: 'member' } as const;

/** Rows as the office routes answer them, with `labels`: the names of what they point to. */
export async function answersOf(
  rows: RowCache,
  type: RecordType,
  found: RecordRow[],
): Promise<RecordRow[]> {
  const derivedOf = await loadDerived(rows, type, found);
  const answers = found.map((row) => ({
    answer: { ...toAnswer(type, row), ...derivedOf(row) },
    ids: { ...row } as Record<string, unknown>,
    labels: {} as Record<string, string | null>,
  }));
  const references = Object.entries({
    ...definitionOf(type).references,
    ...INHERITED,
    ...SET_BY_SERVER,
  });
  for (const [field, target] of references as [string, RowType][]) {
    const pointing = answers.filter(({ ids }) => typeof ids[field] === 'string');
    const parents = pointing.map(({ ids }) => ({
      recordType: target,
      recordId: String(ids[field]),
    }));
    await rows.loadWithParents(parents, target === 'visit' ? 1 : 0);
    for (const { ids, labels } of pointing) {
      const id = String(ids[field]);
      labels[field] = recordNameOf(rows.find, target, id);
      for (const inherited in INHERITED) ids[inherited] ??= rows.find(target, id)?.[inherited];
    }
  }
  // Naming them has loaded every owner.
  return answers.map(({ answer, labels }) => {
    const find: RecordLookup = (kind, id) =>
      kind === type && id === answer.id ? answer : rows.find(kind, id);
    const removedWith = removedAmongOwners(find, type, answer.id);
    return { ...answer, labels, ...(removedWith && { removedWith }) };
  });
}

export async function readRecord(rows: RowCache, type: RecordType, id: string): Promise<RecordRow> {
  const [answer] = await answersOf(rows, type, (await rows.loadIds(type, [id])) as RecordRow[]);
  if (!answer) throw notFound(definitionOf(type).label.toLowerCase());
  return answer;
}
