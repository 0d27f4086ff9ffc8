import { entryAddressOf } from './fieldWork';
import { unitNameOf } from './names';
import { definitionOf, fieldLabelOf, isRecordType, type RecordType, type Values } from './registry';
import { visitIdOf } from './relations';
import type { FieldSubject } from './stored';
import type { TemplateItem } from './templates';

/** Gives a record's values if they are at hand. */
export type RecordLookup = (recordType: string, recordId: string) => Values | undefined;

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

export function templateItemsOf(find: RecordLookup, visitId: string): TemplateItem[] | undefined {
  const version = find('templateVersion', String(find('visit', visitId)?.templateVersionId));
  return version?.items as TemplateItem[] | undefined;
}

function itemOf(find: RecordLookup, entryId: string): TemplateItem | undefined {
  const { visitId, itemId } = entryAddressOf(entryId);
  return templateItemsOf(find, visitId)?.find(({ id }) => id === itemId);
}

function labelOf(type: RecordType, field: string, item: TemplateItem | undefined): string {
  if (item) return field === 'value' ? item.label : `${item.label} (note)`;
  if (field === 'fileKey') return definitionOf(type).label;
  return type === 'photo' && field === 'caption' ? 'Photo caption' : fieldLabelOf(type, field);
}

/** A field in people's words. `shownValues` are its values whose ids should get names. */
export function subjectOf(
  find: RecordLookup,
  address: { recordType: RecordType; recordId: string; field: string },
  shownValues: unknown[] = [],
): FieldSubject {
  const { recordType, recordId, field } = address;
  const values = find(recordType, recordId) ?? {};
  const visitId = visitIdOf(recordType, recordId, values) ?? '';
  const item = recordType === 'entry' ? itemOf(find, recordId) : undefined;
  const unitId = recordType === 'entry' ? entryAddressOf(recordId).unitId : values.equipmentId;
  const target = definitionOf(recordType).references?.[field];
  const names = target
    ? shownValues.flat().map((id) => [id, recordNameOf(find, target, String(id))])
    : [];
  return {
    title:
      recordNameOf(find, 'visit', visitId) ??
      recordNameOf(find, recordType, recordId) ??
      definitionOf(recordType).label,
    unitName: recordNameOf(find, 'equipment', String(unitId)),
    label: labelOf(recordType, field, item),
    kind: (field === 'value' && item?.kind) || null,
    unitOfMeasure: (field === 'value' && item?.unit) || null,
    ...(target && { names: Object.fromEntries(names.filter(([, name]) => name !== null)) }),
  };
}
