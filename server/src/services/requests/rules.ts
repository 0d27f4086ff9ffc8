import { requests } from '../../models/work';
import { unitsElsewhere } from '../register/rules';
import type { RecordRule, WriteContext } from '../../base/write/context';
import { numberNewRecords } from '../../base/write/numbering';
import type { RecordWrite } from '../../base/write/recordWrite';
import { blockersOf } from './status';

async function followClosing(context: WriteContext, write: RecordWrite<'request'>): Promise<void> {
  const { before, after } = write;
  if (after.status !== 'closed') {
    Object.assign(after, { closedAt: null, cancelReason: null });
    return;
  }
  if (before?.status === 'closed') return;
  const blockers = write.isNew ? [] : await blockersOf(context.rows, write.id);
  if (blockers.length > 0) {
    const step = after.cancelReason ? 'be cancelled' : 'close';
    const message = `This request cannot ${step} yet. ${blockers.map(({ label }) => `${label}.`).join(' ')}`;
    write.refusal = { code: 'request_blocked', message, extra: { blockers } };
  }
  after.closedAt = context.now;
}

export const requestRule: RecordRule<'request'> = async (context, writes) => {
  for (const write of writes) {
    const { before, after } = write;
    if (unitsElsewhere(context, after.siteId, after.equipmentIds, before?.equipmentIds)) {
      write.refuse('invalid', 'Choose units that are at this site.', 'equipmentIds');
    }
    await followClosing(context, write);
  }

  await numberNewRecords(context, requests, writes);
};
