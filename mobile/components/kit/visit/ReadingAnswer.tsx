import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { NOT_MEASURED, type TemplateItem } from '@emw/core/records/templates';
import {
  parseReading,
  readingText,
  withDecimalMark,
  withOppositeSign,
} from '@emw/core/rules/readings';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ChevronDownIcon } from '@/constants/icons';
import { colors, radius, sizes } from '@/constants/theme';
import { DEVICE_MARKS } from './numberMarks';
import { EarlierReadings, RangeLine } from './ReadingContext';
import { TypedInput } from './TypedInput';
import type { TypedField, TypingRules } from './useTypedField';
import { useVisitForm } from './visitForm';

export const READING: TypingRules = {
  textOf: (value) => (value && value !== NOT_MEASURED ? readingText(value, DEVICE_MARKS) : ''),
  parse: (text) => parseReading(text, DEVICE_MARKS),
  allOrNothing: true,
};

export interface Focusable {
  focus(): void;
}

// In a browser a button takes the focus on its way down, which would close the keypad.
const KEEPS_FOCUS = Platform.OS === 'web' && {
  onMouseDown: (event: Event) => event.preventDefault(),
};

interface KeyProps {
  label: string;
  sign: string;
  onPress: () => void;
}

function Key({ label, sign, onPress }: KeyProps): ReactElement {
  return (
    <View {...KEEPS_FOCUS}>
      <Tappable aria-label={label} tabIndex={-1} onPress={onPress} style={styles.key}>
        <Text variant="display" color="forest">
          {sign}
        </Text>
      </Tappable>
    </View>
  );
}

interface ReadingAnswerProps {
  ref: Ref<Focusable>;
  item: TemplateItem;
  unitId: string;
  answer: TypedField;
  onNext: () => void;
}

export function ReadingAnswer({
  ref,
  item,
  unitId,
  answer,
  onNext,
}: ReadingAnswerProps): ReactElement {
  const { locked } = useVisitForm();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  const parsed = parseReading(answer.text, DEVICE_MARKS);
  const isOnItsWay = parsed.kind === 'unfinished' && answer.focused;
  const notMeasured = answer.value === NOT_MEASURED && answer.text === '';

  function press(text: string): void {
    input.current?.focus();
    answer.onChangeText(text);
  }

  return (
    <>
      <EarlierReadings item={item} unitId={unitId} />
      <Row align="flex-start">
        <TypedInput
          ref={input}
          typed={answer}
          label={item.label}
          hideLabel
          large
          error={isOnItsWay ? null : answer.refusal}
          placeholder={notMeasured ? 'Not measured' : undefined}
          suffix={notMeasured ? undefined : item.unit}
          inputMode="decimal"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onNext}
          style={styles.input}
        />
        {!locked && (
          <>
            <Key label="Minus sign" sign="−" onPress={() => press(withOppositeSign(answer.text))} />
            <Key
              label="Decimal mark"
              sign={DEVICE_MARKS.decimal}
              onPress={() => press(withDecimalMark(answer.text, DEVICE_MARKS))}
            />
          </>
        )}
      </Row>
      {parsed.kind === 'ambiguous' && (
        <Row>
          {parsed.meanings.map((value) => (
            <Button
              key={value}
              grow
              size="large"
              variant="secondary"
              label={[READING.textOf(value), item.unit].join(' ').trim()}
              onPress={() => answer.choose(value)}
            />
          ))}
        </Row>
      )}
      <RangeLine item={item} value={parsed.kind === 'answer' ? parsed.value : null} />
      {!locked && (
        <Row wrap justify="space-between" {...KEEPS_FOCUS}>
          <Chip
            label="Not measured"
            selected={notMeasured}
            onPress={() => answer.choose(notMeasured ? null : NOT_MEASURED)}
          />
          <Button
            label="Next"
            icon={ChevronDownIcon}
            variant={answer.focused ? 'primary' : 'soft'}
            onPress={onNext}
            style={styles.next}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
  key: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.mint,
  },
  next: { minWidth: 120 },
});
