import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, maxWidths, radius, shadows, sizes, space } from '@/constants/theme';
import { currentOf, MORE } from './destinations';
import { openDestination } from './openDestination';
import { useShortcuts } from './useShortcuts';
import { WaitingCount } from './WaitingCount';

export function TabDock(): ReactElement {
  const tabs = useShortcuts();
  const current = currentOf(usePathname(), tabs);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingBottom: Math.max(bottom, space.sm) }]}>
      <View role="navigation" aria-label="Main" style={styles.dock}>
        {[...tabs, MORE].map(({ href, label, shortLabel = label, icon: Icon, useCount }) => {
          const active = href === current?.href;
          return (
            <Tappable
              key={href}
              href={href}
              aria-current={active ? 'page' : undefined}
              accessibilityState={{ selected: active }}
              onPress={() => openDestination(href)}
              style={styles.tab}
            >
              <View style={[styles.tile, active && styles.activeTile]}>
                <Icon color={active ? colors.onDark : colors.forest} size={sizes.icon} />
                {useCount && <WaitingCount useCount={useCount} style={styles.count} />}
              </View>
              <Text
                variant="caption"
                color={active ? 'ink' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {shortLabel}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingHorizontal: space.sm, paddingTop: space.xs },
  dock: {
    width: '100%',
    maxWidth: maxWidths.dialog,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.input,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  tile: {
    width: 46,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.mint,
  },
  activeTile: { backgroundColor: colors.forest },
  count: { position: 'absolute', top: -6, left: 32 },
});
