import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RefreshCwIcon, TriangleAlertIcon } from '@/constants/icons';
import { colors, space } from '@/constants/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Stack } from './Layout';
import { Text } from './Text';

export function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  return (
    <Stack role="status" align="center" justify="center" style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.forest} />
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Stack>
  );
}

interface ErrorStateProps {
  title?: string;
  /** The cause, in plain words. */
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'This could not be loaded',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlertIcon}
      tone="warning"
      title={title}
      message={message}
      action={
        onRetry && (
          <Button label="Try again" icon={RefreshCwIcon} variant="secondary" onPress={onRetry} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: space.xxl } });
