import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XIcon } from '@/constants/icons';
import { colors, maxWidths, radius, shadows, space } from '@/constants/theme';
import { readFrom } from '@/lib/platform/focus';
import { IconButton } from './Button';
import { Layer } from './Layer';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

function Panel({
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  // Closed as the finger lifts, a browser would send the click that follows to the screen behind.
  const dismissal =
    Platform.OS === 'web'
      ? { onClick: onClose }
      : { onStartShouldSetResponder: () => true, onResponderRelease: onClose };
  return (
    <View style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + space.lg }]}>
      <View aria-hidden style={StyleSheet.absoluteFill} {...dismissal} />
      <View
        style={[styles.panel, wide ? styles.dialog : { paddingBottom: insets.bottom + space.sm }]}
      >
        <Row style={styles.head}>
          <Stack gap="none" grow>
            <Text ref={readFrom} variant="heading" level={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="muted">
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          <IconButton icon={XIcon} label="Close" onPress={onClose} />
        </Row>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.shrink]}>{children}</View>
        )}
        {footer ? (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </View>
  );
}

/** A bottom sheet on phones and a centred dialog on wide screens. */
export function Sheet({ visible, ...panel }: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Layer label={panel.title} onClose={panel.onClose}>
      <Panel {...panel} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  dialog: {
    maxWidth: maxWidths.dialog,
    marginBottom: space.lg,
    padding: space.sm,
    borderRadius: radius.sheet,
  },
  head: { padding: space.md, paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm },
  shrink: { flexShrink: 1 },
  footer: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
