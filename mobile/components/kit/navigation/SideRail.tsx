import { LinearGradient } from 'expo-linear-gradient';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '@/components/ui/BrandMark';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, gradients, radius, sizes, space } from '@/constants/theme';
import { useSession } from '@/stores/session';
import { currentOf, inGroups, MORE, type Destination } from './destinations';
import { openDestination } from './openDestination';
import { useShortcuts } from './useShortcuts';
import { WaitingCount } from './WaitingCount';

export function SideRail(): ReactElement {
  const me = useSession((session) => session.me);
  const shortcuts = useShortcuts();
  const current = currentOf(usePathname(), shortcuts);
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <LinearGradient
      role="navigation"
      aria-label="Main"
      colors={gradients.rail}
      style={{
        width: sizes.rail + left,
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      <Row style={styles.firm}>
        <BrandMark size={36} />
        <Text variant="label" color="onDark" numberOfLines={2}>
          {me?.workspace.name}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {inGroups(shortcuts).map(({ title, members }) => (
          <View key={title} role="group" aria-label={title} style={styles.group}>
            {members.map((destination) => (
              <RailLink
                key={destination.href}
                destination={destination}
                active={destination === current}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <View style={[styles.group, styles.more]}>
        <RailLink destination={{ ...MORE, useCount: undefined }} active={current === MORE} />
      </View>
    </LinearGradient>
  );
}

function RailLink({
  destination,
  active,
}: {
  destination: Destination;
  active: boolean;
}): ReactElement {
  const { href, label, icon: Icon, useCount } = destination;
  const ink = active ? 'forest' : 'onDarkMuted';
  return (
    <Tappable
      href={href}
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      onPress={() => openDestination(href)}
      style={[styles.link, active && styles.active]}
      hoverStyle={!active && styles.hovered}
    >
      <Icon color={colors[ink]} size={sizes.icon} />
      <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {useCount && <WaitingCount useCount={useCount} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  firm: { gap: 12, padding: space.md },
  links: { paddingHorizontal: space.sm },
  group: { paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.glass },
  more: { marginHorizontal: space.sm },
  link: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  active: { backgroundColor: colors.mint },
  hovered: { backgroundColor: colors.glass },
  label: { flex: 1 },
});
