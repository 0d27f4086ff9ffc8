import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openDestination } from '@/components/kit/navigation/openDestination';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { LockIcon } from '@/constants/icons';
import { radius, sizes, space, tones } from '@/constants/theme';
import { useRole } from '@/stores/session';

/** Lower than a banner, since it stays above every screen. */
export function ReadOnlyNotice(): ReactElement {
  const isOwner = useRole() === 'owner';
  return (
    <Row role="status" style={styles.notice}>
      <LockIcon color={tones.warning.ink} size={sizes.icon} />
      <Stack gap="none" grow>
        <Text variant="label" tone="warning">
          Read only
        </Text>
        <Text variant="caption">
          The trial or subscription has ended.{isOwner ? '' : ' An owner can renew it.'}
        </Text>
      </Stack>
      {isOwner && (
        <Button
          label="Renew"
          variant="secondary"
          href="/subscription"
          onPress={() => openDestination('/subscription')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 12,
    paddingVertical: space.xs,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: radius.button,
    backgroundColor: tones.warning.soft,
  },
});
