import { crewOf, workerIdsOf } from '@emw/core/rules/crew';
import { completesOwnWork, isFinished } from '@emw/core/rules/finishedVisits';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { upsertRows } from '../../database/bulk';
import { visits } from '../../models/work';
import { members } from '../../models/workspaces';
import { notify } from '../notifications/notify';
import { loadFormerPlans } from './replanning';

/** Without `workedBy`, the office says in the report whose work it was. The assignment may have changed since. */
async function performerOf(
  context: WriteContext,
  visit: Row<'visit'>,
  namedInReport: unknown,
): Promise<string> {
  const { tx, workspaceId, memberId, role } = context;
  const issuerId = memberId ?? visit.technicianId;
  if (visit.workedBy.length > 0 || visit.helperIds.includes(issuerId))
    return workerIdsOf(visit)[0]!;
  if (completesOwnWork(role)) return issuerId;
  const team = await tx.select().from(members).where(eq(members.workspaceId, workspaceId));
  const named = team.filter(({ name }) => name.normalize() === namedInReport).map(({ id }) => id);
  const wasIssuers = (await loadFormerPlans(context, [visit])).wasWriters(visit.id);
  const likeliest = wasIssuers ? issuerId : visit.technicianId;
  return [likeliest, issuerId].find((id) => named.includes(id)) ?? named[0] ?? likeliest;
}

/** A visit's first report settles who did its work, and frees whoever else was to go. */
export async function creditFinishedVisits(
  context: WriteContext,
  writes: RecordWrite<'report'>[],
): Promise<void> {
  const { tx, rows } = context;
  const finished: Row<'visit'>[] = [];
  for (const { after: report } of writes.filter(({ after }) => after.version === 1)) {
    const visit = rows.get('visit', report.visitId);
    if (!visit || isFinished(visit)) continue;
    visit.performedBy = await performerOf(context, visit, report.content.technician);
    finished.push(visit);
  }
  await upsertRows(tx, visits, finished);

  for (const visit of finished.filter(({ cancelReason }) => cancelReason === null)) {
    const { id, requestId, performedBy } = visit;
    const to = difference(crewOf(visit), workerIdsOf(visit));
    if (to.length === 0) continue;
    const [request] = await rows.loadIds('request', [requestId]);
    const [performer] = await rows.loadIds('member', [performedBy ?? '']);
    const message = `${performer?.name} has done "${request?.title}", so it is off your schedule.`;
    await notify(context, [
      { to, kind: 'visit_reassigned', targetType: 'visit', targetId: id, message },
    ]);
  }
}
