import { useState, type ReactElement } from 'react';
import { ROLE_NAMES, type ReceivedInvitation } from '@emw/core/records/accounts';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { BuildingIcon, LockIcon, LogOutIcon, MailIcon, UserIcon } from '@/constants/icons';
import { useSession } from '@/stores/session';
import { EmailSheet, NameSheet, PasswordSheet } from './AccountSheets';
import { InvitationCard, useInvitations } from './InvitationCard';
import { LeaveWorkspaceSheet } from './LeaveWorkspaceSheet';
import { SignedInDevices } from './SignedInDevices';

export function AccountScreen(): ReactElement | null {
  const me = useSession((session) => session.me);
  const invitations = useInvitations().data?.items ?? [];
  const [changing, setChanging] = useState<'name' | 'email' | 'password'>();
  const [leaving, setLeaving] = useState<{ joining?: ReceivedInvitation }>();
  if (!me) return null;
  const { member, workspace } = me;
  const close = (): void => setChanging(undefined);
  return (
    <Screen title="My account" back="/more" width="form">
      {invitations.length > 0 && (
        <Section title="Invitations" count={invitations.length} tone="info">
          {invitations.map((joining) => (
            <InvitationCard
              key={joining.id}
              invitation={joining}
              onAccept={() => setLeaving({ joining })}
            />
          ))}
        </Section>
      )}
      <Section title="Your details">
        <ListGroup>
          <ListRow
            icon={UserIcon}
            title="Name"
            subtitle={member.name}
            onPress={() => setChanging('name')}
          />
          <ListRow
            icon={MailIcon}
            title="Email"
            subtitle={member.email}
            onPress={() => setChanging('email')}
          />
          <ListRow
            icon={LockIcon}
            title="Password"
            subtitle="Choose a new one"
            onPress={() => setChanging('password')}
          />
        </ListGroup>
      </Section>
      <SignedInDevices />
      <Section title="Your workspace">
        <ListGroup>
          <ListRow icon={BuildingIcon} title={workspace.name} subtitle={ROLE_NAMES[member.role]} />
        </ListGroup>
        <Button
          label="Leave this workspace"
          icon={LogOutIcon}
          variant="dangerSoft"
          onPress={() => setLeaving({})}
        />
      </Section>
      {changing === 'name' && <NameSheet name={member.name} onClose={close} />}
      {changing === 'email' && <EmailSheet onClose={close} />}
      {changing === 'password' && <PasswordSheet onClose={close} />}
      {leaving && (
        <LeaveWorkspaceSheet
          {...leaving}
          workspace={workspace}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
