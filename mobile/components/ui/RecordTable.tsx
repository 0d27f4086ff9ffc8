import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/theme';
import { Card } from './Card';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Column<Item> {
  title: string;
  /** Text, or an element such as a badge. The first column names the record. */
  cell: (item: Item) => ReactNode;
  /** Its share of the table's width; 1 unless given. */
  flex?: number;
  align?: 'right';
}

export interface RecordTableProps<Item> {
  /** Read out as the table's name. */
  label: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  columns: readonly Column<Item>[];
  hrefOf?: (item: Item) => Href;
  onPress?: (item: Item) => void;
}

function cellStyle({ flex = 1, align }: Omit<Column<never>, 'cell'>): ViewStyle {
  return { flex, minWidth: 0, alignItems: align ? 'flex-end' : 'stretch' };
}

export function RecordTable<Item>({
  label,
  items,
  keyOf,
  columns,
  hrefOf,
  onPress,
}: RecordTableProps<Item>): ReactElement {
  const opens = Boolean(hrefOf ?? onPress);
  const open = (item: Item): void => (hrefOf ? router.push(hrefOf(item)) : onPress?.(item));

  function content(item: Item, column: Column<Item>, first: boolean): ReactNode {
    const value = column.cell(item);
    const shown =
      value && typeof value === 'object' ? (
        value
      ) : (
        <Text variant={first ? 'label' : 'small'} align={column.align}>
          {value === 0 ? 0 : value || '–'}
        </Text>
      );
    // The row takes the mouse; its first cell is the link that keyboards and screen readers reach.
    if (!first || !opens) return shown;
    return (
      <Tappable href={hrefOf?.(item)} onPress={() => open(item)} style={styles.link}>
        {shown}
      </Tappable>
    );
  }

  return (
    <Card flush role="table" aria-label={label}>
      <View role="row" style={[styles.row, styles.head]}>
        {columns.map((column) => (
          <View key={column.title} role="columnheader" style={cellStyle(column)}>
            <Text variant="caption" color="forest">
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {items.map((item) => (
        <Pressable
          key={keyOf(item)}
          role="row"
          tabIndex={-1}
          accessible={false}
          onPress={() => open(item)}
          style={({ hovered }) => [
            styles.row,
            styles.body,
            opens ? hovered && styles.hovered : styles.inert,
          ]}
        >
          {columns.map((column, index) => (
            <View key={column.title} role="cell" style={cellStyle(column)}>
              {content(item, column, index === 0)}
            </View>
          ))}
        </Pressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
  head: { minHeight: 44, backgroundColor: colors.mint },
  body: {
    minHeight: sizes.input,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  link: { minHeight: 40, justifyContent: 'center', borderRadius: radius.sm },
  hovered: { backgroundColor: colors.page },
  inert: { cursor: 'auto' },
});
