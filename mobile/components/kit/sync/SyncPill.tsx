import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Tappable } from '@/components/ui/Tappable';
import { radius, sizes } from '@/constants/theme';
import { useSyncState } from './useSyncState';

/** For a screen's `status`. It leads to the Sync center. */
export function SyncPill(): ReactElement {
  const state = useSyncState();
  return (
    <Tappable
      href="/sync"
      onPress={() => router.navigate('/sync')}
      aria-label={`Sync status: ${state.label}`}
      style={styles.target}
    >
      <Badge {...state} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center', borderRadius: radius.pill },
});
