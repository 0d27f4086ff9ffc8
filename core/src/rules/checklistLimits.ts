import { formatLimit, LIMITS } from '../limits';
import {
  itemsOfVersions,
  versionIdsEverOn,
  versionIdsOn,
  versionOf,
  type ChecklistPlan,
} from '../records/checklists';
import { listEditBetween, partsOfPair } from '../records/lists';
import type { RecordLookup } from '../records/registry';
import type { TemplateItem } from '../records/templates';

export const TOO_MANY_ENTRIES = `A visit holds at most ${formatLimit(LIMITS.visitEntries)} entries (the items of every unit's checklists). Plan it as several visits.`;

export const entryCountOf = (find: RecordLookup, visit: ChecklistPlan, unitIds: string[]): number =>
  unitIds
    .flatMap((unitId) => versionIdsOn(visit, unitId))
    .reduce((sum, id) => sum + (versionOf(find, id)?.items.length ?? 0), 0);

const meaningOf = ({ kind, unit }: TemplateItem): string => `${kind} ${unit ?? ''}`;

/** The added pairs in which an item of the unit's would be of another kind or unit of measure. */
export function changesOfMeaning(
  find: RecordLookup,
  before: ChecklistPlan | undefined,
  after: ChecklistPlan,
): string[] {
  const { added } = listEditBetween(before?.unitTemplates ?? {}, after.unitTemplates);
  return added.filter((pair) => {
    const [unitId, id] = partsOfPair(pair);
    const own = versionIdsOn(after, unitId);
    const ever = [...(before ? versionIdsEverOn(before, unitId) : []), ...own];
    const earlier = itemsOfVersions(find, ever.slice(0, ever.indexOf(id)));
    const meanings = new Map(earlier.map((item) => [item.id, meaningOf(item)]));
    return itemsOfVersions(find, [id]).some(
      (item) => meanings.has(item.id) && meanings.get(item.id) !== meaningOf(item),
    );
  });
}
