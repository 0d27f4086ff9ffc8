import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { currency as currencyField } from '@emw/core/records/fields';
import {
  MOST_PROPOSAL_LINES,
  proposalLine,
  type proposal,
  type ProposalLine,
} from '@emw/core/records/proposals';
import { formatMoney, totalOf } from '@emw/core/utils/money';
import { FormText } from '@/components/kit/form/FormText';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { PlusIcon, TrashIcon } from '@/constants/icons';
import { useWriteLock } from '@/stores/session';
import { TotalRow } from './ProposalLines';

export const BLANK_LINE: ProposalLine = { text: '', qty: '1', unitPrice: '' };

interface LineFieldsProps {
  form: SchemaForm<typeof proposal.schema>;
}

const prices = proposalLine.omit({ text: true }).array();

/** Never a partial sum, which could pass for the total. */
function RunningTotal({ form }: LineFieldsProps): ReactElement {
  const typed = useWatch({ control: form.fields.control, name: ['lines', 'currency'] });
  const lines = prices.safeParse(typed[0]).data;
  const currency = currencyField.safeParse(typed[1]).data;
  return (
    <Card accent>
      {lines && currency ? (
        <TotalRow total={formatMoney(totalOf(lines, currency), currency)} />
      ) : (
        <Text color="muted">The total shows once every line has a quantity and a price.</Text>
      )}
    </Card>
  );
}

export function ProposalLineFields({
  form,
  focusesPrice,
}: LineFieldsProps & { focusesPrice?: boolean }): ReactElement {
  const isLocked = useWriteLock() !== null;
  const { fields, append, remove } = useFieldArray({ control: form.fields.control, name: 'lines' });
  const isFull = fields.length >= MOST_PROPOSAL_LINES;
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={`Line ${index + 1}`} gap="md">
          <Row>
            <Stack grow>
              <Text variant="strong">Line {index + 1}</Text>
            </Stack>
            <IconButton
              icon={TrashIcon}
              label="Remove line"
              variant="dangerSoft"
              disabled={fields.length === 1 || isLocked}
              onPress={() => remove(index)}
            />
          </Row>
          <FormText form={form} name={`lines.${index}.text`} label="Description" />
          <Row gap="md" align="flex-start">
            <FormText
              form={form}
              name={`lines.${index}.qty`}
              label="Quantity"
              kind="decimal"
              style={styles.half}
            />
            <FormText
              form={form}
              name={`lines.${index}.unitPrice`}
              label="Unit price"
              autoFocus={focusesPrice && index === 0}
              kind="decimal"
              style={styles.half}
            />
          </Row>
        </Card>
      ))}
      <WriteButton
        label="Add line"
        icon={PlusIcon}
        variant="secondary"
        disabledReason={isFull ? `A proposal holds at most ${MOST_PROPOSAL_LINES} lines.` : null}
        onPress={() => append(BLANK_LINE, { focusName: `lines.${fields.length}.text` })}
      />
      <RunningTotal form={form} />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
