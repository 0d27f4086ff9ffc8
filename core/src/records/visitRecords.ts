import { definitionOf, RECORD_TYPES, type RECORDS, type RecordType, type Values } from './registry';

type Declaring<Belonging> = {
  [T in RecordType]: (typeof RECORDS)[T] extends { belongsTo: Belonging } ? T : never;
}[RecordType];

/** What belongs to a visit. */
export type VisitRecordType = Declaring<{ type: 'visit' }>;
/** What is recorded on a visit, as against the reports of it. */
export type WorkType = Declaring<{ work: unknown }>;

export const workFieldsOf = (type: RecordType): readonly string[] =>
  definitionOf(type).belongsTo?.work ?? [];

export const VISIT_RECORD_TYPES = RECORD_TYPES.filter(
  (type) => definitionOf(type).belongsTo,
) as VisitRecordType[];
export const WORK_TYPES = RECORD_TYPES.filter(
  (type) => workFieldsOf(type).length > 0,
) as WorkType[];

/** The field that holds the visit's id. */
export const visitFieldOf = (type: VisitRecordType): string => definitionOf(type).belongsTo!.by;

/** False once it is removed. An entry exists by its address, so a blank one is no work either. */
export const isRecorded = (type: WorkType, values: object): boolean =>
  workFieldsOf(type)
    .map((field) => (values as Values)[field])
    .some((value) => value !== null && (value !== '' || type !== 'entry'));

/** The unit that a piece of work is on, if it names one. */
export const unitIdOf = (values: object): string | null =>
  ((values as Values).unitId ?? (values as Values).equipmentId ?? null) as string | null;

export const byType = <T extends RecordType, Value>(
  types: readonly T[],
  valueOf: (type: T, position: number) => Value,
): Record<T, Value> =>
  Object.fromEntries(types.map((type, at) => [type, valueOf(type, at)])) as Record<T, Value>;
