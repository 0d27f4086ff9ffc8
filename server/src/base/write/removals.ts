// A photo is removed by one field and captioned by another. So that neither edit undoes the other
// unseen, an edit of any field also counts as an edit of the one that removes the record.
import { definitionOf } from '@emw/core/records/registry';
import { nextRev } from '@emw/core/sync/decide';
import type { Change } from '@emw/core/sync/wire';
import type { FieldHistory } from './fieldHistory';
import type { RecordWrite } from './recordWrite';

export function guardRemoval(write: RecordWrite, past: FieldHistory, tag: string): void {
  const { type, id, values, decided } = write;
  const field = definitionOf(type).removedBy;
  if (!field || write.isNew || decided.some(({ change }) => change.field === field)) return;
  const edit = decided.find(({ decision }) => decision !== 'unchanged')?.change;
  if (!edit) return;

  const serverValue = values[field] ?? null;
  const serverRev = values.revs[field] ?? null;
  const address = { recordType: type, recordId: id, field };
  const imply = (value: unknown, baseRev: string | null): Change => ({
    ...{ ...address, value, baseRev },
    editedAt: edit.editedAt,
  });

  const isImplied = true;
  if (serverValue !== null) {
    if (!write.changesAnything) return;
    // The new rev stops a removal by someone who has not seen this edit.
    const rev = (values.revs[field] = nextRev(serverRev, tag));
    const change = imply(serverValue, serverRev);
    decided.push({
      change,
      value: serverValue,
      decision: 'unchanged',
      serverValue,
      rev,
      isImplied,
    });
    return;
  }
  const standing = past.linesOf(address).findLast(({ outcome, newValue }) => {
    return outcome === 'applied' && newValue !== null;
  });
  // A choice in a review is about its own field, and brings nothing back.
  if (!standing || edit.resolves) return;
  const { newValue: value, rev: baseRev } = standing;
  const change = imply(value, baseRev);
  decided.push({ change, value, decision: 'conflict', serverValue, rev: serverRev, isImplied });
}
