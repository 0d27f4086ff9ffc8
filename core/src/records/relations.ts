import { isPlainObject } from 'es-toolkit/predicate';
import { entryAddressOf } from './fieldWork';
import { definitionOf, RECORD_TYPES, type RecordType, type Values } from './registry';

export interface Reference {
  field: string;
  recordType: string;
  recordId: string;
}

/** The ids that a field's value points to. */
export const idsIn = (value: unknown): string[] =>
  (isPlainObject(value) ? Object.values(value) : [value])
    .flat()
    .filter((id) => typeof id === 'string');

/** The records that must exist before this one can. */
export function referencesOf(type: RecordType, recordId: string, values: Values): Reference[] {
  if (type === 'entry') {
    const { visitId, unitId } = entryAddressOf(recordId);
    return [
      { field: 'visitId', recordType: 'visit', recordId: visitId },
      { field: 'unitId', recordType: 'equipment', recordId: unitId },
    ];
  }
  const { references } = definitionOf(type);
  const owner = typeof values.ownerType === 'string' ? { ownerId: values.ownerType } : {};
  return Object.entries({ ...references, ...owner }).flatMap(([field, recordType]) =>
    idsIn(values[field]).map((target) => ({ field, recordType, recordId: target })),
  );
}

/** The visit whose recorded work this record is, if any. A signature finds its visit through its report. */
export function visitIdOf(type: RecordType, recordId: string, values: Values): string | null {
  if (type === 'visit') return recordId;
  if (type === 'entry') return entryAddressOf(recordId).visitId;
  const visitId = values.ownerType === 'visit' ? values.ownerId : values.visitId;
  return typeof visitId === 'string' ? visitId : null;
}

const FILE_FIELDS = ['fileKey', 'imageKey'];

/** The record types whose values can name a file. */
export const FILE_NAMING_TYPES: ReadonlySet<string> = new Set(
  RECORD_TYPES.filter((type) =>
    [...FILE_FIELDS, 'content'].some((field) => field in definitionOf(type).fields),
  ),
);

/** The keys of the uploaded files that these values name, at any depth: a report's content names photos. */
export function filesNamedBy(values: unknown): string[] {
  if (typeof values !== 'object' || values === null) return [];
  return Object.entries(values).flatMap(([name, value]: [string, unknown]) =>
    FILE_FIELDS.includes(name) && typeof value === 'string' ? [value] : filesNamedBy(value),
  );
}
