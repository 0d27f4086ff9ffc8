// A checklist is a template version, as one unit has it on one visit.
import { uniqBy } from 'es-toolkit/array';
import type { EntryAddress } from './fieldWork';
import type { RecordLookup } from './registry';
import type { TemplateItem, TemplateVersion } from './templates';

export type VersionsByUnit = Record<string, string[]>;

/** The fields of a visit that settle its units' checklists. */
export interface ChecklistPlan {
  templateVersionId: string;
  unitTemplates: VersionsByUnit;
  formerTemplates?: VersionsByUnit | null;
}

export interface Checklist extends Omit<TemplateVersion, 'published'> {
  /** Its template version's. */
  id: string;
  /** No longer the unit's. It then holds only the items on which work was recorded. */
  takenOff: boolean;
}

/** Every unit has this item beside its checklists. Its answer is the reason. */
export const NOT_SERVICED: TemplateItem = {
  id: '00000000-0000-0000-0000-000000000000',
  label: 'Not serviced',
  kind: 'text',
};

/** A unit's own versions, or else the visit's. */
export const versionIdsOn = (visit: ChecklistPlan, unitId: string): string[] =>
  visit.unitTemplates[unitId] ?? [visit.templateVersionId];

/** Those that it lost come first. Somebody may have filled them in without knowing. */
export const versionIdsEverOn = (visit: ChecklistPlan, unitId: string): string[] => [
  ...(visit.formerTemplates?.[unitId] ?? []),
  ...versionIdsOn(visit, unitId),
];

/** Every version that a visit's form or report may need. */
export const versionIdsOfVisit = (visit: ChecklistPlan): string[] => [
  ...new Set([
    visit.templateVersionId,
    ...Object.values(visit.unitTemplates).flat(),
    ...Object.values(visit.formerTemplates ?? {}).flat(),
  ]),
];

export const versionOf = (find: RecordLookup, id: string): TemplateVersion | undefined =>
  find('templateVersion', id) as TemplateVersion | undefined;

export const itemsOfVersions = (find: RecordLookup, ids: string[]): TemplateItem[] =>
  ids.flatMap((id) => versionOf(find, id)?.items ?? []);

/**
 * A unit's checklists, and after them what `isRecorded` on those that it has lost. Versions of one
 * template share items: each is asked once, as the unit first had it, so no answer changes meaning.
 */
export function checklistsOf(
  find: RecordLookup,
  visit: ChecklistPlan,
  unitId: string,
  isRecorded: (itemId: string) => boolean = () => false,
): Checklist[] {
  const ever = versionIdsEverOn(visit, unitId);
  const firstLast = itemsOfVersions(find, ever).reverse();
  const unasked = new Map(firstLast.map((item) => [item.id, item]));
  const current = versionIdsOn(visit, unitId);

  return [...new Set([...current, ...ever])].flatMap((id) => {
    const found = versionOf(find, id);
    const takenOff = !current.includes(id);
    const items = (found?.items ?? []).flatMap(({ id: itemId }) => {
      const item = unasked.get(itemId);
      unasked.delete(itemId);
      return item && (!takenOff || isRecorded(itemId)) ? item : [];
    });
    if (!found || items.length === 0) return [];
    const { templateId, name, version } = found;
    return { id, templateId, name, version, items, takenOff };
  });
}

export const checklistPlanOf = (find: RecordLookup, visitId: string): ChecklistPlan | undefined =>
  find('visit', visitId) as ChecklistPlan | undefined;

/** The item that an entry answers, if its unit has ever had it. */
export function itemOfEntry(
  find: RecordLookup,
  { visitId, unitId, itemId }: EntryAddress,
): TemplateItem | undefined {
  if (itemId === NOT_SERVICED.id) return NOT_SERVICED;
  const visit = checklistPlanOf(find, visitId);
  // A sync asks this twice for each entry, so it copies no list of items.
  for (const versionId of visit ? versionIdsEverOn(visit, unitId) : []) {
    const item = versionOf(find, versionId)?.items.find(({ id }) => id === itemId);
    if (item) return item;
  }
  return undefined;
}

type Named = { id: string; templateId: string };

/** What can be chosen: `had`, and each other template's current version. A visit keeps its versions. */
export const versionChoicesOf = <Version extends Named>(
  had: Version[],
  current: readonly Version[],
): Version[] =>
  uniqBy(
    [
      ...current.map(
        (version) => had.find((own) => own.templateId === version.templateId) ?? version,
      ),
      ...had,
    ],
    ({ id }) => id,
  );
