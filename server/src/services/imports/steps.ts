import { blankValuesOf, type Values } from '@emw/core/records/registry';
import { sameValue } from '@emw/core/utils/sameValue';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { omit, pick, pickBy } from 'es-toolkit';
import type { RecordRow } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { RecordRefused, saveRecords } from '../../base/write/saveRecords';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { importSteps } from '../../models/imports';
import { history } from '../../models/sync';
import type { Edit } from './plan/edits';
import { groupedBy, type Group } from './plan/keys';
import type { ImportedType } from './register';
import type { Run } from './runs';

/** A record as a step left it. Of one that it made, `after` has the fields that are not blank. */
export interface SavedChange {
  type: ImportedType;
  id: string;
  before?: Values;
  after: Values;
}

/** A row that cannot be saved, though the check of the file found nothing. */
export class RowRefused extends Error {
  constructor(
    readonly row: number,
    message: string,
  ) {
    super(message);
  }
}

export const holdsValues = (record: Values, values: Values): boolean =>
  Object.keys(values).every((field) => sameValue(record[field] ?? null, values[field]));

/** By record, the fields that a device has written. On one that an undo removed, that is late work. */
async function fieldsFromDevices(
  { tx, workspaceId }: WriteContext,
  ids: string[],
): Promise<Map<string, Group<{ field: string }>>> {
  if (ids.length === 0) return new Map();
  const { subjectId, field, deviceId, outcome } = history;
  const lines = await tx
    .select({ subjectId, field })
    .from(history)
    .where(
      and(
        eq(history.workspaceId, workspaceId),
        isAnyOf(subjectId, ids),
        isNotNull(deviceId),
        eq(outcome, 'applied'),
      ),
    );
  return groupedBy(lines, (line) => line.subjectId);
}

export async function saveStep(
  context: WriteContext,
  run: Run,
  number: number,
  edits: Edit[],
): Promise<void> {
  const { tx, rows, workspaceId } = context;
  await rows.load(edits.map(({ type, id }) => ({ recordType: type, recordId: id })));
  // One that is to be made is there already only if an undo has removed it.
  const returning = edits.filter(({ type, id, before }) => !before && rows.find(type, id));
  const lateWork = await fieldsFromDevices(
    context,
    returning.map(({ id }) => id),
  );
  const saves = edits.map(({ row, type, id, values, before }) => {
    const current = rows.find(type, id) as RecordRow | undefined;
    if (current && !holdsValues(current, before ?? { removed: true })) {
      throw new RowRefused(row, 'Someone changed this record during the import. Import again.');
    }
    const late = lateWork.get(id)?.map(({ field }) => field);
    return { type, id, values: late ? omit(values, late) : values, baseRevs: current?.revs };
  });
  await saveRecords(context, saves).catch((error: unknown) => {
    if (!(error instanceof RecordRefused)) throw error;
    throw new RowRefused(edits[error.position]?.row ?? 0, error.message);
  });

  const changes = edits.map(({ type, id, before }): SavedChange => {
    const [saved, blank] = [rows.find(type, id) ?? {}, blankValuesOf(type)];
    const after = before
      ? pick(saved, Object.keys(before))
      : pickBy(saved, (value, field) => field in blank && value !== blank[field]);
    return { type, id, before, after };
  });
  await tx.insert(importSteps).values({ workspaceId, importId: run.id, number, changes });
}

export const isStepOf = ({ workspaceId, id }: Run, number?: number): SQL | undefined =>
  and(
    eq(importSteps.workspaceId, workspaceId),
    eq(importSteps.importId, id),
    number === undefined ? undefined : eq(importSteps.number, number),
  );

export const countSteps = (db: Db, run: Run): Promise<number> =>
  db.$count(importSteps, isStepOf(run));

export async function readStep(
  db: Db,
  run: Run,
  number: number,
): Promise<Pick<typeof importSteps.$inferSelect, 'undone'> & { changes: SavedChange[] }> {
  const { changes, undone } = importSteps;
  const [step] = await db
    .select({ changes, undone })
    .from(importSteps)
    .where(isStepOf(run, number));
  return { changes: (step?.changes ?? []) as SavedChange[], undone: step?.undone ?? null };
}

export async function unitIdsMadeBy(db: Db, run: Run): Promise<string[]> {
  const ids: string[] = [];
  const count = await countSteps(db, run);
  for (let number = 0; number < count; number++) {
    for (const { type, id, before } of (await readStep(db, run, number)).changes) {
      if (type === 'equipment' && !before) ids.push(id);
    }
  }
  return ids;
}
