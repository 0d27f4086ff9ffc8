import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { RemoteList } from '@/lib/api/queries';

/** Reads a list's next page, while it has one. */
export function LoadMore({
  list: { loadMore, fetching },
  label = 'Load more',
}: {
  list: RemoteList<unknown>;
  label?: string;
}): ReactElement | null {
  return (
    loadMore && (
      <Button
        label={label}
        variant="secondary"
        busy={fetching}
        onPress={loadMore}
        style={styles.centred}
      />
    )
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });
