import type { ReactElement } from 'react';
import { ROLE_NAMES, type Invitation } from '@emw/core/records/accounts';
import { joined } from '@emw/core/utils/text';
import { DeliveryNotice } from '@/components/kit/email/DeliveryNotice';
import { IconButton } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { MailIcon, XIcon } from '@/constants/icons';
import { deleteJson } from '@/lib/api/json';
import { problemOf } from '@/lib/api/problem';
import { useRemoteList } from '@/lib/api/queries';
import { formatDate } from '@/lib/format';

async function withdraw({ id, email }: Invitation): Promise<void> {
  const sure = await confirm({
    title: 'Withdraw this invitation?',
    message: `${email} will no longer be able to join.`,
    confirmLabel: 'Withdraw',
    destructive: true,
  });
  if (!sure) return;
  await deleteJson(`/invitations/${id}`).catch((error: unknown) =>
    toast.error('The invitation was not withdrawn', problemOf(error).message),
  );
}

export function OpenInvitations(): ReactElement | null {
  const { data: invitations, retry } = useRemoteList<Invitation>('/invitations');
  if (!invitations?.length) return null;
  return (
    <Section title="Invited" count={invitations.length} tone="info">
      {invitations.map(({ id, delivery }) => (
        <DeliveryNotice
          key={id}
          delivery={delivery}
          refresh={retry}
          advice="Check the address, and invite them again."
        />
      ))}
      <ListGroup>
        {invitations.map((invitation) => (
          <ListRow
            key={invitation.id}
            icon={MailIcon}
            tone={invitation.declinedAt ? 'neutral' : 'info'}
            title={invitation.email}
            subtitle={joined([
              ROLE_NAMES[invitation.role],
              invitation.declinedAt
                ? `Declined ${formatDate(invitation.declinedAt)}`
                : `Sent ${formatDate(invitation.createdAt)}`,
            ])}
            trailing={
              <IconButton
                icon={XIcon}
                label={`Withdraw the invitation to ${invitation.email}`}
                variant="ghost"
                onPress={() => void withdraw(invitation)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
