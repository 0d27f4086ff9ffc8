import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '@/constants/theme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  count?: number;
  hint?: string;
  tone?: Tone;
  action?: ReactNode;
  /** Without children it is the heading alone, as a virtual list needs. */
  children?: ReactNode;
}

export function Section({
  title,
  count,
  hint,
  tone,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Stack style={styles.section}>
      <Stack gap="xs">
        <Row style={styles.head}>
          <View style={[styles.bar, { backgroundColor: tone ? tones[tone].ink : colors.green }]} />
          <Row grow>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {count !== undefined && (
              <Text variant="label" color="muted">
                {count}
              </Text>
            )}
          </Row>
          {action ? <View style={styles.action}>{action}</View> : null}
        </Row>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  head: { minHeight: 40 },
  // A button overhangs its heading, so that headings line up with or without one.
  action: { marginVertical: -4 },
  bar: { width: 4, height: 18, borderRadius: radius.pill },
});
