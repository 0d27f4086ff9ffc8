import type { ReactElement } from 'react';
import { roleForm, type Member } from '@emw/core/records/accounts';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { RequestButton } from '@/components/kit/remote/RequestButton';
import { confirm } from '@/components/ui/confirm';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { LogOutIcon, TrashIcon } from '@/constants/icons';
import { deleteJson, patchJson } from '@/lib/api/json';
import { refreshQuietly, useSession } from '@/stores/session';
import { FormRole } from './FormRole';
import { removeMember } from './removeMember';

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const path = `/members/${member.id}`;
  const isMe = useSession(({ me }) => me?.member.id === member.id);

  function finish(outcome: string): void {
    toast.success(outcome);
    onClose();
    if (isMe) refreshQuietly();
  }

  const form = useSchemaForm({
    schema: roleForm,
    initial: { role: member.role },
    async submit(change) {
      const givesUpOwnership = isMe && change.role !== 'owner';
      const question = {
        title: 'Stop being an owner?',
        message: 'Only another owner can make you one again.',
        confirmLabel: 'Change my role',
      };
      if (givesUpOwnership && !(await confirm(question))) return;
      await patchJson(path, change);
      finish('Role saved');
    },
  });

  async function endSessions(): Promise<void> {
    const sure = await confirm({
      title: `End ${member.name}’s sessions?`,
      message:
        'Use this when a device is lost. They stay in the team, and sign in again on the devices that they still have, where their unsent work is kept.',
      confirmLabel: 'End sessions',
      destructive: true,
    });
    if (!sure) return;
    await deleteJson(`${path}/sessions`);
    finish('Sessions ended');
  }

  return (
    <FormSheet
      form={form}
      title={member.name}
      subtitle={member.email}
      submitLabel="Save role"
      onClose={onClose}
    >
      <FormRole form={form} />
      {isMe ? (
        <Text variant="small" color="muted">
          Your own devices, and leaving, are under My account.
        </Text>
      ) : (
        <>
          <RequestButton
            label="End their sessions"
            icon={LogOutIcon}
            variant="secondary"
            failure="The sessions were not ended"
            run={endSessions}
          />
          <RequestButton
            label="Remove from team"
            icon={TrashIcon}
            variant="dangerSoft"
            failure="Not removed"
            run={async () => (await removeMember(member)) && finish('Member removed')}
          />
        </>
      )}
    </FormSheet>
  );
}
