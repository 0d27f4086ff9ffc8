import { memo, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';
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
import { useStableCallback } from './useStableCallback';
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

const KEYS = [
  { label: 'Minus sign', sign: '−', rewrite: withOppositeSign },
  {
    label: 'Decimal mark',
    sign: DEVICE_MARKS.decimal,
    rewrite: (text: string) => withDecimalMark(text, DEVICE_MARKS),
  },
];

type Rewrite = (text: string) => string;

/** The two keys that some phones leave off their number pad. */
const SpareKeys = memo(function SpareKeys({ onKey }: { onKey: (rewrite: Rewrite) => void }) {
  return (
    <Row {...KEEPS_FOCUS}>
      {KEYS.map(({ label, sign, rewrite }) => (
        <Tappable
          key={label}
          aria-label={label}
          tabIndex={-1}
          onPress={() => onKey(rewrite)}
          style={styles.key}
        >
          <Text variant="display" color="forest">
            {sign}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
});

interface ActionsProps {
  notMeasured: boolean;
  active: boolean;
  onChoose: (value: string | null) => void;
  onNext: () => void;
}

const Actions = memo(function Actions({ notMeasured, active, onChoose, onNext }: ActionsProps) {
  return (
    <Row wrap justify="space-between" {...KEEPS_FOCUS}>
      <Chip
        label="Not measured"
        selected={notMeasured}
        onPress={() => onChoose(notMeasured ? null : NOT_MEASURED)}
      />
      <Button
        label="Next"
        icon={ChevronDownIcon}
        variant={active ? 'primary' : 'soft'}
        onPress={onNext}
        style={styles.next}
      />
    </Row>
  );
});

interface ReadingAnswerProps {
  ref: Ref<Focusable>;
  item: TemplateItem;
  unitId: string;
  entryId: string;
  answer: TypedField;
  onNext: () => void;
}

export function ReadingAnswer({
  ref,
  item,
  unitId,
  entryId,
  answer,
  onNext,
}: ReadingAnswerProps): ReactElement {
  const { locked } = useVisitForm();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);
  const parsed = parseReading(answer.text, DEVICE_MARKS);
  const isOnItsWay = parsed.kind === 'unfinished' && answer.focused;
  const notMeasured = answer.value === NOT_MEASURED && answer.text === '';

  const onKey = useStableCallback((rewrite: Rewrite) => {
    input.current?.focus();
    answer.onChangeText(rewrite(answer.text));
  });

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
        {!locked && <SpareKeys onKey={onKey} />}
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
      <RangeLine item={item} entryId={entryId} refused={answer.refusal !== null} />
      {!locked && (
        <Actions
          notMeasured={notMeasured}
          active={answer.focused}
          onChoose={answer.choose}
          onNext={onNext}
        />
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
