import { proposalReferenceOf } from '@emw/core/records/proposals';
import { isBlockingPart, isUnanswered, whyIncomplete, type Blocker } from '@emw/core/rules/closing';
import { requestStateOf } from '@emw/core/rules/requestState';
import { sameValue } from '@emw/core/utils/sameValue';
import { DateTime } from 'luxon';
import { upsertRows } from '../../database/bulk';
import { requests } from '../../models/work';
import type { RowCache } from '../../base/records/rowCache';
import type { WriteContext } from '../../base/write/context';
import { followRepairs, loadBeingRepaired } from '../followUps/progress';
import { loadJobs } from './jobs';

/** For the office's eyes: it names proposals. */
export async function blockersOf(rows: RowCache, requestId: string): Promise<Blocker[]> {
  const { visits, parts, proposals } = (await loadJobs(rows, [requestId]))(requestId);
  const [workspace] = await rows.loadIds('workspace', [rows.workspaceId]);
  const dayOf = (instant: string): string =>
    DateTime.fromISO(instant, { zone: workspace?.timeZone, locale: 'en' }).toFormat('d LLL yyyy');
  return [
    ...visits.flatMap((visit): Blocker[] => {
      const reason = whyIncomplete(visit);
      const label = `The visit on ${dayOf(visit.startAt)} ${reason}`;
      return reason ? [{ type: 'visit', id: visit.id, label }] : [];
    }),
    ...parts.filter(isBlockingPart).map(({ id, name }): Blocker => ({
      type: 'part',
      id,
      label: `${name} has not been received`,
    })),
    ...proposals.filter(isUnanswered).map(({ id, number }): Blocker => ({
      type: 'proposal',
      id,
      label: `Proposal ${proposalReferenceOf(number)} has not been answered`,
    })),
  ];
}

const WHEN_CLOSED = { visitNeeds: null };

/**
 * Brings requests, and the follow-ups that they repair, up to date. A derived field takes no rev:
 * nobody typed it, so it can conflict with nobody.
 */
export async function refreshRequests(context: WriteContext, requestIds: string[]): Promise<void> {
  const { tx, rows } = context;
  if (requestIds.length === 0) return;
  const [found, jobOf, beingRepaired] = await Promise.all([
    rows.loadIds('request', requestIds),
    loadJobs(rows, requestIds),
    loadBeingRepaired(context, requestIds),
  ]);
  const changed = found.flatMap((request) => {
    const { id, status, waivedNeeds } = request;
    const state = status === 'closed' ? WHEN_CLOSED : requestStateOf(jobOf(id), waivedNeeds);
    const isSame = Object.entries(state).every(([field, value]) =>
      sameValue(value, request[field as keyof typeof state]),
    );
    return isSame ? [] : [Object.assign(request, state)];
  });
  await upsertRows(tx, requests, changed);
  await followRepairs(context, beingRepaired, jobOf);
}
