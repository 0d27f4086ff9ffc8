import { definitionOf } from '../../records/registry';
import type { FieldSubject } from '../../records/stored';
import { subjectOf } from '../../records/subjects';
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

/** A change's field in people's words, for a list that mixes kinds of record. */
export function subjectOfChange(view: DeviceView, change: LocalChange): FieldSubject {
  // A restored server may not know the checklist that an answer was given on.
  const items = view.all('templateVersion').flatMap(({ values }) => values.items);
  const subject = subjectOf(view.find, change, [], items);
  const { recordType } = change;
  const { label } = definitionOf(recordType);
  if (recordType === 'entry' || subject.label.startsWith(label)) return subject;
  const unitName = recordType === 'equipment' ? subject.title : subject.unitName;
  return { ...subject, unitName, label: `${label}: ${subject.label}` };
}
