import { useState, type ReactElement } from 'react';
import type { DateOrder, ImportChoices, ImportResult } from '@emw/core/records/registerFile';
import { Button } from '@/components/ui/Button';
import { ChipChoice, type ChoiceOption } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';

const DATE_ORDERS: ChoiceOption<DateOrder>[] = [
  { value: 'day-first', label: 'Day first (31/12/2024)' },
  { value: 'month-first', label: 'Month first (12/31/2024)' },
];
const READINGS_AT_FIRST = 4;

export interface ChoiceProps {
  preview: ImportResult;
  chosen: ImportChoices;
  disabled: boolean;
  onChoose: (choices: Partial<ImportChoices>) => void;
}

function Readings({
  preview: { readings },
  chosen,
  disabled,
  onChoose,
}: ChoiceProps): ReactElement {
  const [shown, setShown] = useState(READINGS_AT_FIRST);
  return (
    <Section
      title="Which spelling is right?"
      hint="This file does not say how its letters are stored."
    >
      <ChipChoice
        label="Spelling"
        options={readings.slice(0, shown).map(({ encoding, label, words }) => ({
          value: encoding,
          label: `${words.join(', ')} (${label})`,
        }))}
        value={chosen.encoding}
        disabled={disabled}
        onChange={(encoding) => onChoose({ encoding, mapping: {} })}
      />
      {shown < readings.length && (
        <Row>
          <Button
            label="Show other spellings"
            variant="secondary"
            onPress={() => setShown(readings.length)}
          />
        </Row>
      )}
    </Section>
  );
}

function OneCustomer({ chosen, disabled, onChoose }: ChoiceProps): ReactElement {
  const [name, setName] = useState(chosen.customer ?? '');
  const use = (): void => onChoose({ customer: name.trim() || undefined });
  return (
    <Section
      title="Customer"
      hint="Name one for all rows, or choose the file’s column for it under Columns."
    >
      <TextField
        label="Customer of all rows"
        value={name}
        autoCapitalize="words"
        disabled={disabled}
        onChangeText={setName}
        onSubmitEditing={use}
      />
      {name.trim() !== (chosen.customer ?? '') && (
        <Row>
          <Button label="Use this customer" variant="secondary" disabled={disabled} onPress={use} />
        </Row>
      )}
    </Section>
  );
}

/** What the file leaves open about how it is to be read. */
export function FileChoices(props: ChoiceProps): ReactElement {
  const { preview, chosen, disabled, onChoose } = props;
  return (
    <>
      {preview.sheets.length > 1 && (
        <Section title="Sheet" hint="One sheet is imported at a time.">
          <ChipChoice
            label="Sheet"
            options={preview.sheets.map((name) => ({ value: name, label: name }))}
            value={chosen.sheet ?? preview.sheet}
            disabled={disabled}
            onChange={(sheet) => onChoose({ sheet, mapping: {} })}
          />
        </Section>
      )}
      {preview.readings.length > 0 && <Readings {...props} />}
      {!preview.mapping.customer && <OneCustomer {...props} />}
      {(preview.hasAmbiguousDates || chosen.dateOrder) && (
        <Section title="Date order" hint="Some of the file’s dates can be read in two ways.">
          <ChipChoice
            label="Date order"
            options={DATE_ORDERS}
            value={chosen.dateOrder}
            disabled={disabled}
            onChange={(dateOrder) => onChoose({ dateOrder, answers: chosen.answers })}
          />
        </Section>
      )}
    </>
  );
}
