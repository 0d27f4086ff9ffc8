import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { WEEKDAYS, type OpeningPeriod } from '@emw/core/records/register';
import { FormChoice } from '@/components/kit/form/FormChoice';
import { FormText } from '@/components/kit/form/FormText';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PlusIcon } from '@/constants/icons';

const DAYS = WEEKDAYS.map((label, index) => ({ label, value: index + 1 }));
const HALF = { flex: 1 };

/** A day may have several periods. Each new one repeats the last on the following day. */
export function FormOpeningHours({
  form,
  name,
}: {
  form: SchemaForm;
  name: 'openingHours';
}): ReactElement {
  const { control } = form.fields;
  const { fields: periods, append, remove } = useFieldArray({ control, name });
  useFormState({ control, name });
  function add(): void {
    const last: OpeningPeriod | undefined = form.fields.getValues(name)?.at(-1);
    append(
      { opens: '08:00', closes: '17:00', ...last, weekday: ((last?.weekday ?? 0) % 7) + 1 },
      { shouldFocus: false },
    );
  }
  return (
    <Section title="Opening hours">
      <Text color="muted">
        A visit planned outside them is flagged. With none, any time will do.
      </Text>
      {periods.map(({ id }, index) => (
        <Card key={id} gap="md" role="group" aria-label={`Period ${index + 1}`}>
          <FormChoice form={form} name={`${name}.${index}.weekday`} label="Day" options={DAYS} />
          <Row align="flex-start">
            <FormText form={form} name={`${name}.${index}.opens`} label="Opens" style={HALF} />
            <FormText form={form} name={`${name}.${index}.closes`} label="Closes" style={HALF} />
          </Row>
          <WriteButton label="Remove" variant="ghost" onPress={() => remove(index)} />
        </Card>
      ))}
      <WriteButton label="Add opening hours" icon={PlusIcon} variant="secondary" onPress={add} />
    </Section>
  );
}
