import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Layer } from '@/components/ui/Layer';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { XIcon } from '@/constants/icons';
import { colors, maxWidths, space } from '@/constants/theme';
import { readFrom } from '@/lib/platform/focus';

interface DarkStageProps {
  title: string;
  onClose: () => void;
  tools?: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

function Stage({ title, onClose, tools, controls, children }: DarkStageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.stage, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Row style={[styles.bar, { marginTop: insets.top }]}>
        <Stack grow>
          <Text ref={readFrom} variant="heading" color="onDark" level={2}>
            {title}
          </Text>
        </Stack>
        {tools}
        <IconButton icon={XIcon} label="Close" variant="onDark" onPress={onClose} />
      </Row>
      <View style={styles.picture}>{children}</View>
      <Stack gap="sm" style={[styles.bar, styles.controls, { marginBottom: insets.bottom }]}>
        {controls}
      </Stack>
    </View>
  );
}

/** The whole display for a picture, with its controls under the thumb. */
export function DarkStage(stage: DarkStageProps): ReactElement {
  return (
    <Layer label={stage.title} onClose={stage.onClose}>
      <Stage {...stage} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.night },
  bar: { padding: space.md },
  picture: { flex: 1, justifyContent: 'center' },
  controls: { width: '100%', maxWidth: maxWidths.dialog, alignSelf: 'center' },
});
