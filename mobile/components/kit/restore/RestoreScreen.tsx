import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  countUnconfirmed,
  type RestoreAnswer,
  type RestoreReview,
} from '@emw/core/records/restore';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { RequestButton } from '@/components/kit/remote/RequestButton';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { CircleCheckIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { useRemote } from '@/lib/api/queries';
import { formatDateTime } from '@/lib/format';
import { refreshSession } from '@/stores/session';
import { WaitingGroups } from './WaitingGroups';

async function finish(): Promise<void> {
  await postJson('/restore/finish');
  await refreshSession();
  toast.success('Review finished');
  router.replace('/day');
}

function ThingsToCheck({ review }: { review: RestoreReview }): ReactElement {
  const owners = review.owners.map(({ name, email }) => `${name} (${email})`).join(', ');
  return (
    <Section title="Check these too">
      <ListGroup>
        <ListRow
          title="Owners"
          subtitle={`${owners}. Owners did not wait, so remove at once any who has left.`}
          href="/team"
        />
        <ListRow
          title="Invoicing"
          subtitle="Packages made after the backup are gone. Work that may have been in one is flagged, so compare it with your invoicing system."
          href="/invoicing"
        />
        <ListRow
          title="Field work"
          subtitle="Each device gives back its last seven days once its member has a new password and is confirmed. Ask people not to sign out before then. Work on a visit that you planned after the backup stays on its device: ask for “Save a copy” in the Sync center."
        />
        <ListRow
          title="Office work"
          subtitle="Whatever was added, changed or removed after the backup has to be done again. That includes proposals and links. Invite people who joined since at the same address, so that their devices can give their work back."
        />
        <ListRow
          title="Numbers"
          subtitle={`New requests, proposals, packs and packages start at ${review.firstNumber}, so that no number is used twice.`}
        />
      </ListGroup>
    </Section>
  );
}

export function RestoreScreen(): ReactElement {
  const answer = useRemote<RestoreAnswer>('/restore');
  const shown = answer.data?.review;
  const left = shown ? countUnconfirmed(shown) : 0;
  return (
    <Screen
      title="After the restore"
      back="/day"
      width="form"
      onRefresh={answer.retry}
      footer={
        shown && (
          <RequestButton
            label="Finish the review"
            size="large"
            failure="Not finished"
            disabledReason={left > 0 ? `${left} still to confirm or end` : null}
            run={finish}
          />
        )
      }
    >
      <RemoteView remote={answer}>
        {({ review }) =>
          review ? (
            <>
              <Banner
                tone="warning"
                title={`Your records are as they were on ${formatDateTime(review.backupAt)}`}
                message={`The server was restored from that backup on ${formatDateTime(review.restoredAt)}. It cannot know whose access you ended in between, so everything below is paused until you confirm it.`}
              />
              <WaitingGroups waiting={review} />
              <ThingsToCheck review={review} />
            </>
          ) : (
            <EmptyState
              icon={CircleCheckIcon}
              title="Nothing to review"
              message="If the server is ever restored from a backup, you confirm your team and your customers' links here."
            />
          )
        }
      </RemoteView>
    </Screen>
  );
}
