import { versionIdsOfVisit, type ChecklistPlan } from '@emw/core/records/checklists';
import type { RowCache } from './rowCache';

/** After this, `rows.find` knows every item of these visits. */
export async function loadChecklists(rows: RowCache, visits: ChecklistPlan[]): Promise<void> {
  await rows.loadIds('templateVersion', [...new Set(visits)].flatMap(versionIdsOfVisit));
}
