import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconType } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';

export interface CardFigure {
  label: string;
  value: number;
  icon: IconType;
  tone?: Tone;
}

/** Two across on a phone, and in one row where they fit. */
export function FigureCards({ figures }: { figures: CardFigure[] }): ReactElement {
  return (
    <Row wrap align="stretch" gap="md">
      {figures.map(({ label, value, icon, tone }) => (
        <Card key={label} role="group" aria-label={label} style={styles.card}>
          <Row gap="md">
            <IconTile icon={icon} tone={tone} />
            <Text variant="display">{value.toLocaleString()}</Text>
          </Row>
          <Text variant="label" color="muted">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexBasis: 140 } });
