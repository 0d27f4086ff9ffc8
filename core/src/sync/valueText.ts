import { groupBy } from 'es-toolkit/array';
import { isPlainObject } from 'es-toolkit/predicate';
import type { FieldKind } from '../records/fields';
import { definitionOf, fieldMetaOf, type RecordType } from '../records/registry';
import { isIdList, listAfter, listEditBetween } from '../records/lists';
import { idsIn } from '../records/relations';
import type { FieldSubject } from '../records/stored';
import { answerText } from '../report/wording';
import { sortedByName } from '../utils/text';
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
  const inOrder = sortedByName(Object.keys(lists), (id) => namesOf('equipment', [id], wording));
  const alike = groupBy(inOrder, (unitId) => namesOf(type, lists[unitId]!, wording));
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

/** What an edit did to a list, which two long lists side by side would hide. Null for any other edit. */
export function listEditText(
  valued: ValuedField,
  before: unknown,
  after: unknown,
  wording: ValueWording,
): string | null {
  const { recordType, field } = valued;
  if (!isIdList(recordType, field, before) || !isIdList(recordType, field, after)) return null;
  const { added, removed } = listEditBetween(before, after);
  const lines = Object.entries({ Added: added, 'Taken off': removed })
    .filter(([, members]) => members.length > 0)
    .map(([deed, members]) => {
      const list = listAfter(Array.isArray(after) ? [] : {}, { added: members, removed: [] });
      return `${deed}\n${valueText(valued, list, wording)}`;
    });
  return lines.join('\n') || null;
}
