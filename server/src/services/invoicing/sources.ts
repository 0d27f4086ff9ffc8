// Each kind of work as a line, before it is told its request, its units' names and their cover.
import { hoursBetween, LONGEST_USUAL_HOURS, type WorkLine } from '@emw/core/business/invoicing';
import { proposalReferenceOf } from '@emw/core/records/proposals';
import { workerIdsOf } from '@emw/core/rules/crew';
import { carriedOutAt, partFittedAt, performedAtOf } from '@emw/core/rules/invoiceable';
import { visitThatFollowed, wasInVain } from '@emw/core/rules/visitNeeds';
import { sql, type SQL } from 'drizzle-orm';
import { compact, difference, sortBy } from 'es-toolkit';
import { loadChildren } from '../../base/records/children';
import type { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import { loadMissedUnits } from '../../base/records/visitWork';
import { selectJson } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import { loadJobs } from '../requests/jobs';

export type WorkIds = Record<WorkLine['type'], string[]>;

export interface Work {
  line: Omit<WorkLine, 'request' | 'day'>;
  requestId: string;
  unitIds: string[];
  /** Null while it is still to be carried out. */
  doneAt: string | null;
  /** Why it may not be ready to invoice. */
  cautions: string[];
}

const doubtsAbout = ({ status, needsCorrection }: Row<'visit'>): string[] =>
  compact([
    status === 'cancelled' && 'The visit was cancelled, but its work was done.',
    status === 'completed' && 'The visit has an open conflict or a missing file.',
    needsCorrection && 'The work differs from its latest report.',
  ]);

async function visitWork(rows: RowCache, ids: string[]): Promise<Work[]> {
  const { db, workspaceId } = rows;
  const visits = sortBy(await rows.loadIds('visit', ids), [performedAtOf, 'id']);
  const [versions, workItemsOf, missedOn] = await Promise.all([
    selectJson<{ id: string; version: number }>(
      db,
      sql`select visit_id as id, max(version) as version from reports
        where workspace_id = ${workspaceId} and ${isAnyOf(sql`visit_id`, ids)} group by visit_id`,
    ),
    loadChildren(db, workspaceId, 'workItem', 'visitId', ids),
    loadMissedUnits(db, workspaceId, isAnyOf(sql`id`, ids)),
    rows.loadIds('member', visits.flatMap(workerIdsOf)),
  ]);
  const versionOf = new Map(versions.map(({ id, version }) => [id, version]));
  return visits.map((visit) => {
    const { id, requestId, equipmentIds, startedAt, endedAt } = visit;
    const [name = '', ...helpers] = workerIdsOf(visit).flatMap(
      (memberId) => rows.get('member', memberId)?.name ?? [],
    );
    const hours = startedAt && endedAt ? hoursBetween(startedAt, endedAt) : undefined;
    const missedIds = missedOn(id);
    const workDone = workItemsOf(id).flatMap(({ text }) => text?.trim() || []);
    return {
      line: { type: 'visit', id, name, helpers, version: versionOf.get(id), hours, workDone },
      ...{ requestId, unitIds: difference(equipmentIds, missedIds), doneAt: performedAtOf(visit) },
      cautions: compact([
        ...doubtsAbout(visit),
        wasInVain({ equipmentIds, missedIds }) && 'No unit was serviced.',
        !hours && 'The start or end of work was not recorded.',
        Number(hours) > LONGEST_USUAL_HOURS &&
          `The work took more than ${LONGEST_USUAL_HOURS} hours. Check its start and end.`,
      ]),
    };
  });
}

/** The used parts that stand for these ordered ones. They are invoiced in their place. */
const usesOf = (workspaceId: string, partIds: string[]): SQL =>
  sql`used_parts as used
    where workspace_id = ${workspaceId} and ${isAnyOf(sql`part_id`, partIds)} and name is not null
      and exists (select from visits where workspace_id = ${workspaceId} and id = used.visit_id
        and (performed_by is not null or cancel_reason is null) offset 0)`;

/** Those recorded once their whole order had been, as when two people each note the same part. */
async function beyondOrder({ db, workspaceId }: RowCache, partIds: string[]): Promise<Set<string>> {
  const surplus = await selectJson<{ id: string }>(
    db,
    sql`select id from (
        select id, part_id,
          sum(qty::numeric) over (partition by part_id order by ordinal) - qty::numeric as earlier
        from ${usesOf(workspaceId, partIds)}) as counted
      where earlier >= (select qty from parts
        where workspace_id = ${workspaceId} and id = counted.part_id)`,
  );
  return new Set(surplus.map(({ id }) => id));
}

async function usedPartWork(rows: RowCache, ids: string[]): Promise<Work[]> {
  const used = sortBy(await rows.loadIds('usedPart', ids), ['ordinal']);
  const visitIds = used.map(({ visitId }) => visitId);
  const partIds = used.flatMap(({ partId }) => partId ?? []);
  const [missedOn, surplus] = await Promise.all([
    loadMissedUnits(rows.db, rows.workspaceId, isAnyOf(sql`id`, visitIds)),
    beyondOrder(rows, partIds),
    rows.loadIds('visit', visitIds),
  ]);
  return used.flatMap(({ id, visitId, equipmentId, name, qty, partId }) => {
    const visit = rows.get('visit', visitId);
    if (!visit || name === null) return [];
    return {
      line: { type: 'usedPart', id, name, qty, partId: partId ?? undefined },
      ...{ requestId: visit.requestId, doneAt: performedAtOf(visit) },
      unitIds: equipmentId ? [equipmentId] : difference(visit.equipmentIds, missedOn(visitId)),
      cautions: compact([
        ...doubtsAbout(visit),
        surplus.has(id) && 'All that was ordered of this part had already been recorded as used.',
      ]),
    };
  });
}

async function usedAmong({ db, workspaceId }: RowCache, partIds: string[]): Promise<Set<string>> {
  const used = await selectJson<{ id: string }>(
    db,
    sql`select part_id as id from ${usesOf(workspaceId, partIds)}`,
  );
  return new Set(used.map(({ id }) => id));
}

async function requestWork(rows: RowCache, ids: WorkIds): Promise<Work[]> {
  const [parts, proposals, used] = await Promise.all([
    rows.loadIds('part', ids.part),
    rows.loadIds('proposal', ids.proposal),
    usedAmong(rows, ids.part),
  ]);
  const requestIds = [...parts, ...proposals].map(({ requestId }) => requestId);
  const [jobOf] = await Promise.all([
    loadJobs(rows, requestIds),
    rows.loadIds('request', requestIds),
  ]);
  function missedAmong(unitIds: string[], requestId: string, since: string | null): string[] {
    const visit = since === null ? undefined : visitThatFollowed(jobOf(requestId).visits, since);
    const isMissed = visit?.missedIds.some((id) => unitIds.includes(id));
    return isMissed ? ['A unit that it concerns was not serviced on that visit.'] : [];
  }

  const partWork = sortBy(parts, ['ordinal'])
    .filter(({ id, removed }) => !removed && !used.has(id))
    .map(({ id, requestId, equipmentId, name, qty, receivedAt }): Work => {
      const request = rows.get('request', requestId)!;
      const { at, isInDoubt } = partFittedAt(request, jobOf(requestId).visits, receivedAt);
      const caution = receivedAt
        ? isInDoubt && 'The part may not have been fitted yet.'
        : 'The part has not been received.';
      return {
        ...{ line: { type: 'part', id, name, qty }, requestId, doneAt: at },
        unitIds: equipmentId ? [equipmentId] : request.equipmentIds,
        cautions: compact([caution, ...missedAmong(compact([equipmentId]), requestId, receivedAt)]),
      };
    });
  const proposalWork = sortBy(proposals, ['number']).map((proposal): Work => {
    const { id, requestId, number, answeredAt, total: amount, currency, lines } = proposal;
    const request = rows.get('request', requestId)!;
    const doneAt = carriedOutAt(request, jobOf(requestId).visits, answeredAt);
    const price = { amount, currency, lines };
    return {
      line: { type: 'proposal', id, name: proposalReferenceOf(number), price },
      ...{ requestId, unitIds: request.equipmentIds, doneAt },
      cautions: doneAt
        ? missedAmong(request.equipmentIds, requestId, answeredAt)
        : ['Its work has not been done yet.'],
    };
  });
  return [...partWork, ...proposalWork];
}

/** Leaves out a part that was removed, and an ordered one that was used. */
export async function loadWork(rows: RowCache, ids: WorkIds): Promise<Work[]> {
  const kinds = [
    visitWork(rows, ids.visit),
    usedPartWork(rows, ids.usedPart),
    requestWork(rows, ids),
  ];
  return (await Promise.all(kinds)).flat();
}
