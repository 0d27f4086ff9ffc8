import { router } from 'expo-router';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { entryIdOf } from '@emw/core/records/fieldWork';
import type { TemplateItem } from '@emw/core/records/templates';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { EllipsisIcon, HistoryIcon, PenLineIcon, XIcon } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useDevice } from '@/stores/device';
import { CheckAnswer } from './CheckAnswer';
import { FieldMarks, historyPath } from './FieldMarks';
import { READING, ReadingAnswer, type Focusable } from './ReadingAnswer';
import { StepNumber } from './StepNumber';
import { TypedInput } from './TypedInput';
import { PLAIN_TEXT, useTypedField } from './useTypedField';
import { useVisitForm } from './visitForm';

interface ItemHeadingProps {
  item: TemplateItem;
  number: number;
  entryId: string;
  refused: boolean;
  failed: boolean;
  showsTools: boolean;
  setShowsTools: (shows: boolean) => void;
}

const ItemHeading = memo(function ItemHeading(props: ItemHeadingProps) {
  const { item, number, entryId, refused, failed, showsTools, setShowsTools } = props;
  const answered = useDevice(({ view }) =>
    Boolean(view.get('entry', entryId)?.values.value?.trim()),
  );
  return (
    <Row>
      <StepNumber number={number} done={answered && !refused} failed={failed} />
      <Stack grow>
        <Text variant="strong">{item.label}</Text>
      </Stack>
      <IconButton
        icon={EllipsisIcon}
        label={`Note and history of item ${number}`}
        variant="ghost"
        aria-expanded={showsTools}
        onPress={() => setShowsTools(!showsTools)}
        style={styles.tools}
      />
    </Row>
  );
});

interface ItemCardProps {
  item: TemplateItem;
  number: number;
  unit: VisitUnit;
  /** Where an item that takes typing leaves its input, under its number, for Next to find. */
  inputs: Map<number, Focusable | null>;
  onNext: (number: number) => void;
}

export const ItemCard = memo(function ItemCard({
  item,
  number,
  unit,
  inputs,
  onNext,
}: ItemCardProps): ReactElement {
  const { downloaded, locked } = useVisitForm();
  const recordId = entryIdOf({ visitId: downloaded.id, unitId: unit.id, itemId: item.id });
  const address = { recordType: 'entry', recordId, field: 'value' } as const;
  const answer = useTypedField(address, item.kind === 'reading' ? READING : PLAIN_TEXT);
  const note = useTypedField({ ...address, field: 'note' }, PLAIN_TEXT);
  const [showsTools, setShowsTools] = useState(false);
  const [addsNote, setAddsNote] = useState(false);
  const showsNote = addsNote || note.focused || note.text !== '';
  const register = useCallback(
    (input: Focusable | null) => void inputs.set(number, input),
    [inputs, number],
  );
  const next = useCallback(() => onNext(number), [onNext, number]);
  const failed = answer.value === 'fail' && item.kind === 'check';

  return (
    <Card
      role="group"
      aria-label={`Item ${number}`}
      outline={answer.focused ? 'success' : failed ? 'danger' : undefined}
    >
      <ItemHeading
        {...{ item, number, failed, showsTools, setShowsTools }}
        entryId={recordId}
        refused={answer.refusal !== null}
      />
      {showsTools && (
        <Row wrap>
          {!locked && !showsNote && (
            <Chip label="Add note" icon={PenLineIcon} onPress={() => setAddsNote(true)} />
          )}
          {!locked && item.kind === 'check' && answer.value !== null && (
            <Chip label="Clear answer" icon={XIcon} onPress={() => answer.choose(null)} />
          )}
          <Chip
            label="History"
            icon={HistoryIcon}
            onPress={() => router.push(historyPath(downloaded.id, address))}
          />
          {note.value !== null && (
            <Chip
              label="Note history"
              icon={HistoryIcon}
              onPress={() => router.push(historyPath(downloaded.id, { ...address, field: 'note' }))}
            />
          )}
        </Row>
      )}
      {item.kind === 'check' && <CheckAnswer item={item} unit={unit} answer={answer} />}
      {item.kind === 'reading' && (
        <ReadingAnswer
          ref={register}
          item={item}
          unitId={unit.id}
          entryId={recordId}
          answer={answer}
          onNext={next}
        />
      )}
      {item.kind === 'text' && (
        <TypedInput ref={register} typed={answer} label={item.label} hideLabel multiline />
      )}
      {showsNote && <TypedInput typed={note} label="Note" multiline autoFocus={addsNote} />}
      <FieldMarks recordType="entry" recordId={recordId} />
    </Card>
  );
});

const styles = StyleSheet.create({ tools: { margin: -space.sm } });
