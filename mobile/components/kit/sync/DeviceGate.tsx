import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { ErrorState, LoadingState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { openDevice, useDevice, useDeviceState } from '@/stores/device';
import { signOut, useSession } from '@/stores/session';
import { DeviceNotices } from './DeviceNotices';
import { RemovedScreen } from './RemovedScreen';

function OpenFailure({ memberId, cause }: { memberId: string; cause: string }): ReactElement {
  return (
    <Screen title="This device" width="form">
      <ErrorState
        title="Your stored work could not be opened"
        message="Nothing was deleted. Free some space, or allow this app to store data, then try again."
        onRetry={() => void openDevice(memberId)}
      />
      <Text variant="small" color="muted" align="center">
        {cause}
      </Text>
      <Button label="Sign out and keep the data" variant="ghost" onPress={() => void signOut()} />
    </Screen>
  );
}

/** The router forgets its address while the navigator is hidden, and would then open any screen. */
function useDayOnceShown(isHidden: boolean): void {
  const wasHidden = useRef(isHidden);
  useEffect(() => {
    if (wasHidden.current && !isHidden) router.replace('/day');
    wasHidden.current = isHidden;
  }, [isHidden]);
}

function OpenDevice({ children }: { children: ReactNode }): ReactElement {
  const toldBySync = useDevice((engine) => engine.status().removed);
  const removed = useSession((session) => session.removed) || toldBySync;
  useDayOnceShown(removed);
  return removed ? <RemovedScreen /> : <DeviceNotices>{children}</DeviceNotices>;
}

/**
 * Opens the signed-in member's engine, and says when there is nothing left to wait for. Navigate to
 * a member's screen only then: while the gate hides the navigator, the router forgets the address.
 */
export function useDeviceSettled(): boolean {
  const memberId = useSession(({ me }) => me?.member.id);
  const openFor = useDeviceState((state) => state.openFor);
  const hasFailed = useDeviceState((state) => state.openFailure !== null);
  useEffect(() => {
    if (memberId && openFor !== memberId) void openDevice(memberId);
  }, [memberId, openFor]);
  return !memberId || openFor === memberId || hasFailed;
}

/** Everything inside may use `useDevice` and `device()`. */
export function DeviceGate({ children }: { children: ReactNode }): ReactElement {
  const memberId = useSession(({ me }) => me?.member.id);
  const openFor = useDeviceState((state) => state.openFor);
  const openFailure = useDeviceState((state) => state.openFailure);
  useDayOnceShown(openFor !== memberId);

  if (openFor === memberId) return <OpenDevice key={memberId}>{children}</OpenDevice>;
  if (memberId && openFailure) return <OpenFailure memberId={memberId} cause={openFailure} />;
  return (
    <Stack grow justify="center">
      <LoadingState label="Opening your work…" />
    </Stack>
  );
}
