import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';

// A browser's history grows all day. Screens further back than this are drawn anew on return.
const SCREENS_KEPT = 5;

/** Every layout's navigator. Screens draw their own headers. */
export function ScreenStack(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      screenLayout={({ route, navigation, children }) => {
        const buried: { key: string }[] = navigation.getState().routes.slice(0, -SCREENS_KEPT);
        return <>{!buried.some(({ key }) => key === route.key) && children}</>;
      }}
    />
  );
}
