import type { Editable } from '../records/registry';
import { sameValue } from '../utils/sameValue';
import {
  isOwnFormat,
  type AnyContent,
  type ReportContent,
  type ReportNote,
  type ReportPhoto,
} from './content';
import { latestOf, type Chained } from './versions';

export interface WorkAnswer {
  unitId: string;
  itemId: string;
  value: string | null;
  note: string | null;
}

/** What was recorded on a visit, without any name from the register. */
export interface OwnWork {
  startedAt: string | null;
  endedAt: string | null;
  answers: WorkAnswer[];
  findings: ReportNote[];
  workDone: ReportNote[];
  photos: ReportPhoto[];
}

type NoteRecord = { id: string } & Pick<Editable<'finding'>, 'equipmentId' | 'text'>;
type PhotoRecord = { id: string } & Pick<Editable<'photo'>, 'equipmentId' | 'fileKey' | 'caption'>;

/** A visit's plain records, removed ones included, from a device's view or the server's tables. */
export interface WorkRecords {
  visit: Pick<Editable<'visit'>, 'startedAt' | 'endedAt'>;
  entry: readonly WorkAnswer[];
  finding: readonly NoteRecord[];
  workItem: readonly NoteRecord[];
  photo: readonly PhotoRecord[];
}

const written = (text: string | null): string | null =>
  text?.trim() ? text.normalize('NFC') : null;

function notesOf(records: readonly NoteRecord[]): ReportNote[] {
  return records.flatMap((record) => {
    const text = written(record.text);
    return text ? [{ id: record.id, unitId: record.equipmentId ?? null, text }] : [];
  });
}

/** Leaves out what is blank or removed, and keeps the records' order. */
export function ownWorkOf({ visit, entry, finding, workItem, photo }: WorkRecords): OwnWork {
  return {
    startedAt: visit.startedAt ?? null,
    endedAt: visit.endedAt ?? null,
    answers: entry
      .map(({ unitId, itemId, value, note }) => ({
        unitId,
        itemId,
        value: written(value),
        note: written(note),
      }))
      .filter(({ value, note }) => value !== null || note !== null),
    findings: notesOf(finding),
    workDone: notesOf(workItem),
    photos: photo.flatMap(({ id, equipmentId, fileKey, caption }) =>
      fileKey ? [{ id, unitId: equipmentId ?? null, fileKey, caption: written(caption) }] : [],
    ),
  };
}

export function workInContent(content: ReportContent): OwnWork {
  const { startedAt, endedAt, findings, workDone, photos } = content;
  const answers = content.units.flatMap((unit) =>
    Object.entries(unit.answers)
      .filter(([, { value, note }]) => value !== null || note !== null)
      .map(([itemId, { value, note }]) => ({ unitId: unit.id, itemId, value, note })),
  );
  return { startedAt, endedAt, answers, findings, workDone, photos };
}

const byId = (records: { id: string }[]): object =>
  Object.fromEntries(records.map((record) => [record.id, record]));

const unordered = (work: OwnWork): object => ({
  ...work,
  answers: Object.fromEntries(work.answers.map((each) => [`${each.unitId}:${each.itemId}`, each])),
  findings: byId(work.findings),
  workDone: byId(work.workDone),
  photos: byId(work.photos),
});

export const sameWork = (left: OwnWork, right: OwnWork): boolean =>
  sameValue(unordered(left), unordered(right));

interface Reported {
  content: AnyContent;
  /** Kept by the server for content whose format we cannot read. */
  workAtArrival?: object | null;
}

/** The work that a version stands for. */
export const workReportedBy = ({ content, workAtArrival }: Reported): OwnWork | null =>
  isOwnFormat(content) ? workInContent(content) : ((workAtArrival ?? null) as OwnWork | null);

export type CorrectionCause = 'forked' | 'differs';

/** Why the visit needs a new version, or null when its report stands (or it has none). */
export function correctionCauseOf(
  versions: readonly (Chained & Reported)[],
  work: OwnWork,
): CorrectionCause | null {
  const [latest, rival] = latestOf(versions);
  if (rival) return 'forked';
  const reported = latest && workReportedBy(latest);
  return reported && !sameWork(reported, work) ? 'differs' : null;
}
