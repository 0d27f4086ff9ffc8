import { entryAddressOf } from '../../records/fieldWork';
import { unitNameOf } from '../../records/names';
import { definitionOf, fieldLabelOf, type RecordType, type Values } from '../../records/registry';
import type { FieldSubject } from '../../records/stored';
import { idInScope } from '../scopes';
import type { DeviceView, LocalChange } from './types';
import { downloadedVisitOf } from './visits';

export interface ScopeName {
  title: string;
  /** The customer and the site, as far as they are known. */
  place: string | null;
}

export function scopeNameOf(view: DeviceView, scope: string): ScopeName {
  const visitId = idInScope('visit', scope);
  if (visitId) {
    const downloaded = downloadedVisitOf(view, visitId);
    if (downloaded) {
      return {
        title: downloaded.request.title,
        place: `${downloaded.customer.name} · ${downloaded.site.name}`,
      };
    }
    const item = view.get('scheduleItem', visitId)?.values;
    if (!item) return { title: 'A visit', place: null };
    return { title: item.title, place: `${item.customerName} · ${item.siteName}` };
  }
  const site = view.get('site', idInScope('site', scope) ?? '')?.values;
  if (!site) return { title: 'Other changes', place: null };
  return { title: site.name, place: view.get('customer', site.customerId)?.values.name ?? null };
}

/** The name that people know a record by, if this device holds it. */
export function recordNameOf(view: DeviceView, type: string, id: string): string | null {
  const unit = type === 'equipment' && view.get('equipment', id);
  if (unit) return unitNameOf(unit.values);
  if (type === 'visit') return scopeNameOf(view, `visit:${id}`).title;
  const { name, title }: Values = { ...view.get(type as RecordType, id)?.values };
  return typeof (name ?? title) === 'string' ? String(name ?? title) : null;
}

/** A change's field in people's words, from what this device holds. */
export function subjectOfChange(view: DeviceView, change: LocalChange): FieldSubject {
  const { scope, recordType, recordId, field } = change;
  const plain = { title: scopeNameOf(view, scope).title, kind: null, unitOfMeasure: null };
  if (recordType !== 'entry') {
    const { equipmentId }: Values = view.get(recordType, recordId)?.values ?? {};
    const unitId = recordType === 'equipment' ? recordId : String(equipmentId);
    const [record, label] = [definitionOf(recordType).label, fieldLabelOf(recordType, field)];
    return {
      ...plain,
      unitName: recordNameOf(view, 'equipment', unitId),
      label: record === label ? label : `${record}: ${label}`,
    };
  }
  const { visitId, unitId, itemId } = entryAddressOf(recordId);
  const templateId = view.get('visit', visitId)?.values.templateVersionId ?? '';
  const item = view
    .get('templateVersion', templateId)
    ?.values.items.find(({ id }) => id === itemId);
  const answer = { ...plain, unitName: recordNameOf(view, 'equipment', unitId) };
  const label = item?.label ?? 'Answer';
  if (field !== 'value') return { ...answer, label: `${label} (note)` };
  return { ...answer, label, kind: item?.kind ?? null, unitOfMeasure: item?.unit ?? null };
}
