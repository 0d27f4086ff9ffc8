import type { Editable, Values } from '../records/registry';
import { isRecorded, unitIdOf, WORK_TYPES, type WorkType } from '../records/visitRecords';
import { sameValue } from '../utils/sameValue';
import { readContent, type AnyContent, type ReportContent } from './content';
import { latestOf, type Chained } from './versions';

/** The list in which a report holds each kind of work, and its fields there. Null leaves it out. */
export const REPORTED = {
  entry: { list: 'answers', fields: ['value', 'note'] },
  finding: { list: 'findings', fields: ['text'] },
  workItem: { list: 'workDone', fields: ['text'] },
  usedPart: { list: 'usedParts', fields: ['name', 'qty'] },
  photo: { list: 'photos', fields: ['fileKey', 'caption'] },
} as const satisfies {
  [T in WorkType]: { list: keyof ReportContent | 'answers'; fields: (keyof Editable<T>)[] } | null;
};
export type ReportedType = {
  [T in WorkType]: (typeof REPORTED)[T] extends null ? never : T;
}[WorkType];
export const REPORTED_TYPES = WORK_TYPES.filter((type) => REPORTED[type]) as ReportedType[];
export const REPORTED_TIMES = ['startedAt', 'endedAt'] as const;
/** The fields of the visit itself that a report holds. */
export const REPORTED_FIELDS = [...REPORTED_TIMES, 'nextStep', 'nextNote'] as const;
type ReportedField = (typeof REPORTED_FIELDS)[number];

export type WorkAnswer = {
  unitId: string;
  itemId: string;
  value: string | null;
  note: string | null;
};

/** What was recorded on a visit, without any name from the register. */
export type OwnWork = Pick<
  ReportContent & { answers: WorkAnswer[] },
  (typeof REPORTED)[ReportedType]['list'] | ReportedField
>;

/** A visit's plain records, removed ones included, from a device's view or the server's tables. */
export type WorkRecords = Record<ReportedType, readonly Values[]> & {
  visit: Pick<Editable<'visit'>, ReportedField>;
};

const written = (value: unknown): unknown =>
  typeof value === 'string' ? (value.trim() ? value.normalize('NFC') : null) : (value ?? null);

function reportedOf(type: ReportedType, record: Values): Values {
  const unitId = unitIdOf(record);
  const item: Values =
    type === 'entry' ? { unitId, itemId: record.itemId } : { id: record.id, unitId };
  for (const field of REPORTED[type].fields) item[field] = written(record[field]);
  return item;
}

/** Leaves out what is blank or removed, and keeps the records' order. */
export function ownWorkOf({ visit, ...records }: WorkRecords): OwnWork {
  const lists = REPORTED_TYPES.map((type) => [
    REPORTED[type].list,
    records[type]
      .map((record) => reportedOf(type, record))
      .filter((item) => isRecorded(type, item)),
  ]);
  const fields = REPORTED_FIELDS.map((field) => [field, written(visit[field])]);
  return Object.fromEntries([...fields, ...lists]) as OwnWork;
}

export const workInContent = (content: ReportContent): OwnWork => ({
  ...content,
  answers: content.units.flatMap((unit) =>
    Object.entries(unit.answers)
      .filter(([, { value, note }]) => value !== null || note !== null)
      .map(([itemId, { value, note }]) => ({ unitId: unit.id, itemId, value, note })),
  ),
});

/** One kind of work by its records' ids, an entry's without its visit. Work kept earlier lacks newer lists. */
export function workOfType(work: OwnWork, type: ReportedType): Map<string, Values> {
  const items: Values[] = work[REPORTED[type].list] ?? [];
  return new Map(items.map((item) => [String(item.id ?? `${item.unitId}:${item.itemId}`), item]));
}

const comparable = (work: OwnWork): unknown[] => [
  ...REPORTED_FIELDS.map((field) => work[field] ?? null),
  ...REPORTED_TYPES.map((type) =>
    Object.fromEntries(
      [...workOfType(work, type)].map(([id, item]) => [id, reportedOf(type, item)]),
    ),
  ),
];

interface Reported {
  content: AnyContent;
  /** Kept by the server for content whose format we cannot read. */
  workAtArrival?: object | null;
}

/** The work that a version stands for. */
export function workReportedBy({ content, workAtArrival }: Reported): OwnWork | null {
  const own = readContent(content);
  return own ? workInContent(own) : ((workAtArrival ?? null) as OwnWork | null);
}

export type CorrectionCause = 'forked' | 'differs';

/** Why the visit needs a new version, or null when its report stands (or it has none). */
export function correctionCauseOf(
  versions: readonly (Chained & Reported)[],
  work: OwnWork,
): CorrectionCause | null {
  const [latest, rival] = latestOf(versions);
  if (rival) return 'forked';
  const reported = latest && workReportedBy(latest);
  return reported && !sameValue(comparable(reported), comparable(work)) ? 'differs' : null;
}
