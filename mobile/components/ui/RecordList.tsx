import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Facts } from './Facts';
import { Stack } from './Layout';
import { RecordTable, type Column, type RecordTableProps } from './RecordTable';
import { Text } from './Text';
import { useIsRoomy } from './useIsWide';

export type { Column };

interface RecordListProps<Item> extends RecordTableProps<Item> {
  /** A card's content on phones. Without it, the columns are shown as a title and facts. */
  card?: (item: Item) => ReactNode;
  empty?: ReactNode;
}

/** Cards on phones and a table on wide screens. */
export function RecordList<Item>({ card, empty, ...table }: RecordListProps<Item>): ReactElement {
  const roomy = useIsRoomy();
  const { items, keyOf, columns, hrefOf, onPress } = table;
  if (items.length === 0) return <>{empty}</>;
  return (
    <Stack style={styles.list}>
      {roomy ? (
        <RecordTable {...table} />
      ) : (
        items.map((item) => (
          <Card key={keyOf(item)} href={hrefOf?.(item)} onPress={onPress && (() => onPress(item))}>
            {card ? card(item) : <ColumnsAsFacts item={item} columns={columns} />}
          </Card>
        ))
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

const styles = StyleSheet.create({ list: { gap: 12 } });
