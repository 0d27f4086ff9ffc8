import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Facts } from './Facts';
import { Stack } from './Layout';
import { RecordTable, type Column, type RecordTableProps } from './RecordTable';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

export type { Column };

interface RecordListProps<Item> extends RecordTableProps<Item> {
  /** A card's content on phones. Without it, the columns are shown as a title and facts. */
  card?: (item: Item) => ReactNode;
  empty?: ReactNode;
  hasMore?: boolean;
  loadingMore?: boolean;
  onLoadMore?: () => void;
}

/** Cards on phones and a table on wide screens, a page at a time. */
export function RecordList<Item>({
  card,
  empty,
  hasMore,
  loadingMore,
  onLoadMore,
  ...table
}: RecordListProps<Item>): ReactElement {
  const wide = useIsWide();
  const { items, keyOf, columns, hrefOf, onPress } = table;
  if (items.length === 0) return <>{empty}</>;
  return (
    <Stack style={styles.list}>
      {wide ? (
        <RecordTable {...table} />
      ) : (
        items.map((item) => (
          <Card key={keyOf(item)} href={hrefOf?.(item)} onPress={onPress && (() => onPress(item))}>
            {card ? card(item) : <ColumnsAsFacts item={item} columns={columns} />}
          </Card>
        ))
      )}
      {hasMore && (
        <Button
          label="Load more"
          variant="secondary"
          busy={loadingMore}
          onPress={onLoadMore}
          style={styles.more}
        />
      )}
    </Stack>
  );
}

function ColumnsAsFacts<Item>({
  item,
  columns,
}: {
  item: Item;
  columns: readonly Column<Item>[];
}): ReactElement {
  const [name, ...facts] = columns.map(({ title, cell }) => ({ label: title, value: cell(item) }));
  return (
    <>
      {typeof name?.value === 'object' ? name.value : <Text variant="strong">{name?.value}</Text>}
      {facts.some(({ value }) => value) && <Facts items={facts} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 }, more: { alignSelf: 'center' } });
