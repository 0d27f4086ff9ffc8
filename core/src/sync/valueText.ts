import * as fields from '../records/fields';
import type { ProposalLine } from '../records/proposals';
import type { OpeningPeriod } from '../records/register';
import { definitionOf, type RecordType } from '../records/registry';
import type { FieldSubject } from '../records/stored';
import { answerText } from '../report/wording';

export interface ValuedField {
  recordType: RecordType;
  field: string;
  subject: Pick<FieldSubject, 'kind' | 'unitOfMeasure'>;
}

export interface ValueWording {
  instant(value: string): string;
  date(value: string): string;
  nameOf(recordType: string, id: string): string | null;
}

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const PROSE_FIELDS = ['text', 'note', 'notes', 'caption', 'description'];
const CHOICE_FIELDS = ['priority', 'status', 'kind', 'outcome'];
const FILE_FIELDS = ['fileKey', 'imageKey'];
const UNWORDED_FIELDS = ['ownerType', 'ownerId', 'mime', 'content', 'contentHash'];
const PARENT_FIELDS = ['visitId', 'requestId', 'reportVersionId'];

/** Free text, which can be compared word by word and combined. */
export const isProse = ({ field, subject }: ValuedField): boolean =>
  subject.kind === 'text' || PROSE_FIELDS.includes(field);

export const isFileField = (field: string): boolean => FILE_FIELDS.includes(field);

/** Fields that tie records together and tell a reader nothing. */
export const isPlumbing = (field: string): boolean =>
  UNWORDED_FIELDS.includes(field) || PARENT_FIELDS.includes(field);

function namesOf(type: string, ids: string[], wording: ValueWording): string {
  const noun = type === 'equipment' ? 'unit' : type.replace('Version', '');
  return ids.map((id) => wording.nameOf(type, id) ?? `Another ${noun}`).join(', ');
}

/** A field's value as people read it: never an id, a hash or JSON. */
export function valueText(valued: ValuedField, value: unknown, wording: ValueWording): string {
  const { recordType, field, subject } = valued;
  if (value === null || value === undefined) {
    if (field === 'text' || isFileField(field)) return 'Removed';
    return recordType === 'entry' && field === 'value' ? 'Not recorded' : 'Empty';
  }
  if (value === '' || (Array.isArray(value) && value.length === 0)) return 'Empty';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (isFileField(field)) return recordType === 'document' ? 'A file' : 'A picture';
  if (field === 'openingHours') {
    return (value as OpeningPeriod[])
      .map(({ weekday, opens, closes }) => `${WEEKDAYS[weekday - 1]} ${opens}–${closes}`)
      .join(', ');
  }
  if (field === 'lines') {
    return (value as ProposalLine[])
      .map(({ text, qty, unitPrice }) => `${text}: ${qty} × ${unitPrice}`)
      .join('\n');
  }
  const target = definitionOf(recordType).references?.[field];
  if (target) return namesOf(target, [value].flat().map(String), wording);

  const text = String(value);
  if (subject.kind) {
    return answerText({ kind: subject.kind, unit: subject.unitOfMeasure }, text);
  }
  if (CHOICE_FIELDS.includes(field)) {
    return text.charAt(0).toUpperCase() + text.slice(1).replaceAll('_', ' ');
  }
  if (!field.endsWith('At')) return text;
  return fields.date.safeParse(text).success ? wording.date(text) : wording.instant(text);
}
