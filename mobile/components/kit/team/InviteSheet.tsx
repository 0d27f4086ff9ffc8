import type { ReactElement } from 'react';
import { invitationForm } from '@emw/core/records/accounts';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';
import { FormRole } from './FormRole';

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
  return (
    <FormSheet form={form} title="Invite a member" submitLabel="Send invitation" onClose={onClose}>
      <FormText
        form={form}
        name="email"
        hint="Someone new joins by signing up with this address. Someone who has an account is asked."
      />
      <FormRole form={form} />
    </FormSheet>
  );
}
