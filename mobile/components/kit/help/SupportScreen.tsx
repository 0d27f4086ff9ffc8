import type { ReactElement } from 'react';
import { supportForm, type SupportContact } from '@emw/core/help/support';
import type { Delivery } from '@emw/core/records/emails';
import { toastDelivery } from '@/components/kit/email/DeliveryNotice';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { RemoteGate } from '@/components/kit/records/RecordGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MailIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { useSession } from '@/stores/session';

const HEADER = { title: 'Contact support', back: '/help' };

function MessageForm({ to }: { to: string }): ReactElement {
  const myEmail = useSession(({ me }) => me?.member.email);
  const form = useSchemaForm({
    schema: supportForm,
    draft: { formType: 'support', recordId: 'new' },
    offlineReason: 'Connection needed to send',
    ignoresWriteLock: true,
    async submit(message) {
      toastDelivery('Message', await postJson<Delivery>('/support', message));
      goBack(HEADER.back);
    },
  });
  return (
    <FormScreen {...HEADER} form={form} submitLabel="Send message">
      <Text color="muted" selectable>
        This goes to {to}, with your name and your workspace’s. Replies come to {myEmail}.
      </Text>
      <FormText form={form} name="subject" />
      <FormText
        form={form}
        name="message"
        kind="prose"
        hint="Say what you did, what you expected and what happened."
      />
    </FormScreen>
  );
}

function NoAddress(): ReactElement {
  return (
    <Screen {...HEADER} width="form">
      <EmptyState
        icon={MailIcon}
        tone="neutral"
        title="This server has no support address"
        message="No message can be sent from here until its operator sets one. Ask whoever runs the server for your firm."
      />
    </Screen>
  );
}

export function SupportScreen(): ReactElement {
  return (
    <RemoteGate<SupportContact> {...HEADER} path="/support">
      {({ email }) => (email ? <MessageForm to={email} /> : <NoAddress />)}
    </RemoteGate>
  );
}
