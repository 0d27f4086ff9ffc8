import { isBlockingPart } from '@emw/core/rules/closing';
import { peopleOf } from '@emw/core/rules/crew';
import { loadChildren } from '../../base/records/children';
import type { WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { blocksClosedRequest } from '../parts/rules';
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
    received.map(({ id: subjectId, requestId, name, createdBy }) => {
      const technicians = visitsOf(requestId)
        .filter(({ cancelReason }) => cancelReason === null)
        .flatMap(peopleOf);
      return {
        to: [...office, ...technicians, ...(createdBy ? [createdBy] : [])].filter(
          (id) => id !== memberId,
        ),
        kind: 'part_received',
        targetType: 'request',
        targetId: requestId,
        subjectId,
        message: `${name} for "${rows.get('request', requestId)?.title}" was received.`,
      };
    }),
  );
}

/** A device may ask for a blocking part without knowing that its request has been closed. */
export async function notifyOfLateParts(
  context: WriteContext,
  writes: RecordWrite<'part'>[],
): Promise<void> {
  const late = writes.filter((write) => blocksClosedRequest(context, write));
  if (late.length === 0) return;
  const to = (await officeMemberIds(context)).filter((id) => id !== context.memberId);
  await notify(
    context,
    late.map(({ id, after: { requestId, name } }) => ({
      ...{ to, kind: 'late_work', subjectId: id, targetType: 'request', targetId: requestId },
      message: `${name} was asked for after "${context.rows.get('request', requestId)?.title}" was closed.`,
    })),
  );
}
