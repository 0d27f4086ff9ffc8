import { proposalReferenceOf, type TakenAnswerForm } from '@emw/core/records/proposals';
import type { Actor } from '../../base/actor';
import { readRecord } from '../../base/reads/read';
import type { RecordRow } from '../../base/records/tables';
import { withWriteLock } from '../../base/write/context';
import type { Dependencies } from '../../dependencies';
import { invalid } from '../../errors';
import { notify, officeMemberIds } from '../notifications/notify';
import { loadProposal, requireSent, stampProposal } from './sending';

/** Records an answer that the customer gave by phone or in person. As on their page, the first stands. */
export const takeAnswer = (
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  { answer, takenBy, note }: TakenAnswerForm,
): Promise<RecordRow> =>
  withWriteLock(dependencies, actor, async (context) => {
    const { rows, now } = context;
    const proposal = await loadProposal(rows, id);
    const [taker] = await rows.loadIds('member', [takenBy ?? actor.memberId]);
    if (!taker || taker.removedAt) throw invalid({ takenBy: 'Choose someone in the team.' });
    const isRepeat = proposal.status === answer && proposal.answerTakenBy === taker.id;
    if (isRepeat) return readRecord(rows, 'proposal', id);

    const taken = { answerTakenBy: taker.id, answerNote: note };
    await stampProposal(context, requireSent(proposal), {
      status: answer,
      answeredAt: now,
      ...taken,
    });
    await notify(context, [
      {
        to: (await officeMemberIds(context)).filter((memberId) => memberId !== actor.memberId),
        kind: 'proposal_answered',
        targetType: 'request',
        targetId: proposal.requestId,
        subjectId: proposal.id,
        message: `The customer ${answer} proposal ${proposalReferenceOf(proposal.number)} for "${proposal.title}", by phone to ${taker.name}.`,
      },
    ]);
    return readRecord(rows, 'proposal', id);
  });
