import '@/lib/platform/otherTabs';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useRememberedLink } from '@/components/kit/auth/openedLink';
import { STAGE_SCREENS } from '@/components/kit/auth/stageScreens';
import { ScreenStack } from '@/components/kit/navigation/ScreenStack';
import { Shell } from '@/components/kit/navigation/Shell';
import { ResumeInterruptedPhoto } from '@/components/kit/photos/devicePhotos';
import { DeviceGate } from '@/components/kit/sync/DeviceGate';
import { useSession } from '@/stores/session';

export default function SignedInLayout(): ReactElement {
  const stage = useSession((session) => session.stage);
  useRememberedLink(stage === 'member');
  if (stage !== 'member') return <Redirect href={STAGE_SCREENS[stage]} />;
  return (
    <DeviceGate>
      <Shell>
        <ScreenStack />
      </Shell>
      <ResumeInterruptedPhoto />
    </DeviceGate>
  );
}
