import { omit, pick, pickBy } from 'es-toolkit/object';
import { versionIdsOn, type ChecklistPlan, type VersionsByUnit } from '../records/checklists';

/** Among `unitIds`, exactly the `chosen` get this version. A unit's first own one replaces the visit's, unless it `keepsTemplate`. */
export function withChecklistOn(
  plan: ChecklistPlan,
  versionId: string,
  unitIds: string[],
  chosen: string[],
  keepsTemplate: boolean,
): VersionsByUnit {
  const lists = { ...plan.unitTemplates };
  for (const unitId of unitIds) {
    const isChosen = chosen.includes(unitId);
    if (isChosen === versionIdsOn(plan, unitId).includes(versionId)) continue;
    const had = keepsTemplate ? versionIdsOn(plan, unitId) : (lists[unitId] ?? []);
    const others = had.filter((id) => id !== versionId);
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
