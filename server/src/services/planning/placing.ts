import type { HandoverForm, Placement, PlanVisit } from '@emw/core/business/planning';
import { crewOf } from '@emw/core/rules/crew';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { crewAfterHandover } from '@emw/core/rules/scheduling';
import { DateTime } from 'luxon';
import { randomUUID } from 'node:crypto';
import { answersOf, readRecord } from '../../base/reads/read';
import { loadChildren } from '../../base/records/children';
import type { RecordRow, Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { saveRecords } from '../../base/write/saveRecords';
import { ApiError, invalid, notFound } from '../../errors';

const isStillToDo = (visit: Row<'visit'>): boolean =>
  visit.cancelReason === null && !isFinished(visit);

export function plannedForText(
  { rows, workspaceId }: WriteContext,
  { technicianName, startAt }: Pick<PlanVisit, 'technicianName' | 'startAt'>,
): string {
  const zone = rows.get('workspace', workspaceId)?.timeZone;
  const start = DateTime.fromISO(startAt, { zone, locale: 'en' });
  return `for ${technicianName} on ${start.toFormat("ccc d LLL 'at' HH:mm")}`;
}

/** Plans a job's visit, unless it already has one that the sender has not seen. */
export async function placeJob(
  context: WriteContext,
  requestId: string,
  { id = randomUUID(), besides, ...values }: Placement,
): Promise<RecordRow> {
  const { tx, rows, workspaceId } = context;
  if ((await rows.loadIds('request', [requestId])).length === 0) throw notFound('request');
  const visits = (await loadChildren(tx, workspaceId, 'visit', 'requestId', [requestId]))(
    requestId,
  );
  if (visits.some((visit) => visit.id === id)) return readRecord(rows, 'visit', id);

  const planned = visits.filter(isStillToDo);
  const unseen = planned.find((visit) => !besides.includes(visit.id));
  if (unseen) {
    const [technician] = await rows.loadIds('member', [unseen.technicianId]);
    const place = plannedForText(context, { ...unseen, technicianName: technician!.name });
    throw new ApiError(409, 'already_planned', `This job is already planned ${place}.`, {
      visitIds: planned.map((visit) => visit.id),
    });
  }
  await saveRecords(context, [{ type: 'visit', id, values: { ...values, requestId } }]);
  return readRecord(rows, 'visit', id);
}

/** Gives one person's visits to another at the same times: all of them, or none. */
export async function handOver(
  context: WriteContext,
  { fromId, toId, visitIds }: HandoverForm,
): Promise<RecordRow[]> {
  const { rows } = context;
  const visits = await rows.loadIds('visit', visitIds);
  if (visits.length < visitIds.length) throw notFound('visit');
  const [successor] = await rows.loadIds('member', [toId]);
  if (!successor || successor.removedAt) throw invalid({ toId: 'Choose someone on the team.' });
  if (!visits.every((visit) => isStillToDo(visit) && crewOf(visit).includes(fromId))) {
    const message = 'One of these visits has been finished, cancelled or handed over. Look again.';
    throw new ApiError(409, 'day_changed', message);
  }
  await saveRecords(
    context,
    visits.map((visit) => ({
      type: 'visit',
      id: visit.id,
      values: { ...crewAfterHandover(visit, fromId, toId) },
      baseRevs: visit.revs,
    })),
  );
  return answersOf(rows, 'visit', await rows.loadIds('visit', visitIds));
}
