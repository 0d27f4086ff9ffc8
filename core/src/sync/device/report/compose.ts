import { NOT_SERVICED, type Checklist } from '../../../records/checklists';
import type { Editable } from '../../../records/registry';
import { workerIdsOf } from '../../../rules/crew';
import type { DeviceView } from '../types';
import {
  earlierReadingsOf,
  downloadedVisitOf,
  type DownloadedVisit,
  type VisitUnit,
} from '../visits';
import { visitReferenceOf } from '../../../report/reference';
import {
  REPORT_FORMAT,
  type ReportChecklist,
  type ReportContent,
  type ReportUnit,
} from '../../../report/content';
import { ContentError } from '../../../records/normalForm';
import { downloadedWorkOf, versionsOf } from './downloaded';
import { latestOf } from '../../../report/versions';
import type { WorkAnswer } from '../../../report/work';

const reportedChecklistOf = ({ name, items }: Checklist): ReportChecklist => ({
  name,
  items: items.map(({ id, label, kind, unit = null, min = null, max = null }) => {
    return { id, label, kind, unit, min, max };
  }),
});

/** Each checklist once, however many units have it, and where each unit's own are in that list. */
function sharedChecklistsOf(units: VisitUnit[]): {
  checklists: ReportChecklist[];
  positionOf(checklist: Checklist): number;
} {
  const all = [...new Set(units.flatMap(({ checklists }) => checklists))];
  const texts = new Map(all.map((each) => [each, JSON.stringify(reportedChecklistOf(each))]));
  const distinct = [...new Set(texts.values())];
  return {
    checklists: distinct.map((text) => JSON.parse(text) as ReportChecklist),
    positionOf: (checklist) => distinct.indexOf(texts.get(checklist)!),
  };
}

function unitOf(
  view: DeviceView,
  downloaded: DownloadedVisit,
  { id, name, equipment, items }: VisitUnit,
  recorded: ReadonlyMap<string, WorkAnswer>,
): Omit<ReportUnit, 'checklists'> {
  const answers: ReportUnit['answers'] = {};
  for (const item of [NOT_SERVICED, ...items]) {
    const { value = null, note = null } = recorded.get(`${id}:${item.id}`) ?? {};
    const [previous = null] =
      item.kind === 'reading'
        ? earlierReadingsOf(view, downloaded.id, id, item, downloaded.visit.startedAt)
        : [];
    if (value || note || previous) answers[item.id] = { value, note, previous };
  }
  const {
    location = null,
    tag = null,
    manufacturer = null,
    model = null,
    serial = null,
  } = equipment ?? {};
  return { id, name, location, tag, manufacturer, model, serial, answers };
}

export interface NewVersion {
  /** A new UUID, which becomes the report record's id. */
  id: string;
  /** Needed once the visit has a version, and ignored before. */
  correctionReason?: string | null;
  /** Values of the visit that are stored only when the version is issued. */
  proposed?: Partial<Editable<'visit'>>;
}

const workerNamesOf = (view: DeviceView, { visit }: DownloadedVisit): string[] =>
  workerIdsOf(visit).map((memberId) => view.get('member', memberId)?.values.name ?? '');

/** The next version's content: the visit as it is now, correcting every latest version. */
export function contentOf(view: DeviceView, visitId: string, version: NewVersion): ReportContent {
  const stored = downloadedVisitOf(view, visitId);
  const downloaded = stored && { ...stored, visit: { ...stored.visit, ...version.proposed } };
  const workspace = view.all('workspace')[0]?.values;
  if (!downloaded || !workspace)
    throw new ContentError('Download this visit before making its report.');

  const { customer, site, request, units } = downloaded;
  const { name, addressText, phone, email, registration, timeZone } = workspace;
  const { answers, ...work } = downloadedWorkOf(view, downloaded);
  const recorded = new Map(answers.map((answer) => [`${answer.unitId}:${answer.itemId}`, answer]));
  const { checklists, positionOf } = sharedChecklistsOf(units);
  const [technician = '', ...helpers] = workerNamesOf(view, downloaded);
  const corrects = latestOf(versionsOf(view, visitId)).map(({ contentHash }) => contentHash);
  return {
    format: REPORT_FORMAT,
    id: version.id,
    corrects,
    ...(corrects.length > 0 && { correctionReason: version.correctionReason?.trim() ?? null }),
    visitId,
    reference: visitReferenceOf(visitId, request.number),
    timeZone,
    firm: { name, addressText, phone, email, registration },
    customer: { name: customer.name, email: customer.email, phone: customer.phone },
    site: { name: site.name, addressText: site.addressText },
    job: { title: request.title, description: request.description, templateName: null },
    technician,
    helpers,
    checklists,
    units: units.map((unit) => ({
      ...unitOf(view, downloaded, unit, recorded),
      checklists: unit.checklists.map(positionOf),
    })),
    ...work,
  };
}
