import type { PlansForUnitsForm } from '@emw/core/records/maintenance';
import { uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { loadChildren } from '../../base/records/children';
import { answersOf } from '../../base/reads/read';
import type { RecordRow } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { saveRecords } from '../../base/write/saveRecords';

/** A unit that already has this very plan keeps it, so a retry makes no second one. */
export async function planUnits(
  context: WriteContext,
  { equipmentIds, ...values }: PlansForUnitsForm,
): Promise<RecordRow[]> {
  const { tx, rows, workspaceId } = context;
  const plansOf = await loadChildren(
    tx,
    workspaceId,
    'maintenancePlan',
    'equipmentId',
    equipmentIds,
  );
  const isSame = (plan: RecordRow): boolean =>
    Object.entries(values).every(([field, value]) => plan[field] === value);
  const saves = uniq(equipmentIds).map((equipmentId) => ({
    type: 'maintenancePlan' as const,
    id: plansOf(equipmentId).find(isSame)?.id ?? randomUUID(),
    values: { ...values, equipmentId },
  }));
  await saveRecords(context, saves);
  const ids = saves.map(({ id }) => id);
  return answersOf(rows, 'maintenancePlan', await rows.loadIds('maintenancePlan', ids));
}
