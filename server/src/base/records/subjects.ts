import { definitionOf, type RecordType } from '@emw/core/records/registry';
import type { FieldSubject } from '@emw/core/records/stored';
import { subjectOf } from '@emw/core/records/subjects';
import type { RowCache } from './rowCache';

// From a signature, through its report and visit, to the request that gives the title.
const STEPS_TO_A_TITLE = 3;

/** Each field in people's words, with names for the ids among `valuesOf` it. */
export async function subjectsOf<
  F extends { recordType: RecordType; recordId: string; field: string },
>(rows: RowCache, fields: F[], valuesOf: (field: F) => unknown[]): Promise<FieldSubject[]> {
  await rows.loadWithParents(fields, STEPS_TO_A_TITLE);
  await rows.load(
    fields.flatMap((field) => {
      const recordType = definitionOf(field.recordType).references?.[field.field];
      const ids = recordType ? valuesOf(field).flat() : [];
      return ids.map((id) => ({ recordType: recordType ?? '', recordId: String(id) }));
    }),
  );
  return fields.map((field) => subjectOf(rows.find, field, valuesOf(field)));
}
