import type { ReactElement } from 'react';
import { invitationForm, type Invitation } from '@emw/core/records/accounts';
import { toastDelivery } from '@/components/kit/email/DeliveryNotice';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { postJson } from '@/lib/api/json';
import { FormRole } from './FormRole';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useSchemaForm({
    schema: invitationForm,
    initial: { role: 'technician' },
    offlineReason: 'Connection needed to invite',
    async submit(invitation) {
      toastDelivery(
        'Invitation',
        (await postJson<Invitation>('/invitations', invitation)).delivery,
      );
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
