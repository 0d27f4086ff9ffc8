import { LIMITS } from '@emw/core/limits';
import { FOLLOW_UP_STATUS_NAMES, isUnsettled } from '@emw/core/records/followUps';
import { requestReferenceOf } from '@emw/core/records/names';
import { recordNameOf } from '@emw/core/records/subjects';
import { clockOf } from '@emw/core/report/wording';
import { distinctFaults, faultTextOf, repairTitleOf } from '@emw/core/rules/faults';
import { isDone, isStillToDo } from '@emw/core/rules/visitNeeds';
import { uniq, uniqBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { loadChildren } from '../../base/records/children';
import type { Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { saveRecords, type RecordSave } from '../../base/write/saveRecords';
import { upsertRows } from '../../database/bulk';
import { ApiError } from '../../errors';
import { followUps, type FollowUpRow } from '../../models/followUps';
import { cancelRequest } from '../requests/decisions';
import { loadJobs } from '../requests/jobs';
import { loadFollowUp, siteIdOf } from './reading';

const alreadySettled = ({ status }: FollowUpRow): ApiError =>
  new ApiError(
    409,
    'follow_up_settled',
    `This follow-up has already been settled: ${FOLLOW_UP_STATUS_NAMES[status].toLowerCase()}.`,
  );

const shortened = (text: string): string =>
  text.length > LIMITS.fieldCharacters
    ? `${text.slice(0, LIMITS.fieldCharacters - 1).replace(/\p{Surrogate}$/u, '')}…`
    : text;

/** What the visits that found it wrote and photographed of the unit. */
async function evidenceOf(
  { tx, rows, workspaceId }: WriteContext,
  { equipmentId, reasons }: FollowUpRow,
): Promise<{ description: string; photos: Row<'photo'>[] }> {
  const faults = distinctFaults(reasons);
  const visits = await rows.loadIds('visit', uniq(faults.map(({ visitId }) => visitId)));
  const ids = visits.map(({ id }) => id);
  const [findingsOf, photosOf] = await Promise.all([
    loadChildren(tx, workspaceId, 'finding', 'visitId', ids),
    loadChildren(tx, workspaceId, 'photo', 'ownerId', ids),
    rows.loadIds(
      'request',
      visits.map(({ requestId }) => requestId),
    ),
  ]);
  const isOfUnit = (visit: Row<'visit'>) => (work: { equipmentId: string | null }) =>
    work.equipmentId === equipmentId ||
    (work.equipmentId === null && visit.equipmentIds.length < 2);
  const clock = clockOf(rows.get('workspace', workspaceId)?.timeZone ?? 'UTC');
  const paragraphs = visits.map((visit) => {
    const own = faults.filter(({ visitId }) => visitId === visit.id);
    const reference = requestReferenceOf(rows.get('request', visit.requestId)?.number ?? 0);
    return [
      ...own.map(faultTextOf),
      ...findingsOf(visit.id)
        .filter(isOfUnit(visit))
        .flatMap(({ text }) => text?.trim() || []),
      `Found on ${clock.day(own[0]?.foundAt ?? visit.startAt)}, during ${reference}.`,
    ].join('\n');
  });
  const photos = visits.flatMap((visit) => photosOf(visit.id).filter(isOfUnit(visit)));
  return {
    description: shortened(paragraphs.join('\n\n')),
    photos: uniqBy(photos, ({ fileKey }) => fileKey).filter(({ fileKey }) => fileKey),
  };
}

/** Gives the id of its repair request, and makes one unless it has one that is still open. */
export async function repairRequestOf(context: WriteContext, id: string): Promise<string> {
  const { tx, rows } = context;
  const followUp = await loadFollowUp(rows, id);
  const { equipmentId, ownerId, reasons, repairRequestId } = followUp;
  const [earlier] = await rows.loadIds('request', repairRequestId ? [repairRequestId] : []);
  if (earlier && followUp.status === 'fixed') return earlier.id;
  if (!isUnsettled(followUp)) throw alreadySettled(followUp);
  const owner = equipmentId ? 'equipment' : 'site';
  await rows.loadIds(owner, [ownerId]);
  const siteId = siteIdOf(rows, followUp);
  if (earlier && earlier.status !== 'closed' && earlier.siteId === siteId) return earlier.id;

  const requestId = randomUUID();
  const { description, photos } = await evidenceOf(context, followUp);
  const place = recordNameOf(rows.find, owner, ownerId) ?? '';
  const title = shortened(repairTitleOf(reasons, place, equipmentId !== null));
  const equipmentIds = equipmentId ? [equipmentId] : [];
  await saveRecords(context, [
    { type: 'request', id: requestId, values: { siteId, equipmentIds, title, description } },
    ...photos.map(({ fileKey, mime, caption, takenAt }): RecordSave => ({
      ...{ type: 'photo', id: randomUUID() },
      values: { ownerType: 'request', ownerId: requestId, fileKey, mime, caption, takenAt },
    })),
  ]);
  Object.assign(followUp, { repairRequestId: requestId, status: 'open', quoteDeclined: false });
  await upsertRows(tx, followUps, [followUp]);
  return requestId;
}

/** A repair request with nothing under way would otherwise wait for a visit that nobody wants. */
async function dropIdleRepair(context: WriteContext, id: string, reason: string): Promise<void> {
  const [request] = await context.rows.loadIds('request', [id]);
  const { visits, parts, proposals } = (await loadJobs(context.rows, [id]))(id);
  const isUnderWay =
    visits.some((visit) => isDone(visit) || isStillToDo(visit)) ||
    parts.some(({ removed }) => !removed) ||
    proposals.some(({ status }) => status === 'sent' || status === 'accepted');
  if (request?.status !== 'closed' && !isUnderWay) await cancelRequest(context, id, reason);
}

/** `reasonsSeen` counts those on the caller's screen. One that has come since is not dismissed unseen. */
export async function dismissFollowUp(
  context: WriteContext,
  id: string,
  { reason, reasonsSeen }: { reason: string; reasonsSeen?: number },
): Promise<void> {
  const { tx, rows, memberId, now } = context;
  const followUp = await loadFollowUp(rows, id);
  if (followUp.status === 'dismissed') return;
  if (!isUnsettled(followUp)) throw alreadySettled(followUp);
  if (reasonsSeen !== undefined && reasonsSeen < followUp.reasons.length) {
    const message = 'More has been found on this unit since. Check it, then decide again.';
    throw new ApiError(409, 'follow_up_changed', message);
  }
  const dismissal = { dismissReason: reason, dismissedBy: memberId, settledAt: now };
  await upsertRows(tx, followUps, [Object.assign(followUp, { status: 'dismissed', ...dismissal })]);
  if (followUp.repairRequestId) await dropIdleRepair(context, followUp.repairRequestId, reason);
}
