import { proposalReferenceOf } from '@emw/core/records/proposals';
import {
  isBlockingPart,
  isUnanswered,
  requestStatusOf,
  whyIncomplete,
  type Blocker,
} from '@emw/core/rules/closing';
import { DateTime } from 'luxon';
import { upsertRows } from '../../database/bulk';
import { requests } from '../../models/work';
import { loadChildren } from '../../base/records/children';
import type { RowCache } from '../../base/records/rowCache';
import type { WriteContext } from '../../base/write/context';

const visitsAndPartsOf = ({ db, workspaceId }: RowCache, requestIds: string[]) =>
  Promise.all([
    loadChildren(db, workspaceId, 'visit', 'requestId', requestIds),
    loadChildren(db, workspaceId, 'part', 'requestId', requestIds),
  ]);

/** For the office's eyes: it names proposals. */
export async function blockersOf(rows: RowCache, requestId: string): Promise<Blocker[]> {
  const [visitsOf, partsOf] = await visitsAndPartsOf(rows, [requestId]);
  const proposalsOf = await loadChildren(rows.db, rows.workspaceId, 'proposal', 'requestId', [
    requestId,
  ]);
  const [workspace] = await rows.loadIds('workspace', [rows.workspaceId]);
  const dayOf = (instant: string): string =>
    DateTime.fromISO(instant, { zone: workspace?.timeZone, locale: 'en' }).toFormat('d LLL yyyy');
  return [
    ...visitsOf(requestId).flatMap((visit): Blocker[] => {
      const reason = whyIncomplete(visit);
      const label = `The visit on ${dayOf(visit.startAt)} ${reason}`;
      return reason ? [{ type: 'visit', id: visit.id, label }] : [];
    }),
    ...partsOf(requestId)
      .filter(isBlockingPart)
      .map(({ id, name }): Blocker => ({
        type: 'part',
        id,
        label: `${name} has not been received`,
      })),
    ...proposalsOf(requestId)
      .filter(isUnanswered)
      .map(({ id, number }): Blocker => ({
        type: 'proposal',
        id,
        label: `Proposal ${proposalReferenceOf(number)} has not been answered`,
      })),
  ];
}

/** A derived status takes no rev: nobody typed it, so it can conflict with nobody. */
export async function refreshRequests(context: WriteContext, requestIds: string[]): Promise<void> {
  const { tx, rows } = context;
  const open = (await rows.loadIds('request', requestIds)).filter((row) => row.status !== 'closed');
  if (open.length === 0) return;
  const [visitsOf, partsOf] = await visitsAndPartsOf(
    rows,
    open.map(({ id }) => id),
  );
  const changed = open.flatMap((request) => {
    const status = requestStatusOf(visitsOf(request.id), partsOf(request.id));
    return status === request.status ? [] : [Object.assign(request, { status })];
  });
  await upsertRows(tx, requests, changed);
}
