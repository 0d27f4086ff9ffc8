import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconType } from '@/constants/icons';
import { colors, space } from '@/constants/theme';
import { Row } from './Layout';
import { Text } from './Text';

export interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: ReactNode;
  /** Takes a whole line, as an address or a note should. */
  full?: boolean;
}

/** Labelled values, in as many columns as fit. */
export function Facts({ items }: { items: readonly Fact[] }): ReactElement {
  return (
    <View style={styles.facts}>
      {items
        .filter(({ value }) => value || value === 0)
        .map(({ label, value, full }) => (
          <View key={label} style={[styles.fact, full && styles.full]}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            {typeof value === 'object' ? value : <Text selectable>{value}</Text>}
          </View>
        ))}
    </View>
  );
}

/** A quiet line led by an icon, such as a card's time or address. */
export function IconLine({
  icon: Icon,
  children,
}: {
  icon: IconType;
  children: ReactNode;
}): ReactElement {
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon color={colors.muted} size={16} />
      </View>
      <Text variant="small" color="muted">
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  fact: { flexGrow: 1, flexBasis: 140, maxWidth: '100%', gap: 2 },
  full: { flexBasis: '100%' },
  icon: { paddingTop: 2 },
});
