// What the office decides about a request, beside closing it.
import { isBegun } from '@emw/core/rules/closing';
import { isStillToDo } from '@emw/core/rules/visitNeeds';
import type { Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { saveRecords } from '../../base/write/saveRecords';
import { upsertRows } from '../../database/bulk';
import { ApiError, notFound } from '../../errors';
import { requests } from '../../models/work';
import { loadJobs } from './jobs';
import { refreshRequests } from './status';

async function loadRequest({ rows }: WriteContext, id: string): Promise<Row<'request'>> {
  const [request] = await rows.loadIds('request', [id]);
  if (!request) throw notFound('request');
  return request;
}

const alreadyClosed = (): ApiError =>
  new ApiError(409, 'request_closed', 'This request has been closed.');

/** `seenKeys` are the needs on the caller's screen. One that has come since is not waived unseen. */
export async function waiveVisit(
  context: WriteContext,
  id: string,
  seenKeys?: string[],
): Promise<void> {
  const request = await loadRequest(context, id);
  if (request.status === 'closed') throw alreadyClosed();
  const keys = request.visitNeeds?.map(({ key }) => key) ?? [];
  if (keys.length === 0) {
    if (request.waivedNeeds) return;
    throw new ApiError(409, 'request_changed', 'This request is no longer waiting for a visit.');
  }
  if (seenKeys && keys.some((key) => !seenKeys.includes(key))) {
    const message = 'There is a new reason for a visit. Check it, then decide again.';
    throw new ApiError(409, 'request_changed', message);
  }
  request.waivedNeeds = [...(request.waivedNeeds ?? []), ...keys];
  await refreshRequests(context, [id]);
}

/** Closes a request that was raised in error, and cancels its planned visits with it. */
export async function cancelRequest(
  context: WriteContext,
  id: string,
  cancelReason: string,
): Promise<void> {
  const request = await loadRequest(context, id);
  if (request.cancelReason !== null) return;
  if (request.status === 'closed') throw alreadyClosed();
  const { visits } = (await loadJobs(context.rows, [id]))(id);
  if (visits.some(isBegun)) {
    const message =
      'Work has been recorded on this request, so it can be closed but not cancelled.';
    throw new ApiError(409, 'request_worked', message);
  }
  await saveRecords(
    context,
    visits.filter(isStillToDo).map(({ id, revs }) => ({
      ...{ type: 'visit' as const, id },
      ...{ values: { cancelReason }, baseRevs: revs },
    })),
  );
  await upsertRows(context.tx, requests, [Object.assign(request, { cancelReason })]);
  await saveRecords(context, [
    { type: 'request', id, values: { status: 'closed' }, baseRevs: request.revs },
  ]);
}
