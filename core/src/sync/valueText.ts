import { groupBy } from 'es-toolkit/array';
import { isPlainObject } from 'es-toolkit/predicate';
import type { FieldKind } from '../records/fields';
import { definitionOf, fieldMetaOf, type RecordType } from '../records/registry';
import { idsIn } from '../records/relations';
import type { FieldSubject } from '../records/stored';
import { answerText } from '../report/wording';
import { partialDateText } from '../utils/partialDate';

interface RecordField {
  recordType: RecordType;
  field: string;
}

export interface ValuedField extends RecordField {
  subject?: Pick<FieldSubject, 'kind' | 'unitOfMeasure'>;
}

export interface ValueWording {
  instant(value: string): string;
  date(value: string): string;
  nameOf(recordType: string, id: string): string | null;
}

const hasKind = ({ recordType, field }: RecordField, kind: FieldKind): boolean =>
  fieldMetaOf(recordType, field).kind === kind;

/** Free text, which can be compared word by word and combined. */
export const isProse = (valued: ValuedField): boolean =>
  valued.subject?.kind === 'text' || hasKind(valued, 'prose');

export const isFileField = (field: RecordField): boolean => hasKind(field, 'file');

/** Fields that tie records together and tell a reader nothing. */
export const isInternal = (field: RecordField): boolean => hasKind(field, 'internal');

function namesOf(type: string, ids: string[], wording: ValueWording): string {
  const noun = type === 'equipment' ? 'unit' : type.replace('Version', '');
  return ids.map((id) => wording.nameOf(type, id) ?? `Another ${noun}`).join(', ');
}

/** Units that have the same are named together. */
function namesByUnit(type: string, lists: Record<string, string[]>, wording: ValueWording): string {
  const alike = groupBy(Object.keys(lists), (unitId) => namesOf(type, lists[unitId]!, wording));
  return Object.entries(alike)
    .map(([names, unitIds]) => `${namesOf('equipment', unitIds, wording)}: ${names}`)
    .join('\n');
}

/** A field's value as people read it: never an id, a hash or JSON. */
export function valueText(valued: ValuedField, value: unknown, wording: ValueWording): string {
  const { recordType, field, subject } = valued;
  const { kind, whenNull, choices, textOf } = fieldMetaOf(recordType, field);
  if (value === null || value === undefined) return whenNull ?? 'Empty';
  if (value === '' || (typeof value === 'object' && Object.keys(value).length === 0))
    return 'Empty';
  if (textOf) return textOf(value as never);
  const target = definitionOf(recordType).references?.[field];
  if (target && isPlainObject(value)) return namesByUnit(target, value, wording);
  if (target) return namesOf(target, idsIn(value), wording);

  const text = String(value);
  if (subject?.kind) return answerText({ kind: subject.kind, unit: subject.unitOfMeasure }, text);
  if (kind === 'flag') return value ? 'Yes' : 'No';
  if (kind === 'file') return recordType === 'document' ? 'A file' : 'A picture';
  if (kind === 'date' || kind === 'instant') return wording[kind](text);
  if (kind === 'partialDate') return partialDateText(text, wording.date);
  return choices?.[text] ?? text;
}
