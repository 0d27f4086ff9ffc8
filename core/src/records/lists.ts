import { isPlainObject } from 'es-toolkit/predicate';
import { definitionOf, type RecordType } from './registry';

/** Ids, or for each unit a list of its own. A member of the second kind is a `pairOf`. */
export type IdList = string[] | Record<string, string[]>;

/** What an edit did to a list. Each member counts as a field of its own, so edits combine. */
export interface ListEdit {
  added: string[];
  removed: string[];
}

export const isIdList = (type: RecordType, field: string, value: unknown): value is IdList =>
  (Array.isArray(value) || isPlainObject(value)) &&
  definitionOf(type).references?.[field] !== undefined;

export const pairOf = (unitId: string, id: string): string => `${unitId}:${id}`;

export const partsOfPair = (pair: string): [unitId: string, id: string] =>
  pair.split(':') as [string, string];

export const membersOf = (list: IdList): string[] =>
  Array.isArray(list)
    ? list
    : Object.entries(list).flatMap(([unitId, ids]) => ids.map((id) => pairOf(unitId, id)));

function byUnit(pairs: string[]): Record<string, string[]> {
  const lists: Record<string, string[]> = {};
  for (const [unitId, id] of pairs.map(partsOfPair)) (lists[unitId] ??= []).push(id);
  return lists;
}

function without(list: readonly string[], ids: readonly string[]): string[] {
  const leaving = new Set(ids);
  return list.filter((id) => !leaving.has(id));
}

export const listEditBetween = (from: IdList, to: IdList): ListEdit => ({
  added: without(membersOf(to), membersOf(from)),
  removed: without(membersOf(from), membersOf(to)),
});

export function listAfter<List extends IdList>(list: List, { added, removed }: ListEdit): List {
  const members = [...new Set([...without(membersOf(list), removed), ...added])];
  return (Array.isArray(list) ? members : byUnit(members)) as List;
}

/** Without these members, and without the pairs that hold one of these ids. */
export function listEditWithout({ added, removed }: ListEdit, ids: string[]): ListEdit {
  const leaving = new Set(ids);
  const stays = (member: string): boolean =>
    ![member, ...partsOfPair(member)].some((id) => leaving.has(id));
  return { added: added.filter(stays), removed: removed.filter(stays) };
}

/** One edit in place of two. A removal is kept even after its addition, which may have been sent. */
export const joinListEdits = (first: ListEdit, second: ListEdit): ListEdit => ({
  added: listAfter(first.added, second),
  removed: listAfter(first.removed, { added: second.removed, removed: second.added }),
});
