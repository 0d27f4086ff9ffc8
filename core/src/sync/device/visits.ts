import { checklistsOf, NOT_SERVICED, versionIdsOn, type Checklist } from '../../records/checklists';
import { entryIdOf } from '../../records/fieldWork';
import { unitNameOf } from '../../records/names';
import type { CopiedValues, VisitStatus } from '../../records/stored';
import type { TemplateItem } from '../../records/templates';
import {
  byType,
  isRecorded,
  unitIdOf,
  visitFieldOf,
  WORK_TYPES,
  type VisitRecordType,
  type WorkType,
} from '../../records/visitRecords';
import { latestOf } from '../../report/versions';
import { pastValueOf } from '../../rules/previousValues';
import { visitStatusOf } from '../../rules/visitStatus';
import { visitScope } from '../scopes';
import type { DeviceEngine, DeviceView, ShownRecord, UnsentWork } from './types';

/** One form of a visit: a unit, or the site itself when the visit has none. */
export interface VisitUnit {
  id: string;
  name: string;
  /** Absent for the site's form. */
  equipment?: CopiedValues<'equipment'>;
  /** No longer on the visit, and shown because work was recorded on it. */
  takenOff: boolean;
  checklists: Checklist[];
  /** Those of all its checklists. */
  items: TemplateItem[];
  /** The reason. */
  notServiced: string | null;
}

export interface DownloadedVisit {
  id: string;
  visit: CopiedValues<'visit'>;
  request: CopiedValues<'request'>;
  siteId: string;
  site: CopiedValues<'site'>;
  customer: CopiedValues<'customer'>;
  /** For the units without checklists of their own. */
  template: CopiedValues<'templateVersion'>;
  units: VisitUnit[];
}

/** Blank and removed ones too. The list keeps its identity until one of them changes. */
export const recordsOfVisit = <T extends VisitRecordType>(
  view: DeviceView,
  type: T,
  visitId: string,
): readonly ShownRecord<T>[] => view.where(type, visitFieldOf(type) as never, visitId);

export type VisitWork = { [T in WorkType]: ShownRecord<T>[] };

/** What is recorded on a visit, without blank answers and removed items. */
export const visitWorkOf = (view: DeviceView, visitId: string): VisitWork =>
  byType(WORK_TYPES, (type) =>
    recordsOfVisit(view, type, visitId).filter(({ values }) => isRecorded(type, values)),
  ) as VisitWork;

/** The same, as one list. */
export const allWorkOf = (view: DeviceView, visitId: string): ShownRecord<WorkType>[] =>
  Object.values(visitWorkOf(view, visitId)).flat();

const entryOf = (view: DeviceView, visitId: string, unitId: string, itemId: string) =>
  view.get('entry', entryIdOf({ visitId, unitId, itemId }))?.values;

export function isItemRecorded(...address: Parameters<typeof entryOf>): boolean {
  const entry = entryOf(...address);
  return entry !== undefined && isRecorded('entry', entry);
}

type UnitChecklists = Pick<VisitUnit, 'checklists' | 'items' | 'notServiced'>;

/** Most units have the same checklists as another, so each combination is worked out once. */
function checklistReader(
  view: DeviceView,
  visitId: string,
  visit: CopiedValues<'visit'>,
): (unitId: string) => UnitChecklists {
  const known = new Map<string, Omit<UnitChecklists, 'notServiced'>>();
  return (unitId) => {
    const key = visit.formerTemplates?.[unitId] ? unitId : versionIdsOn(visit, unitId).join();
    if (!known.has(key)) {
      const checklists = checklistsOf(view.find, visit, unitId, (itemId) =>
        isItemRecorded(view, visitId, unitId, itemId),
      );
      known.set(key, { checklists, items: checklists.flatMap(({ items }) => items) });
    }
    const reason = entryOf(view, visitId, unitId, NOT_SERVICED.id)?.value?.trim();
    return { ...known.get(key)!, notServiced: reason || null };
  };
}

/** Everything that a visit's form needs, or null until it is downloaded. A new object on each call. */
export function downloadedVisitOf(view: DeviceView, id: string): DownloadedVisit | null {
  const visit = view.get('visit', id)?.values;
  const request = visit && view.get('request', visit.requestId)?.values;
  const site = request && view.get('site', request.siteId)?.values;
  const customer = site && view.get('customer', site.customerId)?.values;
  const template = visit && view.get('templateVersion', visit.templateVersionId)?.values;
  if (!visit || !request || !site || !customer || !template) return null;

  const { siteId } = request;
  const listed = visit.equipmentIds ?? request.equipmentIds;
  const forms = listed.length > 0 ? listed : [siteId];
  const planned = new Set<string | null>(forms);
  const worked = WORK_TYPES.flatMap((type) =>
    recordsOfVisit(view, type, id)
      .filter(({ values }) => !planned.has(unitIdOf(values)) && isRecorded(type, values))
      .flatMap(({ values }) => unitIdOf(values) ?? []),
  );
  const checklistsOn = checklistReader(view, id, visit);
  const units = [...new Set([...forms, ...worked])].map((unitId) => {
    const equipment = view.get('equipment', unitId)?.values;
    const name = equipment ? unitNameOf(equipment) : site.name;
    return { id: unitId, name, equipment, takenOff: !planned.has(unitId), ...checklistsOn(unitId) };
  });
  return { id, visit, request, siteId, site, customer, template, units };
}

export interface AnswerCount {
  done: number;
  total: number;
}

/** Answered items among `units`, by default those that are on the visit and to be serviced. */
export function answerCountOf(
  view: DeviceView,
  downloaded: DownloadedVisit,
  units = downloaded.units.filter(({ takenOff, notServiced }) => !takenOff && !notServiced),
): AnswerCount {
  const count = { done: 0, total: 0 };
  for (const { id: unitId, items } of units) {
    count.total += items.length;
    count.done += items.filter(({ id }) =>
      entryOf(view, downloaded.id, unitId, id)?.value?.trim(),
    ).length;
  }
  return count;
}

/** A signature is a record of its own, and may travel in a later batch than its version. */
function lacksSignature(view: DeviceView, visitId: string): boolean {
  const versions = view
    .where('report', 'visitId', visitId)
    .map(({ id, values }) => ({ ...values, id }));
  return latestOf(versions).some(
    ({ id, outcome }) =>
      outcome === 'signed' && view.where('signature', 'reportVersionId', id).length === 0,
  );
}

/** Pass `unsent` when asking for several visits, so that the backlog is read once. */
export function deviceVisitStatusOf(
  engine: DeviceEngine,
  visitId: string,
  unsent: UnsentWork = engine.unsent(),
): VisitStatus {
  const { view } = engine;
  const downloaded = downloadedVisitOf(view, visitId);
  if (!downloaded) return view.get('scheduleItem', visitId)?.values.status ?? 'planned';
  const scope = engine.downloaded(visitScope(visitId));
  return visitStatusOf({
    cancelled: downloaded.visit.cancelReason !== null,
    hasReport: view.where('report', 'visitId', visitId).length > 0,
    hasWork: WORK_TYPES.some((type) =>
      recordsOfVisit(view, type, visitId).some(({ values }) => isRecorded(type, values)),
    ),
    unsettled:
      unsent.scopes.has(visitScope(visitId)) ||
      Boolean(scope?.gone) ||
      // The server stops waiting for a file that only a corrected version names.
      (Boolean(scope?.missingFiles) && downloaded.visit.status !== 'synced') ||
      lacksSignature(view, visitId) ||
      view.conflicts().some((conflict) => conflict.visitId === visitId),
    downloaded: true,
  });
}

export interface VisitTimes {
  startedAt: string;
  endedAt: string;
}

/** The times that someone has set, else the first edit and now. */
export function proposedTimesOf(
  engine: DeviceEngine,
  downloaded: DownloadedVisit,
  now: number,
): VisitTimes {
  // Work recorded on another device has no first edit here.
  const planned = Math.min(Date.parse(downloaded.visit.startAt), now);
  const firstEditAt = engine.downloaded(visitScope(downloaded.id))?.firstEditAt ?? planned;
  const startedAt = downloaded.visit.startedAt ?? new Date(firstEditAt).toISOString();
  const endedAt = new Date(Math.max(now, Date.parse(startedAt))).toISOString();
  return { startedAt, endedAt: downloaded.visit.endedAt ?? endedAt };
}

export interface EarlierReading {
  value: string;
  performedAt: string;
}

/**
 * One unit's readings of an item from synced visits performed before this one, newest first. The
 * first is the previous value. A visit that has not begun comes after all of them.
 */
export function earlierReadingsOf(
  view: DeviceView,
  visitId: string,
  unitId: string,
  item: TemplateItem,
  startedAt?: string | null,
): EarlierReading[] {
  const visit = view.get('visit', visitId)?.values;
  const isIssued = view.where('report', 'visitId', visitId).length > 0;
  const before = startedAt ?? visit?.startedAt ?? (isIssued ? visit?.startAt : undefined);
  const byVisit = new Map<string, EarlierReading>();
  for (const { values } of view.where('pastReadings', 'unitId', unitId)) {
    const value = pastValueOf(values, item);
    const isEarlier = values.visitId !== visitId && (!before || values.performedAt < before);
    if (value !== undefined && isEarlier) {
      byVisit.set(values.visitId, { value, performedAt: values.performedAt });
    }
  }
  return [...byVisit.values()].sort((left, right) =>
    right.performedAt.localeCompare(left.performedAt),
  );
}
