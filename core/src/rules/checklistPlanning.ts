import { omit, pick, pickBy } from 'es-toolkit/object';
import { versionIdsOn, type ChecklistPlan, type VersionsByUnit } from '../records/checklists';

/** Among `unitIds`, exactly the `chosen` get this version. A unit left with none has the visit's. */
export function withChecklistOn(
  plan: ChecklistPlan,
  versionId: string,
  unitIds: string[],
  chosen: string[],
): VersionsByUnit {
  const lists = { ...plan.unitTemplates };
  for (const unitId of unitIds) {
    const isChosen = chosen.includes(unitId);
    if (isChosen === versionIdsOn(plan, unitId).includes(versionId)) continue;
    const others = (lists[unitId] ?? []).filter((id) => id !== versionId);
    lists[unitId] = isChosen ? [...others, versionId] : others;
  }
  return pickBy(lists, (own) => own.length > 0) as VersionsByUnit;
}

/** A unit that a form has unticked again keeps what is stored, and none of that form's choices. */
export const choicesAmong = (
  unitIds: string[],
  chosen: VersionsByUnit,
  stored: VersionsByUnit,
): VersionsByUnit => ({ ...omit(stored, unitIds), ...pick(chosen, unitIds) });
