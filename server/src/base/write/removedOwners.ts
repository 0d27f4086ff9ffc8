import { isRecordType } from '@emw/core/records/registry';
import { referencesOf, type Reference } from '@emw/core/records/relations';
import { OWNERS, removedAmongOwners, removedRecordText } from '@emw/core/records/removal';
import { groupBy } from 'es-toolkit';
import { loadOwners } from '../records/inUse';
import type { WriteContext } from './context';
import type { RecordWrite } from './recordWrite';

/** Work already under way can be finished, so only the register and planning are held back. */
const isHeldBack = ({ type }: RecordWrite): boolean => type in OWNERS;

function newReferencesOf({ type, id, before, values }: RecordWrite): Reference[] {
  const keyOf = ({ field, recordId }: Reference): string => field + recordId;
  const earlier = new Set(before && referencesOf(type, id, before).map(keyOf));
  return referencesOf(type, id, values).filter((reference) => !earlier.has(keyOf(reference)));
}

/** A form that was open during a removal is told of it. What a device sends is always kept. */
export async function refuseRemovedTargets(
  { rows, deviceId }: WriteContext,
  writes: RecordWrite[],
): Promise<void> {
  if (deviceId) return;
  const pointing = writes.filter(isHeldBack).flatMap((write) => {
    return newReferencesOf(write).map((reference) => ({ write, ...reference }));
  });
  for (const [type, some] of Object.entries(groupBy(pointing, (one) => one.recordType))) {
    const ids = some.map(({ recordId }) => recordId);
    if (isRecordType(type)) await loadOwners(rows, type, ids);
  }
  for (const { write, field, recordType, recordId } of pointing) {
    const removed = isRecordType(recordType) && removedAmongOwners(rows.find, recordType, recordId);
    const isRemovedTemplate = recordType === 'template' && rows.get('template', recordId)?.removed;
    const what = removed ? removedRecordText(removed) : isRemovedTemplate && 'this template';
    const remedy = Array.isArray(write.values[field])
      ? 'Leave it out.'
      : 'It must be put back first.';
    if (what) write.refuse('removed', `The office has removed ${what}. ${remedy}`, field);
  }
}
