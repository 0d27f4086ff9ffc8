import { definitionOf, isRecordType } from '@emw/core/records/registry';
import { referencesOf, type Reference } from '@emw/core/records/relations';
import { recordKeyOf } from '@emw/core/sync/wire';
import { flatten } from 'es-toolkit';
import type { WriteContext } from './context';
import type { RecordWrite } from './recordWrite';

function nounOf(type: string): string {
  if (isRecordType(type)) return definitionOf(type).label.toLowerCase();
  return type === 'member' ? 'team member' : 'template';
}

/** Loads what these records point to, and refuses those that point to nothing in this workspace. */
export async function checkReferences(
  { rows }: WriteContext,
  writes: RecordWrite[],
  refusedRecords: ReadonlySet<string>,
): Promise<void> {
  const references = writes.map(({ type, id, values }) => referencesOf(type, id, values));
  await rows.load(flatten(references));

  writes.forEach((write, position) => {
    const exists = ({ field, recordType, recordId }: Reference): boolean =>
      rows.find(recordType, recordId) !== undefined ||
      (field === 'unitId' && rows.get('visit', write.visitId ?? '')?.siteId === recordId);
    const allMissing = references[position]?.filter((reference) => !exists(reference)) ?? [];
    const [missing] = allMissing;
    if (!missing) return;
    const noun = nounOf(missing.recordType);
    const ids = allMissing.filter(({ field }) => field === missing.field).map((r) => r.recordId);
    if (refusedRecords.has(recordKeyOf(missing))) {
      write.refuse('parent_rejected', `Its ${noun} was not accepted.`, missing.field, ids);
    } else {
      write.refuse('not_found', `Its ${noun} is not on the server.`, missing.field, ids);
    }
  });
}
