import { entryAddressOf } from '@emw/core/records/fieldWork';
import type { RecordType } from '@emw/core/records/registry';
import type { FieldSubject } from '@emw/core/records/stored';
import { recordsNamedIn, subjectOf } from '@emw/core/records/subjects';
import { loadChecklists } from './checklists';
import type { RowCache } from './rowCache';

// From a signature, through its report and visit, to the request that gives the title.
const STEPS_TO_A_TITLE = 3;

/** Each field in people's words, with names for the ids among `valuesOf` it. */
export async function subjectsOf<
  F extends { recordType: RecordType; recordId: string; field: string },
>(rows: RowCache, fields: F[], valuesOf: (field: F) => unknown[]): Promise<FieldSubject[]> {
  await rows.loadWithParents(fields, STEPS_TO_A_TITLE);
  await rows.load(fields.flatMap((field) => recordsNamedIn(field, valuesOf(field))));
  const visitIds = fields.flatMap(({ recordType, recordId }) =>
    recordType === 'entry' ? entryAddressOf(recordId).visitId : [],
  );
  await loadChecklists(rows, await rows.loadIds('visit', visitIds));
  return fields.map((field) => subjectOf(rows.find, field, valuesOf(field)));
}
