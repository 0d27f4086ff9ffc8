import type { KeptRecord, UndoResult } from '@emw/core/records/registerFile';
import { blankValuesOf, fieldLabelOf, type Values } from '@emw/core/records/registry';
import { recordNameOf } from '@emw/core/records/subjects';
import { joined } from '@emw/core/utils/text';
import { sql, type SQL } from 'drizzle-orm';
import { groupBy, partition, pick } from 'es-toolkit';
import type { RowCache } from '../../base/records/rowCache';
import type { RecordRow } from '../../base/records/tables';
import type { RecordSave } from '../../base/write/saveRecords';
import { queryRows } from '../../database/db';
import { holdsValues, type SavedChange } from './steps';

type ListedType = KeptRecord['type'];

export interface StepUndoing {
  saves: RecordSave[];
  removedIds: string[];
  result: UndoResult;
}

export interface UndoState {
  /** The records that this undo removes or moves back, where that is not saved yet. */
  leaving: Set<string>;
  /** Why the write path would not take a record back, by its id. */
  refused: Map<string, string>;
}

/** Something that points to a record of the import. */
interface Use {
  id: string;
  target: string;
  reason: string;
  siteId: string | null;
}

const PLANNED = 'Work has been requested or planned for it.';
const USES: [table: string, column: string, reason: string, condition?: string][] = [
  ['requests', 'site_id', PLANNED],
  ['incident_links', 'site_id', 'It has an incident link.', 'revoked_at is null'],
  ['incident_links', 'equipment_id', 'It has an incident link.', 'revoked_at is null'],
  ['photos', 'owner_id', 'A photo has been added.', 'file_key is not null'],
  ['documents', 'owner_id', 'A document has been added.', 'file_key is not null'],
  ['conflicts', 'subject_id', 'A change to it waits for review.'],
  ['components', 'equipment_id', 'A component has been added.', 'not removed'],
  ['coverage', 'equipment_id', 'Cover has been added.', 'not removed'],
  ['maintenance_plans', 'equipment_id', 'A plan has been added.', 'not removed'],
  ['equipment', 'site_id', 'It has units that stay.', 'not removed'],
  ['sites', 'customer_id', 'It has sites that stay.', 'not removed'],
];

function loadUses({ db, workspaceId }: RowCache, ids: string[]): Promise<Use[]> {
  const asked = sql`(select ids from asked)::uuid[]`;
  const visited = ['requests', 'visits'].map(
    (table): SQL => sql`select id, unnest(equipment_ids) as target, ${PLANNED}::text as reason,
        site_id as "siteId"
      from ${sql.raw(table)} where workspace_id = ${workspaceId} and equipment_ids && ${asked}`,
  );
  const others = USES.map(
    ([table, column, reason, condition = 'true']): SQL =>
      sql`select id, ${sql.raw(column)}, ${reason}, null from ${sql.raw(table)}
        where workspace_id = ${workspaceId} and ${sql.raw(column)} = any(${asked})
          and ${sql.raw(condition)}`,
  );
  return queryRows(
    db,
    sql`with asked as (select ${sql.param(ids)}::uuid[] as ids)
      ${sql.join([...visited, ...others], sql` union all `)}`,
  );
}

const isListed = (type: string): type is ListedType =>
  ['customer', 'site', 'equipment'].includes(type);

/** Decides what becomes of each record of a step. Later steps must have been decided first. */
export async function planUndoing(
  rows: RowCache,
  changes: SavedChange[],
  { leaving, refused }: UndoState,
): Promise<StepUndoing> {
  await rows.loadWithParents(
    changes.map(({ type, id }) => ({ recordType: type, recordId: id })),
    1,
  );
  const owners = changes.filter(({ type }) => isListed(type)).map(({ id }) => id);
  const uses = groupBy(await loadUses(rows, owners), ({ target }) => target);
  const recordOf = ({ type, id }: SavedChange): RecordRow => rows.find(type, id) as RecordRow;
  const removed = { customer: 0, site: 0, equipment: 0 };
  const result: UndoResult = { removed, restored: 0, kept: [], keptCount: 0 };
  const undoing: StepUndoing = { saves: [], removedIds: [], result };
  const restoredIds = new Set<string>();
  for (const { id } of changes) leaving.delete(id);

  function listedAs(change: SavedChange): Pick<KeptRecord, 'type' | 'id'> {
    const { type, id } = change;
    return isListed(type)
      ? { type, id }
      : { type: 'equipment', id: String(recordOf(change).equipmentId) };
  }
  function keep(change: SavedChange, reason: string): void {
    const { type, id } = listedAs(change);
    const site = recordNameOf(rows.find, 'site', String(rows.find(type, id)?.siteId));
    result.kept.push({ type, id, name: joined([recordNameOf(rows.find, type, id), site]), reason });
    result.keptCount++;
  }
  function save(change: SavedChange, values: Values): void {
    const { type, id } = change;
    undoing.saves.push({ type, id, values, baseRevs: recordOf(change).revs });
    if (values.removed || values.siteId) leaving.add(id);
  }

  function whyStays(change: SavedChange): string | undefined {
    const { type, id, after } = change;
    const record = recordOf(change);
    const subject = isListed(type) ? 'It' : type === 'coverage' ? 'Its cover' : 'Its plan';
    if (record.requestId) return PLANNED;
    const use = uses[id]?.find((one) => !leaving.has(one.id));
    const isEdited = !holdsValues(record, { ...blankValuesOf(type), ...after });
    return use?.reason ?? (isEdited ? `${subject} has been changed since.` : refused.get(id));
  }

  function restore(change: SavedChange): void {
    const { type, id, before = {}, after } = change;
    const record = recordOf(change);
    const isWorkedThere = uses[id]?.some(({ siteId }) => siteId === after.siteId);
    if (refused.has(id)) return keep(change, refused.get(id) ?? '');
    const [untouched, touched] = partition(
      Object.keys(before).filter((field) => !holdsValues(record, pick(before, [field]))),
      (field) =>
        holdsValues(record, pick(after, [field])) && !(field === 'siteId' && isWorkedThere),
    );
    const labels = touched.map((field) => fieldLabelOf(type, field)).join(', ');
    if (touched.length > 0)
      keep(change, `Changed or worked on since, and not put back: ${labels}.`);
    if (untouched.length === 0) return;
    save(change, pick(before, untouched));
    restoredIds.add(listedAs(change).id);
  }

  const [made, changed] = partition(changes, ({ before }) => !before);
  changed.forEach(restore);
  const standing = made.filter((change) => !recordOf(change).removed);
  const madeIds = new Set(made.map(({ id }) => id));
  // A unit that stays keeps the cover and plans that it came with, and stays if any of them does.
  for (const type of ['equipment', 'site', 'customer'] as const) {
    const ofType = standing.filter((change) => listedAs(change).type === type);
    for (const [ownerId, group] of Object.entries(groupBy(ofType, (one) => listedAs(one).id))) {
      for (const together of madeIds.has(ownerId) ? [group] : group.map((one) => [one])) {
        for (const { id } of together) leaving.add(id);
        const reason = together.map(whyStays).find(Boolean);
        for (const { id } of together) leaving.delete(id);
        if (reason) {
          keep(together[0] as SavedChange, reason);
          continue;
        }
        for (const change of together) save(change, { removed: true });
        if (!madeIds.has(ownerId)) restoredIds.add(ownerId);
        else if (together.some(({ id }) => id === ownerId)) {
          undoing.removedIds.push(ownerId);
          removed[type]++;
        }
      }
    }
  }
  result.restored = restoredIds.size;
  return undoing;
}
