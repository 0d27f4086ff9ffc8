import '@/lib/platform/otherTabs';
import { Redirect, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRememberedLink } from '@/components/kit/auth/openedLink';
import { STAGE_SCREENS } from '@/components/kit/auth/stageScreens';
import { ScreenStack } from '@/components/kit/navigation/ScreenStack';
import { Shell } from '@/components/kit/navigation/Shell';
import { ResumeInterruptedPhoto } from '@/components/kit/photos/devicePhotos';
import { DeviceGate } from '@/components/kit/sync/DeviceGate';
import { useSession } from '@/stores/session';

export default function SignedInLayout(): ReactElement {
  const stage = useSession((session) => session.stage);
  const [isOpenedOutside] = useState(stage !== 'member');
  useRememberedLink(stage === 'member');
  const path = usePathname();
  if (stage !== 'member') {
    const isHelp = isOpenedOutside && /^\/help(?!\/support)/.test(path);
    return <Redirect href={isHelp ? path.replace('/help', '/manual') : STAGE_SCREENS[stage]} />;
  }
  return (
    <DeviceGate>
      <Shell>
        <ScreenStack />
      </Shell>
      <ResumeInterruptedPhoto />
    </DeviceGate>
  );
}
