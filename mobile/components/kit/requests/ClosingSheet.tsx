import type { ReactElement } from 'react';
import {
  FOLLOW_UP_STATUS_NAMES,
  UNSETTLED_STATUSES,
  type FollowUp,
} from '@emw/core/records/followUps';
import type { Blocker } from '@emw/core/rules/closing';
import { visitNeedsTextOf } from '@emw/core/rules/visitNeeds';
import { faultLinesOf, followUpTitleOf } from '@/components/kit/followUps/followUpWords';
import { useChange } from '@/components/kit/records/useChange';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { CircleCheckIcon, CircleXIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { useRemote, useRemoteList } from '@/lib/api/queries';
import { pathOf, type Labelled } from '@/lib/api/records';

const CHECKS = [
  { type: 'visit', clear: 'No visit is incomplete', blocked: 'Incomplete visits' },
  { type: 'part', clear: 'No blocking part is awaited', blocked: 'Blocking parts' },
  { type: 'proposal', clear: 'No proposal is unanswered', blocked: 'Unanswered proposals' },
];

function Checklist({ blockers }: { blockers: Blocker[] }): ReactElement {
  return (
    <ListGroup>
      {CHECKS.map(({ type, clear, blocked }) => {
        const found = blockers.filter((blocker) => blocker.type === type);
        if (found.length === 0) {
          return <ListRow key={type} icon={CircleCheckIcon} tone="success" title={clear} />;
        }
        return (
          <ListRow key={type} icon={CircleXIcon} tone="danger" title={blocked}>
            {found.map(({ id, label }) => (
              <Text key={id} variant="small" tone="danger">
                {label}
              </Text>
            ))}
          </ListRow>
        );
      })}
    </ListGroup>
  );
}

/** Neither stops the request from closing. */
function ForReview({ request }: { request: Labelled<'request'> }): ReactElement {
  const unsettled = { requestId: request.id, status: UNSETTLED_STATUSES.join() };
  const followUps = useRemoteList<FollowUp>('/follow-ups', unsettled).data ?? [];
  return (
    <>
      {request.visitNeeds && (
        <Banner
          tone="warning"
          title="Closing it means that no visit follows"
          message={visitNeedsTextOf(request)}
        />
      )}
      {followUps.length > 0 && (
        <Banner tone="warning" title="These follow-ups stay in the queue">
          {followUps.map((followUp) => (
            <Text key={followUp.id} variant="small">
              {`${followUpTitleOf(followUp)} (${FOLLOW_UP_STATUS_NAMES[followUp.status]})\n${faultLinesOf(followUp.reasons).join('\n')}`}
            </Text>
          ))}
        </Banner>
      )}
    </>
  );
}

interface ClosingSheetProps {
  request: Labelled<'request'>;
  onClose: () => void;
}

export function ClosingSheet({ request, onClose }: ClosingSheetProps): ReactElement {
  const path = pathOf('request', request.id);
  const checked = useRemote<{ items: Blocker[] }>(`${path}/blockers`);
  const { busy, blockedReason, run } = useChange();
  const isBlocked = Boolean(checked.data?.items.length);

  async function close(): Promise<void> {
    await postJson(`${path}/close`);
    toast.success('Request closed');
    onClose();
  }

  return (
    <Sheet
      visible
      title="Close this request?"
      subtitle={request.title}
      onClose={onClose}
      footer={
        <Button
          label="Close request"
          size="large"
          busy={busy}
          disabled={!checked.data}
          disabledReason={isBlocked ? 'It cannot close until these are settled' : blockedReason}
          onPress={() => void run(close)}
        />
      }
    >
      <RemoteView remote={checked}>{({ items }) => <Checklist blockers={items} />}</RemoteView>
      <ForReview request={request} />
    </Sheet>
  );
}
