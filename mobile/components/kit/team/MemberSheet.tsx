import type { ReactElement } from 'react';
import { roleForm, type Member } from '@emw/core/records/accounts';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { attempt } from '@/lib/attempt';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { TrashIcon } from '@/constants/icons';
import { deleteJson, patchJson } from '@/lib/api/json';
import { useOnline } from '@/stores/connection';
import { refreshQuietly, useSession } from '@/stores/session';
import { FormRole } from './FormRole';

interface MemberSheetProps {
  member: Member;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const path = `/members/${member.id}`;
  const isMe = useSession(({ me }) => me?.member.id === member.id);
  const online = useOnline();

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

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: `Remove ${member.name}?`,
      message:
        'Access ends at once, and work that is not yet synced can no longer be sent. The name stays on past work. Give any planned visits to someone else.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (sure && (await attempt('Not removed', () => deleteJson(path)))) finish('Member removed');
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
      <Button
        label="Remove from team"
        icon={TrashIcon}
        variant="dangerSoft"
        disabledReason={online ? null : 'Connection needed to remove'}
        onPress={() => void remove()}
      />
    </FormSheet>
  );
}
