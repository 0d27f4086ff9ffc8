import { useState, type ReactElement } from 'react';
import { ROLE_NAMES, type Member } from '@emw/core/records/accounts';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { RecordSection, type Listing } from '@/components/kit/records/RemoteRecords';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PlusIcon, UserIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { OpenInvitations } from './OpenInvitations';

const memberListing: Listing<Member> = {
  icon: UserIcon,
  columns: [
    { title: 'Name', cell: ({ name }) => name, flex: 2 },
    { title: 'Email', cell: ({ email }) => email, flex: 3 },
    { title: 'Role', cell: ({ role }) => ROLE_NAMES[role] },
  ],
  card: ({ name, email, role }) => (
    <RecordSummary icon={UserIcon} title={name} lines={[ROLE_NAMES[role], email]} />
  ),
};

export function TeamList(): ReactElement {
  const [inviting, setInviting] = useState(false);
  const [opened, setOpened] = useState<Member>();
  const members = useRemoteList<Member>('/members');
  const current = { ...members, data: members.data?.filter(({ removed }) => !removed) };
  return (
    <Screen
      eyebrow="Workspace"
      title="Team"
      onRefresh={members.retry}
      actions={
        <WriteButton
          label="Invite"
          icon={PlusIcon}
          variant="onDark"
          onPress={() => setInviting(true)}
        />
      }
    >
      <RecordSection
        title="Members"
        list={current}
        listing={{ ...memberListing, onPress: setOpened }}
        empty={{ title: 'No members' }}
      />
      <Text variant="small" color="muted">
        Choose a member to change their role, end their sessions or remove them.
      </Text>
      <OpenInvitations />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {opened && <MemberSheet member={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
