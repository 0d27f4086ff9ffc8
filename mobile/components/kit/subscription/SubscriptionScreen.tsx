import type { ReactElement } from 'react';
import type { SubscriptionState } from '@emw/core/records/accounts';
import { storageTextOf, TRIAL_DAYS } from '@emw/core/rules/trial';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { YourData } from '@/components/kit/settings/YourData';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CircleCheckIcon, ClockIcon, LockIcon, MailIcon } from '@/constants/icons';
import { useRemoteCall } from '@/lib/api/queries';
import { localBilling } from '@/lib/billing/localBilling';
import { formatCount, formatDate } from '@/lib/format';
import { useSession } from '@/stores/session';
import { DemoBilling } from './DemoBilling';

function StatusCard({ state }: { state: SubscriptionState }): ReactElement {
  const { subscriptionStatus, trialDaysLeft, trialEndsAt, trialLimits, storedMegabytes } = state;
  const { title, detail, ...tile } = (
    {
      trial: {
        icon: ClockIcon,
        tone: 'info',
        title: `${formatCount(trialDaysLeft, 'day')} left in your trial`,
        detail: `Everything works until ${formatDate(trialEndsAt)}, with no payment card. After that, creating and editing need a subscription; reading and exporting do not.`,
      },
      active: {
        icon: CircleCheckIcon,
        tone: 'success',
        title: 'Your subscription is active',
        detail: 'Everyone in the team can create and edit.',
      },
      expired: {
        icon: LockIcon,
        tone: 'warning',
        title: 'No active subscription',
        detail:
          'Every record can still be read and exported. Unsent field work waits on its device, and is sent once the workspace is active.',
      },
    } as const
  )[subscriptionStatus];
  return (
    <Card accent gap="md">
      <Row gap="md">
        <IconTile {...tile} />
        <Stack grow>
          <Text variant="heading" level={2}>
            {title}
          </Text>
        </Stack>
      </Row>
      {subscriptionStatus === 'trial' && (
        <ProgressBar label="Trial days left" value={trialDaysLeft} max={TRIAL_DAYS} />
      )}
      <Text color="muted">{detail}</Text>
      {subscriptionStatus === 'trial' && (
        <Text color="muted">
          A trial sends {formatCount(trialLimits.emailsPerDay, 'email')} a day and stores{' '}
          {storageTextOf(trialLimits.storageMegabytes)} of files, of which you use{' '}
          {storageTextOf(storedMegabytes)}.
        </Text>
      )}
    </Card>
  );
}

function HowToSubscribe({ state }: { state: SubscriptionState }): ReactElement {
  const email = useSession(({ me }) => me?.member.email);
  return (
    <Banner
      title="The operator of this server sets your subscription"
      message="Nothing is sold in the app. Ask whoever runs this server to start, renew or end it. The app notices the change by itself."
      action={
        state.supportEmail && (
          <Button
            label="Contact support"
            icon={MailIcon}
            variant="secondary"
            href="/help/support"
          />
        )
      }
    >
      {!state.supportEmail && state.subscriptionStatus !== 'active' && (
        <>
          <Text variant="small">If your firm runs it, this command on the server starts one:</Text>
          <Text variant="label" selectable>
            npm run admin -- subscription {email} active
          </Text>
        </>
      )}
    </Banner>
  );
}

export function SubscriptionScreen(): ReactElement {
  // In the key, so that a change which the app hears of elsewhere is read here too.
  const known = useSession(({ me }) => me?.workspace.subscriptionStatus);
  const subscription = useRemoteCall(['subscription', known], localBilling.getStatus);
  return (
    <Screen eyebrow="Workspace" title="Subscription" width="form" onRefresh={subscription.retry}>
      <RemoteView remote={subscription}>
        {(state) => (
          <>
            <StatusCard state={state} />
            {state.switchable ? (
              <DemoBilling status={state.subscriptionStatus} />
            ) : (
              <HowToSubscribe state={state} />
            )}
          </>
        )}
      </RemoteView>
      <YourData />
    </Screen>
  );
}
