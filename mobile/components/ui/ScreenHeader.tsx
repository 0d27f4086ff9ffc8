import { LinearGradient } from 'expo-linear-gradient';
import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Polygon } from 'react-native-svg';
import { ChevronLeftIcon } from '@/constants/icons';
import { colors, gradients, radius, space } from '@/constants/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The small capitals above a root screen's title. */
  eyebrow?: string;
  /** Makes this a detail screen. Back leads here when there is no history, as after a reload. */
  back?: Href;
  /** One status pill. */
  status?: ReactNode;
  /** Buttons in the `onDark` variant. */
  actions?: ReactNode;
}

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

const SLANT = 14;

export function ScreenHeader({
  title,
  subtitle,
  eyebrow,
  back,
  status,
  actions,
  column,
}: HeaderProps & { column: StyleProp<ViewStyle> }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={gradients.header}
      start={[0, 0]}
      end={[1, 1]}
      style={{ paddingTop: top + (back ? 12 : space.md) }}
    >
      <Row wrap justify="flex-end" style={[column, styles.bar]}>
        <Row style={styles.lead}>
          {back && (
            <IconButton
              icon={ChevronLeftIcon}
              label="Back"
              variant="onDark"
              onPress={() => goBack(back)}
            />
          )}
          <Stack gap="none" grow>
            {!back && (
              <Row style={styles.eyebrow}>
                <View style={styles.dash} />
                {eyebrow ? (
                  <Text variant="eyebrow" color="lime" numberOfLines={1}>
                    {eyebrow}
                  </Text>
                ) : null}
              </Row>
            )}
            <Text variant={back ? 'heading' : 'display'} color="onDark" level={1} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="onDarkMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
        </Row>
        {status || actions ? (
          <Row wrap justify="flex-end" style={styles.tools}>
            {status}
            {actions}
          </Row>
        ) : null}
      </Row>
      <Svg
        aria-hidden
        width="100%"
        height={SLANT}
        viewBox="0 0 100 10"
        preserveAspectRatio="none"
        style={styles.slant}
      >
        <Polygon points="0,9 100,0 100,10 0,10" fill={colors.page} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: 10 },
  lead: { flexGrow: 1, flexShrink: 1, flexBasis: 176, gap: 12 },
  tools: { maxWidth: '100%' },
  eyebrow: { minHeight: space.sm, marginBottom: 2 },
  dash: { width: 20, height: 3, borderRadius: radius.pill, backgroundColor: colors.lime },
  slant: { marginBottom: -1 },
});
