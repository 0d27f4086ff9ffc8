import { isPlainObject } from 'es-toolkit/predicate';
import { itemOfEntry } from './checklists';
import { entryAddressOf } from './fieldWork';
import { requestReferenceOf, unitNameOf } from './names';
import { proposalReferenceOf } from './proposals';
import {
  definitionOf,
  fieldLabelOf,
  isRecordType,
  type RecordLookup,
  type RecordType,
  type Values,
} from './registry';
import { idsIn, visitIdOf } from './relations';
import type { FieldSubject } from './stored';
import type { TemplateItem } from './templates';

/** What people quote for a request or a proposal. Other records have no number. */
export function recordReferenceOf(type: RecordType, { number }: Values): string | undefined {
  if (typeof number !== 'number') return undefined;
  return (type === 'proposal' ? proposalReferenceOf : requestReferenceOf)(number);
}

/** What people call a record. A visit goes by its request's title. */
export function recordNameOf(find: RecordLookup, type: string, id: string): string | null {
  const values = find(type, id);
  if (!values) return null;
  if (type === 'equipment') return unitNameOf(values as Parameters<typeof unitNameOf>[0]);
  if (type === 'visit') return recordNameOf(find, 'request', String(values.requestId));
  const name = values.name ?? values.title ?? values.nextAction;
  if (typeof name === 'string') return name;
  return isRecordType(type) ? definitionOf(type).label : null;
}

/** The records that a field's values point to, and the units under which they are listed. */
export function recordsNamedIn(
  { recordType: type, field }: { recordType: RecordType; field: string },
  values: unknown[],
): { recordType: string; recordId: string }[] {
  const recordType = definitionOf(type).references?.[field];
  if (!recordType) return [];
  const unitIds = values.filter(isPlainObject).flatMap(Object.keys);
  return [
    ...values.flatMap(idsIn).map((recordId) => ({ recordType, recordId })),
    ...unitIds.map((recordId) => ({ recordType: 'equipment', recordId })),
  ];
}

function labelOf(
  type: RecordType,
  field: string,
  item: TemplateItem | undefined,
  values: Values,
): string {
  if (type === 'usedPart' && field === 'qty' && values.name) return `${values.name} (quantity)`;
  if (item) return field === 'value' ? item.label : `${item.label} (note)`;
  if (field === 'fileKey') return definitionOf(type).label;
  return type === 'photo' && field === 'caption' ? 'Photo caption' : fieldLabelOf(type, field);
}

/** A field in people's words. `shownValues` are its values whose ids should get names. */
export function subjectOf(
  find: RecordLookup,
  address: { recordType: RecordType; recordId: string; field: string },
  shownValues: unknown[] = [],
  otherItems: TemplateItem[] = [],
): FieldSubject {
  const { recordType, recordId, field } = address;
  const values = find(recordType, recordId) ?? {};
  const visitId = visitIdOf(recordType, recordId, values) ?? '';
  const entry = recordType === 'entry' ? entryAddressOf(recordId) : undefined;
  const item =
    entry && (itemOfEntry(find, entry) ?? otherItems.find(({ id }) => id === entry.itemId));
  const unitId = entry?.unitId ?? values.equipmentId;
  const target = definitionOf(recordType).references?.[field];
  const names = recordsNamedIn(address, shownValues).map((named) => [
    named.recordId,
    recordNameOf(find, named.recordType, named.recordId),
  ]);
  return {
    title:
      recordNameOf(find, 'visit', visitId) ??
      recordNameOf(find, recordType, recordId) ??
      definitionOf(recordType).label,
    unitName: recordNameOf(find, 'equipment', String(unitId)),
    label: labelOf(recordType, field, item, values),
    kind: (field === 'value' && item?.kind) || null,
    unitOfMeasure: (field === 'value' && item?.unit) || null,
    ...(target && { names: Object.fromEntries(names.filter(([, name]) => name !== null)) }),
  };
}
