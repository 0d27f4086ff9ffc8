import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/ui/LoadStates';
import { colors, maxWidths, space } from '@/constants/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View role="main" style={styles.page}>
      <View style={styles.column}>
        <ErrorState
          title="This screen stopped working"
          message="Everything that was already saved on this device is still there."
          onRetry={() => void retry()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    backgroundColor: colors.page,
  },
  column: { width: '100%', maxWidth: maxWidths.dialog },
});
