import type { ReactElement } from 'react';
import type { SignedInDevice } from '@emw/core/records/accounts';
import { joined } from '@emw/core/utils/text';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { RequestButton } from '@/components/kit/remote/RequestButton';
import { Badge } from '@/components/ui/Badge';
import { confirm } from '@/components/ui/confirm';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { deleteJson } from '@/lib/api/json';
import { useRemoteList } from '@/lib/api/queries';
import { formatDate, formatDateTime } from '@/lib/format';

async function end({ id, device }: SignedInDevice): Promise<void> {
  const sure = await confirm({
    title: `End the session of ${device}?`,
    message:
      'It can no longer reach the server. Its unsent work stays on it, and is sent if you sign in there again.',
    confirmLabel: 'End session',
    destructive: true,
  });
  if (!sure) return;
  await deleteJson(`/sessions/${id}`);
  toast.success('Session ended');
}

export function SignedInDevices(): ReactElement {
  return (
    <Section
      title="Signed-in devices"
      hint="End the session of one that you have lost or do not know."
    >
      <RemoteView remote={useRemoteList<SignedInDevice>('/sessions')}>
        {(sessions) => (
          <ListGroup>
            {sessions.map((session) => (
              <ListRow
                key={session.id}
                title={session.device}
                subtitle={joined(
                  [
                    session.signedInAt && `Signed in ${formatDateTime(session.signedInAt)}`,
                    session.current ? null : `Last used ${formatDate(session.usedAt)}`,
                  ],
                  '\n',
                )}
                trailing={
                  session.current ? (
                    <Badge label="This device" tone="success" />
                  ) : (
                    <RequestButton
                      label="End"
                      variant="secondary"
                      failure="The session was not ended"
                      run={() => end(session)}
                    />
                  )
                }
              />
            ))}
          </ListGroup>
        )}
      </RemoteView>
    </Section>
  );
}
