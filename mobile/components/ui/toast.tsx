import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, maxWidths, radius, shadows, space, tones, type Tone } from '@/constants/theme';
import { Stack } from './Layout';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

const show =
  (tone: Tone, visibilityTime: number) =>
  (title: string, detail?: string): void => {
    Toast.show({ type: 'notice', text1: title, text2: detail, props: { tone }, visibilityTime });
    AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
  };

export const toast = {
  success: show('success', 3000),
  info: show('info', 4000),
  error: show('danger', 7000),
};

function Notice({
  text1,
  text2,
  isVisible,
  hide,
  props: { tone },
}: ToastConfigParams<{ tone: Tone }>): ReactElement | null {
  if (!isVisible) return null;
  const Icon = toneIcons[tone];
  return (
    // It covers the header's buttons, so a tap puts it away.
    <Pressable
      role={tone === 'danger' ? 'alert' : 'status'}
      tabIndex={-1}
      style={styles.notice}
      onPress={() => hide()}
    >
      <View style={[styles.stripe, { backgroundColor: tones[tone].ink }]} />
      <Icon color={tones[tone].ink} size={22} />
      <Stack gap="none" grow>
        <Text variant="label">{text1}</Text>
        {text2 ? (
          <Text variant="small" color="muted">
            {text2}
          </Text>
        ) : null}
      </Stack>
    </Pressable>
  );
}

const config = { notice: (params: ToastConfigParams<{ tone: Tone }>) => <Notice {...params} /> };

export function ToastHost(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  notice: {
    width: '92%',
    maxWidth: maxWidths.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.md,
    paddingLeft: 20,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 6 },
});
