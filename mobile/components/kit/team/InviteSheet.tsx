import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { invitationForm } from '@emw/core/records/accounts';
import { ROLES, type Role } from '@emw/core/records/define';
import { FormChoice } from '@/components/kit/form/FormChoice';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { ROLE_NAMES } from '@/components/kit/navigation/roleNames';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] })).reverse();

const ROLE_HINTS: Record<Role, string> = {
  technician: 'Reads the register, records visits and issues reports.',
  office: 'Also keeps the register and the templates, and plans the work.',
  owner: 'Can do everything, and manages the team and the subscription.',
};

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useSchemaForm({
    schema: invitationForm,
    initial: { role: 'technician' },
    offlineReason: 'Connection needed to invite',
    async submit(invitation) {
      await postJson('/invitations', invitation);
      toast.success('Invitation sent');
      onClose();
    },
  });
  const role: Role = useWatch({ control: form.fields.control, name: 'role' });
  return (
    <FormSheet form={form} title="Invite a member" submitLabel="Send invitation" onClose={onClose}>
      <FormText
        form={form}
        name="email"
        kind="email"
        hint="They join once they have signed up with this address and verified it."
      />
      <FormChoice form={form} name="role" options={ROLE_OPTIONS} hint={ROLE_HINTS[role]} />
    </FormSheet>
  );
}
