import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAskAgain } from '@/components/kit/auth/useAskAgain';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { refreshQuietly, useSession } from '@/stores/session';

function AwaitingOwner(): ReactElement {
  useAskAgain(refreshQuietly);
  return (
    <Banner
      tone="warning"
      title="Waiting for an owner"
      message="The server was restored from a backup. You can keep working: your work is sent once an owner has confirmed you."
    />
  );
}

/** The most pressing thing about this person's access, for the strip above every screen. */
export function useAccountNotice(): ReactElement | null {
  const { expired, unconfirmedIn, restoreReview, invitations } = useSession();
  const [putOff, setPutOff] = useState(0);
  const path = usePathname();
  if (expired) {
    return (
      <Banner
        tone="warning"
        title="Your sign-in has ended"
        message="You can keep working. Your work is sent once you sign in."
        action={<Button label="Sign in again" href="/sign-in" />}
      />
    );
  }
  if (unconfirmedIn) return <AwaitingOwner />;
  if (restoreReview && path !== '/restore') {
    return (
      <Banner
        tone="warning"
        title="The server was restored from a backup"
        message="Your team and your customers' links wait until an owner has confirmed them."
        action={<Button label="Review the restore" href="/restore" />}
      />
    );
  }
  if (invitations <= putOff || path === '/account') return null;
  return (
    <Banner
      title="Another firm has invited you"
      action={<Button label="See the invitation" variant="secondary" href="/account" />}
      onDismiss={() => setPutOff(invitations)}
    />
  );
}
