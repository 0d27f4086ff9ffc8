import { Redirect, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { rememberedLink } from '@/components/kit/auth/openedLink';
import { STAGE_SCREENS } from '@/components/kit/auth/stageScreens';
import { ScreenStack } from '@/components/kit/navigation/ScreenStack';
import { useDeviceSettled } from '@/components/kit/sync/DeviceGate';
import type { Session } from '@/lib/api/savedSession';
import { useSession } from '@/stores/session';

function screensOpenTo({ stage, expired }: Session): string[] {
  if (expired) return ['/sign-in', '/reset-password'];
  if (stage === 'signed_out') return ['/sign-in', '/sign-up', '/reset-password'];
  return stage === 'member' ? [] : [STAGE_SCREENS[stage]];
}

export default function AuthLayout(): ReactElement {
  const session = useSession();
  const settled = useDeviceSettled();
  const [group, screen]: string[] = useSegments();
  const misplaced = group === '(auth)' && !screensOpenTo(session).includes(`/${screen}`);
  const link = session.stage === 'member' && !session.expired && rememberedLink();
  return (
    <>
      <ScreenStack />
      {misplaced && settled && <Redirect href={link || STAGE_SCREENS[session.stage]} />}
    </>
  );
}
