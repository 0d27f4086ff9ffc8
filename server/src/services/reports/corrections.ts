import { correctionCauseOf, ownWorkOf } from '@emw/core/report/work';
import { loadVisitWork } from '../../base/records/visitWork';
import type { WriteContext } from '../../base/write/context';

/** Of these visits, which all have a report, those whose latest version no longer stands. */
export async function visitsNeedingCorrection(
  { tx, workspaceId, rows }: WriteContext,
  visitIds: string[],
): Promise<Set<string>> {
  const workOf = await loadVisitWork(tx, workspaceId, visitIds);
  const visits = await rows.loadIds('visit', visitIds);
  const outdated = visits.filter((visit) => {
    const work = workOf(visit.id);
    return correctionCauseOf(work.report, ownWorkOf({ ...work, visit })) !== null;
  });
  return new Set(outdated.map(({ id }) => id));
}
