import { usePathname } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotificationWatch } from '@/components/kit/notifications/inbox';
import { useIsWide } from '@/components/ui/useIsWide';
import { useKeyboardShown } from '@/components/ui/useKeyboardShown';
import { colors } from '@/constants/theme';
import { useRole } from '@/stores/session';
import { destinationsFor, MORE } from './destinations';
import { SideRail } from './SideRail';
import { TabDock } from './TabDock';
import { UpdateOffer } from './UpdateOffer';

/** The frame of every signed-in screen: a rail when wide, and on phones a dock under root screens. */
export function Shell({ children }: { children: ReactNode }): ReactElement {
  useNotificationWatch();
  const wide = useIsWide();
  const path = usePathname();
  const role = useRole();
  const atRoot = [...destinationsFor(role), MORE].some(({ href }) => href === path);
  const typing = useKeyboardShown();
  const docked = atRoot && !wide && !typing;

  // The rail and the dock clear their own edge of the display, so screens need not.
  const insets = useSafeAreaInsets();
  const remaining = useMemo(
    () => ({ ...insets, left: wide ? 0 : insets.left, bottom: docked ? 0 : insets.bottom }),
    [insets, wide, docked],
  );

  return (
    <View style={[styles.fill, wide && styles.beside]}>
      {wide && <SideRail />}
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
        {/* Shown on root screens only, so that it never interrupts a form. */}
        {atRoot && <UpdateOffer />}
      </View>
      {docked && <TabDock />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0, backgroundColor: colors.page },
  beside: { flexDirection: 'row' },
});
