import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextRun } from '@emw/core/utils/wordDifference';
import { Row, Stack } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { CircleCheckIcon, CircleIcon } from '@/constants/icons';
import { colors, fonts, radius, space, tones } from '@/constants/theme';

const SHORT_VALUE = 24;

export function MarkedText({ runs }: { runs: TextRun[] }): ReactElement {
  const length = runs.reduce((sum, { text }) => sum + text.length, 0);
  const variant = length <= SHORT_VALUE ? 'display' : 'body';
  return (
    <Text variant={variant}>
      {runs.map(({ text, differs }, index) =>
        differs ? (
          <Text key={index} variant={variant} style={styles.mark}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

interface ConflictSideProps {
  title: string;
  /** Who, and when. */
  byline?: string;
  chosen: boolean;
  onChoose: () => void;
  /** Takes a line of its own. */
  full?: boolean;
  children?: ReactNode;
}

export function ConflictSide(props: ConflictSideProps): ReactElement {
  const { title, byline, chosen, onChoose, full, children } = props;
  const Icon = chosen ? CircleCheckIcon : CircleIcon;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.side, full && styles.full, chosen && styles.chosen]}
    >
      <Row align="flex-start">
        <Icon color={chosen ? colors.forest : colors.inputBorder} size={24} />
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          {byline ? (
            <Text variant="small" color="muted">
              {byline}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  full: { flexBasis: '100%' },
  chosen: {
    borderColor: colors.forest,
    backgroundColor: colors.mint,
    boxShadow: `0 0 0 2px ${colors.forest}`,
  },
  mark: {
    fontFamily: fonts.bold,
    backgroundColor: tones.warning.soft,
    color: tones.warning.ink,
    textDecorationLine: 'underline',
  },
});
