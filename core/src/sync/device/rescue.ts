import { NOT_SERVICED } from '../../records/checklists';
import { entryIdOf } from '../../records/fieldWork';
import { definitionOf, type RecordType, type Values } from '../../records/registry';
import { filesNamedBy } from '../../records/relations';
import type { AnswerRow, Block, ReportLayout } from '../../report/blocks';
import { versionsOf } from './report/downloaded';
import { layoutOf } from '../../report/layout';
import { REPORTED_FIELDS } from '../../report/work';
import { joined } from '../../utils/text';
import { idInScope } from '../scopes';
import { isFileField, isInternal, valueText, type ValueWording } from '../valueText';
import { fieldKeyOf } from '../wire';
import { unparsedReadingsOf } from './refusedText';
import { scopeNameOf, subjectOfChange } from './subjects';
import type { DeviceEngine, DeviceView, LocalChange, UnsentWork } from './types';
import { allWorkOf, downloadedVisitOf, recordsOfVisit } from './visits';

const NOT_SENT = 'Not sent';
// Reports are printed whole, and a picture's details go in its caption.
const DRAWN_TYPES = ['report', 'signature', 'photo'];

const isListed = ({ recordType, field }: LocalChange): boolean =>
  !DRAWN_TYPES.includes(recordType) && !isInternal({ recordType, field });

/** Answers in the order of the form, since a copy holds them by id, and then the other work. */
function orderedWorkOf(view: DeviceView, visitId: string): ReturnType<typeof allWorkOf> {
  const entryIds = (downloadedVisitOf(view, visitId)?.units ?? []).flatMap(
    ({ id: unitId, items }) =>
      [NOT_SERVICED, ...items].map(({ id: itemId }) => entryIdOf({ visitId, unitId, itemId })),
  );
  const positions = new Map(entryIds.map((id, position) => [id, position]));
  const positionOf = ({ id }: { id: string }): number => positions.get(id) ?? entryIds.length;
  return allWorkOf(view, visitId).sort((left, right) => positionOf(left) - positionOf(right));
}

/** A visit's recorded work in the shape of changes, so that sent and unsent work read alike. */
function recordedWorkOf(view: DeviceView, scope: string): LocalChange[] {
  const visitId = idInScope('visit', scope) ?? '';
  const work = [...orderedWorkOf(view, visitId), ...recordsOfVisit(view, 'reportEmail', visitId)];
  const visit = view.get('visit', visitId);
  const fieldsOf = (type: RecordType): readonly string[] =>
    type === 'visit' ? REPORTED_FIELDS : Object.keys(definitionOf(type).fields);
  return [...work, ...(visit ? [visit] : [])].flatMap(({ recordType, id, values }) =>
    fieldsOf(recordType).flatMap((field) => {
      const value = (values as Values)[field] ?? null;
      const change = { scope, recordType, recordId: id, field, value };
      // The unit is named on each of the record's rows.
      if (value === null || value === '' || field === 'equipmentId') return [];
      return [{ ...change, baseRev: null, editedAt: '', sequence: 0 }];
    }),
  );
}

function rowsOf(
  engine: DeviceEngine,
  scope: string,
  unsent: LocalChange[],
  wording: ValueWording,
): AnswerRow[] {
  const { view } = engine;
  const rowOf = (change: LocalChange, previous: string | null): AnswerRow => {
    const subject = subjectOfChange(view, change);
    const result = valueText({ ...change, subject }, change.value, wording);
    const { label, unitName: note } = subject;
    return { label, note, result, remark: null, previous, tone: 'plain', wide: false };
  };
  const rows = new Map<string, AnswerRow>();
  for (const change of recordedWorkOf(view, scope).filter(isListed))
    rows.set(fieldKeyOf(change), rowOf(change, null));
  for (const change of unsent.filter(isListed))
    rows.set(fieldKeyOf(change), rowOf(change, NOT_SENT));
  for (const { entryId, text } of unparsedReadingsOf(engine, idInScope('visit', scope) ?? '')) {
    const typed = { scope, recordType: 'entry', recordId: entryId, field: 'value', value: text };
    rows.set(entryId, rowOf(typed as LocalChange, 'Typed, but not a number'));
  }
  return [...rows.values()];
}

function blocksOf(
  engine: DeviceEngine,
  scope: string,
  { changes, rejected, files }: UnsentWork,
  wording: ValueWording,
): Block[] {
  const { view } = engine;
  const visitId = idInScope('visit', scope) ?? '';
  const unsent = [...changes, ...rejected]
    .filter((change) => change.scope === scope)
    .sort((left, right) => left.sequence - right.sequence);
  const { title, place } = scopeNameOf(view, scope);
  const startAt = view.get('visit', visitId)?.values.startAt;
  const rows = rowsOf(engine, scope, unsent, wording);

  const keys = [
    ...allWorkOf(view, visitId).flatMap(({ values }) => filesNamedBy(values)),
    ...unsent.filter(isFileField).map(({ value }) => value),
    ...files.filter((file) => file.scope === scope).map(({ key }) => key),
  ].filter((key) => typeof key === 'string');
  const photos = [...new Set(keys)].map((fileKey) => ({
    fileKey,
    caption: view.where('photo', 'fileKey', fileKey)[0]?.values.caption ?? null,
  }));

  return [
    { kind: 'heading', text: title, detail: joined([place, startAt && wording.instant(startAt)]) },
    ...(rows.length > 0
      ? [{ kind: 'answers', columns: ['Item', 'Value', 'State'], rows } satisfies Block]
      : []),
    { kind: 'photos', photos },
    ...versionsOf(view, visitId).flatMap((version): Block[] => [
      { kind: 'heading', text: 'Report issued for this visit', detail: null },
      ...layoutOf(version, { ...version, signature: version.signatures[0] ?? null }).blocks,
    ]),
  ];
}

/** The scopes whose work exists nowhere but on this device. */
export const strandedScopesOf = (engine: DeviceEngine): string[] => [
  ...new Set([
    ...engine.unsent().scopes,
    ...engine.downloadedScopes().flatMap(({ scope, gone }) => (gone ? [scope] : [])),
  ]),
];

/** For a device that cannot learn what the server has: those, and every visit with recorded work. */
export const workedScopesOf = (engine: DeviceEngine): string[] => [
  ...new Set([
    ...strandedScopesOf(engine),
    ...engine
      .downloadedScopes()
      .flatMap(({ scope }) => (recordedWorkOf(engine.view, scope).length > 0 ? [scope] : [])),
  ]),
];

/** "Save a copy": each scope's work in full, with what the server lacks marked. */
export function rescueLayoutOf(
  engine: DeviceEngine,
  scopes: string[],
  author: { firm: string; member: string; savedAt: string },
  wording: ValueWording,
): ReportLayout {
  const title = 'Unsent work';
  const unsent = engine.unsent();
  const titleLines = [author.member, `Saved ${wording.instant(author.savedAt)}`];
  return {
    title,
    footer: joined([title, ...titleLines]),
    blocks: [
      { kind: 'masthead', firm: author.firm, firmLines: [], title, titleLines },
      ...scopes.flatMap((scope) => blocksOf(engine, scope, unsent, wording)),
    ],
  };
}
