import { totalOf } from '@emw/core/utils/money';
import { proposals } from '../../models/proposals';
import { numberNewRecords } from '../../base/write/numbering';
import type { RecordRule } from '../../base/write/context';

const UNSENT = {
  ...{ status: 'draft', sentAt: null, verifiedAt: null },
  ...{ answeredAt: null, answerTakenBy: null, answerNote: null },
};

export const proposalRule: RecordRule<'proposal'> = async (context, writes) => {
  for (const write of writes) {
    const { before, after } = write;
    if (before && before.status !== 'draft') {
      // A change that would be held in a conflict is refused too: nobody could ever choose it.
      if (write.decided.some(({ decision }) => decision !== 'unchanged')) {
        write.refuse('proposal_frozen', 'A proposal cannot be changed once it has been sent.');
      }
      continue;
    }
    Object.assign(after, UNSENT);
    after.title = context.rows.get('request', after.requestId)?.title ?? '';
    after.total = totalOf(after.lines, after.currency);
  }
  await numberNewRecords(context, proposals, writes);
};
