import { definitionOf, type RecordType } from './registry';

/** What an edit did to a list of ids. Each id counts as a field of its own, so edits combine. */
export interface ListEdit {
  added: string[];
  removed: string[];
}

export const isIdList = (type: RecordType, field: string, value: unknown): value is string[] =>
  Array.isArray(value) && definitionOf(type).references?.[field] !== undefined;

function without(list: readonly string[], ids: readonly string[]): string[] {
  const leaving = new Set(ids);
  return list.filter((id) => !leaving.has(id));
}

export const listEditBetween = (from: readonly string[], to: readonly string[]): ListEdit => ({
  added: without(to, from),
  removed: without(from, to),
});

export const listAfter = (list: readonly string[], { added, removed }: ListEdit): string[] => [
  ...new Set([...without(list, removed), ...added]),
];

export const listEditWithout = ({ added, removed }: ListEdit, ids: string[]): ListEdit => ({
  added: without(added, ids),
  removed: without(removed, ids),
});

/** One edit in place of two. A removal is kept even after its addition, which may have been sent. */
export const joinListEdits = (first: ListEdit, second: ListEdit): ListEdit => ({
  added: listAfter(first.added, second),
  removed: listAfter(first.removed, { added: second.removed, removed: second.added }),
});
