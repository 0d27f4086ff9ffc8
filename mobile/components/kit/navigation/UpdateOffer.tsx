import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RefreshCwIcon } from '@/constants/icons';
import { colors, space } from '@/constants/theme';
import { useAppUpdate } from '@/lib/platform/appUpdate';

export function UpdateOffer(): ReactElement | null {
  const update = useAppUpdate();
  if (!update) return null;
  return (
    <Row role="status" justify="space-between" style={styles.strip}>
      <Text variant="label" tone="info">
        Update ready
      </Text>
      <Button label="Reload" icon={RefreshCwIcon} variant="secondary" onPress={update} />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.infoSoft,
  },
});
