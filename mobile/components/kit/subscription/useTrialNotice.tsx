import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TRIAL_WARNING_DAYS, trialDaysLeft } from '@emw/core/rules/trial';
import { openDestination } from '@/components/kit/navigation/openDestination';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatDateTime } from '@/lib/format';
import { useNow } from '@/lib/useNow';
import { useRole, useSession } from '@/stores/session';

/** For the strip above every screen, in a trial's last days. Dismissed, it is back the next day. */
export function useTrialNotice(): ReactElement | null {
  const workspace = useSession(({ me }) => me?.workspace);
  const isOwner = useRole() === 'owner';
  const now = useNow();
  const path = usePathname();
  const [dismissedAt, setDismissedAt] = useState<number>();
  if (workspace?.subscriptionStatus !== 'trial' || path === '/subscription') return null;
  const daysLeft = trialDaysLeft(workspace, new Date(now));
  if (daysLeft === 0 || daysLeft > TRIAL_WARNING_DAYS || daysLeft === dismissedAt) return null;
  return (
    <Banner
      tone="warning"
      title={`The trial ends ${formatDateTime(workspace.trialEndsAt)}`}
      message={`Creating and editing then need a subscription.${isOwner ? '' : ' An owner can start one.'}`}
      action={
        isOwner && (
          <Button
            label="How to subscribe"
            variant="secondary"
            href="/subscription"
            onPress={() => openDestination('/subscription')}
          />
        )
      }
      onDismiss={() => setDismissedAt(daysLeft)}
    />
  );
}
