import { memoize } from 'es-toolkit/function';
import type * as z from 'zod';
import type { RecordDefinition } from './define';
import { reportEmail } from './emails';
import * as fieldWork from './fieldWork';
import { maintenancePlan } from './maintenance';
import { proposal } from './proposals';
import * as register from './register';
import { usedPart } from './usedParts';
import * as work from './work';

/** Every record type that people edit. Parents come before their children, and writes follow this order. */
export const RECORDS = {
  workspace: register.workspace,
  customer: register.customer,
  site: register.site,
  equipment: register.equipment,
  component: register.component,
  coverage: register.coverage,
  maintenancePlan,
  request: work.request,
  visit: work.visit,
  part: work.part,
  proposal,
  entry: fieldWork.entry,
  finding: fieldWork.finding,
  workItem: fieldWork.workItem,
  usedPart,
  photo: fieldWork.photo,
  document: fieldWork.document,
  report: fieldWork.report,
  signature: fieldWork.signature,
  reportEmail,
};

export type RecordType = keyof typeof RECORDS;
export type Editable<T extends RecordType> = z.output<(typeof RECORDS)[T]['schema']>;
export type Values = Record<string, unknown>;

/** Gives a record's values if they are at hand. */
export type RecordLookup = (recordType: string, recordId: string) => Values | undefined;

export const RECORD_TYPES = Object.keys(RECORDS) as RecordType[];

export const isRecordType = (name: string): name is RecordType => Object.hasOwn(RECORDS, name);

export const definitionOf = (type: RecordType): RecordDefinition =>
  RECORDS[type] as unknown as RecordDefinition;

export function fieldSchemaOf(type: RecordType, field: string): z.ZodType | undefined {
  const { fields } = definitionOf(type);
  return Object.hasOwn(fields, field) ? fields[field] : undefined;
}

export const fieldLabelOf = (type: RecordType, field: string): string =>
  fieldSchemaOf(type, field)?.description ?? field;

// Zod merges a new copy each time that it is asked.
const metaOf = memoize((schema?: z.ZodType): z.GlobalMeta => schema?.meta() ?? {});

/** Empty for a field that this version does not know, which then reads as text. */
export const fieldMetaOf = (type: RecordType, field: string): z.GlobalMeta =>
  metaOf(fieldSchemaOf(type, field));

const blanks = new Map<RecordType, Values>();

/** A record of which nothing is set: each field's default, or null. */
export function blankValuesOf(type: RecordType): Readonly<Values> {
  let blank = blanks.get(type);
  if (!blank) {
    const fields = Object.entries(definitionOf(type).fields);
    blank = Object.fromEntries(
      fields.map(([field, schema]) => [field, schema.safeParse(null).data ?? null]),
    );
    blanks.set(type, blank);
  }
  return blank;
}
