import {
  selectedUnits,
  UNIT_ACTIONS,
  type UnitAction,
  type UnitActionResult,
  type UnitActionValues,
} from '@emw/core/business/manyUnits';
import { formatLimit } from '@emw/core/limits';
import type { Values } from '@emw/core/records/registry';
import { randomUUID } from 'node:crypto';
import { filesLacking } from '../../base/files/lacking';
import { loadChildren } from '../../base/records/children';
import type { Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { saveRecords, type RecordSave } from '../../base/write/saveRecords';
import { ApiError, notFound } from '../../errors';
import { unitsMatching } from './selection';

type Unit = Row<'equipment'>;
type Saver<A extends UnitAction> = (
  context: WriteContext,
  units: Unit[],
  values: UnitActionValues<A>,
) => RecordSave[] | Promise<RecordSave[]>;

const holds = (record: Values, values: Values): boolean =>
  Object.entries(values).every(([field, value]) => record[field] === value);

const setOnEach = (units: Unit[], values: Values): RecordSave[] =>
  units
    .filter((unit) => !holds(unit, values))
    .map(({ id, revs }) => ({ type: 'equipment', id, values, baseRevs: revs }));

/** A unit with a record that holds `same` gets no second one, so sending twice changes nothing. */
async function addToEach(
  { tx, workspaceId }: WriteContext,
  units: Unit[],
  type: 'maintenancePlan' | 'coverage' | 'document',
  values: Values,
  same: Values,
): Promise<RecordSave[]> {
  const field = type === 'document' ? 'ownerId' : 'equipmentId';
  const ids = units.map(({ id }) => id);
  const recordsOf = await loadChildren(tx, workspaceId, type, field as never, ids);
  return ids
    .filter((id) => !recordsOf(id).some((record) => holds(record, same)))
    .map((id) => ({ type, id: randomUUID(), values: { ...values, [field]: id } }));
}

const SAVERS: { [A in UnitAction]: Saver<A> } = {
  plans(context, units, values) {
    // A plan's due date moves on, and it is still the same plan.
    const { nextDue: _, ...same } = { ...values, active: true, removed: false };
    return addToEach(context, units, 'maintenancePlan', values, same);
  },
  coverage: (context, units, values) =>
    addToEach(context, units, 'coverage', values, { ...values, removed: false }),
  async documents(context, units, values) {
    const { tx, workspaceId, now: takenAt } = context;
    const { fileKey } = values;
    if ((await filesLacking(tx, workspaceId, [fileKey])).length > 0) throw notFound('file');
    const document = { ...values, ownerType: 'equipment', takenAt };
    return addToEach(context, units, 'document', document, { fileKey });
  },
  move: (_context, units, values) => setOnEach(units, values),
  remove: (_context, units) => setOnEach(units, { removed: true }),
  'put-back': (_context, units) => setOnEach(units, { removed: false }),
};

/** Does one thing to all of the selected units, or to none. */
export async function actOnUnits(
  context: WriteContext,
  action: UnitAction,
  body: unknown,
): Promise<UnitActionResult> {
  const { units: query, count } = selectedUnits.parse(body);
  const values = UNIT_ACTIONS[action].parse(body);
  const selected = await unitsMatching(context.rows, query, new Date(context.now));
  if (count !== undefined && count !== selected.length) {
    const change = `The selection held ${formatLimit(count)}, and now holds ${formatLimit(selected.length)}.`;
    throw new ApiError(409, 'selection_changed', `${change} Check the list, then try again.`);
  }
  const units = selected.filter(({ retired }) => !retired || action !== 'plans');
  const saves = await (SAVERS[action] as Saver<UnitAction>)(context, units, values);
  await saveRecords(context, saves);
  return {
    changed: saves.length,
    unchanged: units.length - saves.length,
    retired: selected.length - units.length,
  };
}
