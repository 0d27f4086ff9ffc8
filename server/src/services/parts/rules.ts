import { PART_NEEDS_NAME } from '@emw/core/records/usedParts';
import { isBlockingPart } from '@emw/core/rules/closing';
import type { RecordRule, WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';

/** It would make a request wait that is no longer open. */
export const blocksClosedRequest = (
  { rows }: WriteContext,
  { before, after }: RecordWrite<'part'>,
): boolean =>
  isBlockingPart(after) &&
  !(before && isBlockingPart(before)) &&
  rows.get('request', after.requestId)?.status === 'closed';

export const partRule: RecordRule<'part'> = (context, writes) => {
  for (const write of writes) {
    const { before, after } = write;
    after.receivedAt = after.status === 'received' ? (before?.receivedAt ?? context.now) : null;
    // A device could not know, so its part is kept and the office is told.
    if (!context.deviceId && blocksClosedRequest(context, write)) {
      write.refuse('request_closed', 'This request is closed. Reopen it to wait for a part.');
    }
  }
};

/** A device may have added one and removed it again between two syncs. */
export const usedPartRule: RecordRule<'usedPart'> = ({ deviceId }, writes) => {
  if (deviceId) return;
  for (const write of writes) {
    if (write.isNew && write.after.name === null) write.refuse('invalid', PART_NEEDS_NAME, 'name');
  }
};
