import { isBlockingPart } from '@emw/core/rules/closing';
import { placeInCalendarOf } from '@emw/core/rules/finishedVisits';
import { loadChildren } from '../../base/records/children';
import type { WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { notify, officeMemberIds } from './notify';

/** Tells the office, whoever asked for a blocking part, and the request's technicians that it came. */
export async function notifyOfReceivedParts(
  context: WriteContext,
  writes: RecordWrite<'part'>[],
): Promise<void> {
  const { tx, rows, workspaceId, memberId } = context;
  const received = writes
    .filter(({ before, after }) => before && isBlockingPart(before) && after.status === 'received')
    .map(({ after }) => after);
  if (received.length === 0) return;

  const requestIds = received.map(({ requestId }) => requestId);
  await rows.loadIds('request', requestIds);
  const visitsOf = await loadChildren(tx, workspaceId, 'visit', 'requestId', requestIds);
  const office = await officeMemberIds(context);
  await notify(
    context,
    received.map(({ requestId, name, createdBy }) => {
      const technicians = visitsOf(requestId)
        .filter(({ cancelReason }) => cancelReason === null)
        .map((visit) => placeInCalendarOf(visit).technicianId);
      return {
        to: [...office, ...technicians, ...(createdBy ? [createdBy] : [])].filter(
          (id) => id !== memberId,
        ),
        kind: 'part_received',
        targetType: 'request',
        targetId: requestId,
        message: `${name} for "${rows.get('request', requestId)?.title}" was received.`,
      };
    }),
  );
}
