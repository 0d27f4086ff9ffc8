import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TopLayer } from '@/components/ui/TopLayer';
import { XIcon } from '@/constants/icons';
import { colors, maxWidths, space } from '@/constants/theme';

interface DarkStageProps {
  title: string;
  onClose: () => void;
  tools?: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

/** The whole display for a picture, with its controls under the thumb. */
export function DarkStage({
  title,
  onClose,
  tools,
  controls,
  children,
}: DarkStageProps): ReactElement {
  const insets = useSafeAreaInsets();
  // A screen above the dock is told of no bottom inset, but this covers the dock too.
  const bottom = Math.max(insets.bottom, initialWindowMetrics?.insets.bottom ?? 0);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Row style={[styles.bar, { marginTop: insets.top }]}>
          <Stack grow>
            <Text variant="heading" color="onDark" level={2}>
              {title}
            </Text>
          </Stack>
          {tools}
          <IconButton icon={XIcon} label="Close" variant="onDark" onPress={onClose} />
        </Row>
        <View style={styles.picture}>{children}</View>
        <Stack gap="sm" style={[styles.bar, styles.controls, { marginBottom: bottom }]}>
          {controls}
        </Stack>
      </KeyboardAvoidingView>
      <TopLayer />
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.night },
  bar: { padding: space.md },
  picture: { flex: 1, justifyContent: 'center' },
  controls: { width: '100%', maxWidth: maxWidths.dialog, alignSelf: 'center' },
});
