import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { STAGE_SCREENS } from '@/components/kit/auth/stageScreens';
import { useSession } from '@/stores/session';

export default function Start(): ReactElement {
  return <Redirect href={STAGE_SCREENS[useSession(({ stage }) => stage)]} />;
}
