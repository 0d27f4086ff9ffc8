import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconType } from '@/constants/icons';
import { colors, radius, sizes, space, tones, type Tone } from '@/constants/theme';
import { Chip } from './Chip';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconType;
  /** A segment's colour once chosen. */
  tone?: Tone;
}

interface ChoiceProps<Value> {
  /** Read out as the group's name; not shown. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One of several, as chips that wrap, or that run on one line with `scroll`. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }): ReactElement {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll}>
      {options.map((option) => (
        <Chip
          key={JSON.stringify(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

/** One of two to four, as equal segments; `large` suits gloves. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  large,
}: ChoiceProps<Value> & { large?: boolean }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map(({ icon: Icon, tone = 'success', ...option }) => {
        const chosen = option.value === value;
        const ink = chosen ? colors.onDark : colors.ink;
        const fill = { backgroundColor: tones[tone].ink, borderColor: tones[tone].ink };
        return (
          <Tappable
            key={JSON.stringify(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              large && styles.large,
              chosen && fill,
              disabled && !chosen && styles.disabled,
            ]}
          >
            {Icon && (
              <Icon color={chosen ? ink : tones[tone].ink} size={sizes.icon} strokeWidth={2.5} />
            )}
            <Text variant={large ? 'strong' : 'label'} align="center" style={{ color: ink }}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.md, marginVertical: -space.xs },
  stripContent: { paddingHorizontal: space.md, paddingVertical: space.xs },
  segments: { flexDirection: 'row', gap: space.sm },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  large: { minHeight: sizes.input },
  disabled: { opacity: 0.55 },
});
