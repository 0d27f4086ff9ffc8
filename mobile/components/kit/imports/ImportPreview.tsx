import type { ReactElement } from 'react';
import type { ImportQuestion, ImportResult } from '@emw/core/records/registerFile';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Choice';
import { Row, Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ChoiceProps } from './FileChoices';
import { RowList } from './RowList';

/** The problems that need a change to the file, where the others need only an answer. */
export const faultsIn = ({ problems }: ImportResult): ImportResult['problems'] =>
  problems.filter(({ isQuestion }) => !isQuestion);

function Question({
  question: { id, kind, row, message, choices, answer },
  preview,
  chosen: { answers },
  disabled,
  onChoose,
}: ChoiceProps & { question: ImportQuestion }): ReactElement {
  const given = answers[id];
  const hasOpenKin = preview.questions.some(
    (other) => other.kind === kind && !other.answer && !answers[other.id],
  );
  return (
    <ListRow title={`Row ${row}`}>
      <Stack gap="sm">
        <Text>{message}</Text>
        <ChipChoice
          label={`Answer for row ${row}`}
          options={choices}
          value={given ?? answer}
          disabled={disabled}
          onChange={(value) => onChoose({ answers: { ...answers, [id]: value } })}
        />
        {given && hasOpenKin && answers[kind] !== given && (
          <Row>
            <Button
              label="Answer all like this"
              variant="secondary"
              disabled={disabled}
              onPress={() => onChoose({ answers: { ...answers, [kind]: given } })}
            />
          </Row>
        )}
      </Stack>
    </ListRow>
  );
}

/** Each row's problem or question, then what the other rows would change. */
export function ImportPreview(props: ChoiceProps): ReactElement {
  const { preview } = props;
  const faults = faultsIn(preview);
  // Faults are listed before any question is, so where one is there they are all there.
  const faultCount = faults.length < preview.problems.length ? faults.length : preview.problemCount;
  const problems = faults.map(({ row, message }) => (
    <ListRow key={`${row} ${message}`} title={`Row ${row}`}>
      <Text tone="danger">{message}</Text>
    </ListRow>
  ));
  const questions = preview.questions.map((question) => (
    <Question key={question.id} question={question} {...props} />
  ));
  const changes = preview.changes.map(({ row, type, action, unit, place, details }) => (
    <ListRow
      key={`${row} ${type}`}
      title={unit}
      subtitle={`Row ${row} · ${place}`}
      trailing={
        action === 'create' ? (
          <Badge label="New" tone="success" />
        ) : (
          <Badge label="Update" tone="warning" />
        )
      }
    >
      {details.length > 0 && <Text color="muted">{details.join('\n')}</Text>}
    </ListRow>
  ));
  return (
    <Stack gap="lg">
      <RowList title="Problems" total={faultCount} rows={problems} />
      <RowList title="Questions" total={preview.questionCount} rows={questions} />
      <RowList title="Changes" total={preview.changeCount} rows={changes} />
    </Stack>
  );
}
