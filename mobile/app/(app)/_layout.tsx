import '@/lib/platform/otherTabs';
import { Redirect, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRememberedLink } from '@/components/kit/auth/openedLink';
import { STAGE_SCREENS } from '@/components/kit/auth/stageScreens';
import { publicHelpPathOf } from '@/components/kit/help/useHelpHome';
import { ScreenStack } from '@/components/kit/navigation/ScreenStack';
import { Shell } from '@/components/kit/navigation/Shell';
import { ResumeInterruptedPhoto } from '@/components/kit/photos/devicePhotos';
import { DeviceGate } from '@/components/kit/sync/DeviceGate';
import { useSession } from '@/stores/session';

export default function SignedInLayout(): ReactElement {
  const stage = useSession((session) => session.stage);
  const path = usePathname();
  // Decided once, since the path changes while this layout is being left.
  const [publicPath] = useState(stage !== 'member' && publicHelpPathOf(path));
  useRememberedLink(stage === 'member');
  if (stage !== 'member') return <Redirect href={publicPath || STAGE_SCREENS[stage]} />;
  return (
    <DeviceGate>
      <Shell>
        <ScreenStack />
      </Shell>
      <ResumeInterruptedPhoto />
    </DeviceGate>
  );
}
