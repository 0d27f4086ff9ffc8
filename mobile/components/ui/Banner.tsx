import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { XIcon, type IconType } from '@/constants/icons';
import { radius, space, tones, type Tone } from '@/constants/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

interface BannerProps {
  tone?: Tone;
  icon?: IconType;
  title?: string;
  message?: string;
  /** One or two buttons, shown under the text. */
  action?: ReactNode;
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon: Icon = toneIcons[tone],
  title,
  message,
  action,
  onDismiss,
  children,
}: BannerProps): ReactElement {
  const { ink, soft } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.banner, { backgroundColor: soft, borderColor: `${ink}33` }]}
    >
      <View>
        <Icon color={ink} size={20} />
      </View>
      <Stack gap="xs" grow>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
        {action ? (
          <Row wrap align="flex-start" style={styles.action}>
            {action}
          </Row>
        ) : null}
      </Stack>
      {onDismiss && (
        <IconButton
          icon={XIcon}
          label="Dismiss"
          variant="ghost"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 12, padding: 14, borderRadius: radius.button, borderWidth: 1 },
  action: { marginTop: space.xs },
  dismiss: { margin: -14, marginLeft: 0 },
});
