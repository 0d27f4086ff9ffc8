import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconType } from '@/constants/icons';
import { radius, space, tones, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { Row } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconType;
  title: string;
  message?: string;
  tone?: Tone;
  /** The button for what to do next. */
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'success',
  action,
}: EmptyStateProps): ReactElement {
  const { ink, soft } = tones[tone];
  return (
    <Card style={styles.card}>
      <View style={[styles.ring, { borderColor: soft }]}>
        <View style={[styles.disc, { backgroundColor: soft }]}>
          <Icon color={ink} size={28} />
        </View>
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? (
        <Row wrap justify="center" align="flex-start" style={styles.action}>
          {action}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.lg },
  ring: { padding: 6, marginBottom: space.xs, borderWidth: 2, borderRadius: radius.pill },
  disc: { padding: space.md, borderRadius: radius.pill },
  message: { maxWidth: 420 },
  action: { marginTop: space.sm },
});
