import type { ReactElement } from 'react';
import {
  ROLE_NAMES,
  type ReceivedInvitation,
  type ReceivedInvitations,
} from '@emw/core/records/accounts';
import { joined } from '@emw/core/utils/text';
import { RequestButton } from '@/components/kit/remote/RequestButton';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { postJson } from '@/lib/api/json';
import { useRemote, type Remote } from '@/lib/api/queries';
import { formatDate } from '@/lib/format';
import { refreshSession } from '@/stores/session';

export const useInvitations = (): Remote<ReceivedInvitations> => useRemote('/my-invitations');

async function answer({ id }: ReceivedInvitation, how: 'accept' | 'decline'): Promise<void> {
  await postJson(`/my-invitations/${id}/${how}`);
  await refreshSession();
}

async function decline(invitation: ReceivedInvitation): Promise<void> {
  const sure = await confirm({
    title: `Decline to join ${invitation.workspaceName}?`,
    message: 'Its owners see that you declined, and can invite you again.',
    confirmLabel: 'Decline invitation',
  });
  if (sure) await answer(invitation, 'decline');
}

interface InvitationCardProps {
  invitation: ReceivedInvitation;
  /** For someone who has a workspace to leave first. */
  onAccept?: () => void;
}

export function InvitationCard({ invitation, onAccept }: InvitationCardProps): ReactElement {
  const { workspaceName, role, createdAt } = invitation;
  return (
    <Card>
      <Stack role="group" aria-label={workspaceName}>
        <Stack gap="xs">
          <Text variant="label">{workspaceName}</Text>
          <Text variant="small" color="muted">
            {joined([`Role: ${ROLE_NAMES[role]}`, `Invited ${formatDate(createdAt)}`])}
          </Text>
        </Stack>
        <Row wrap align="flex-start">
          <RequestButton
            label="Accept"
            failure="You have not joined"
            run={async () => (onAccept ? onAccept() : answer(invitation, 'accept'))}
          />
          <RequestButton
            label="Decline"
            variant="secondary"
            failure="Not declined"
            run={() => decline(invitation)}
          />
        </Row>
      </Stack>
    </Card>
  );
}
