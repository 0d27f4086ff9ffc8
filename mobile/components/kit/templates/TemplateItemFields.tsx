import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { templateInput } from '@emw/core/records/templates';
import { FormChoice } from '@/components/kit/form/FormChoice';
import { FormText } from '@/components/kit/form/FormText';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ChevronDownIcon, ChevronUpIcon, TrashIcon } from '@/constants/icons';
import { useWriteLock } from '@/stores/session';

const READING_FIELDS = ['unit', 'min', 'max'];

interface TemplateItemFieldsProps {
  form: SchemaForm<typeof templateInput>;
  index: number;
  count: number;
  onMove: (to: number) => void;
  onRemove: () => void;
}

export function TemplateItemFields({
  form,
  index,
  count,
  onMove,
  onRemove,
}: TemplateItemFieldsProps): ReactElement {
  const path = `items.${index}` as const;
  const kind = useWatch({ control: form.fields.control, name: `${path}.kind` });
  const title = `Item ${index + 1}`;

  function clearUnlessReading(chosen: unknown): void {
    if (chosen === 'reading') return;
    for (const field of READING_FIELDS) form.fields.setValue(`${path}.${field}`, null);
  }

  const locked = useWriteLock() !== null;
  return (
    <Card role="group" aria-label={title} gap="md">
      <Row gap="xs">
        <Stack grow>
          <Text variant="strong">{title}</Text>
        </Stack>
        <IconButton
          icon={ChevronUpIcon}
          label="Move up"
          disabled={locked || index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ChevronDownIcon}
          label="Move down"
          disabled={locked || index === count - 1}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon={TrashIcon}
          label="Remove item"
          variant="dangerSoft"
          disabled={locked || count === 1}
          onPress={onRemove}
        />
      </Row>
      <FormText form={form} name={`${path}.label`} />
      <FormChoice form={form} name={`${path}.kind`} onChanged={clearUnlessReading} />
      {kind === 'reading' && (
        <Row wrap gap="md" align="flex-start">
          <FormText form={form} name={`${path}.unit`} autoCapitalize="none" style={styles.third} />
          <FormText form={form} name={`${path}.min`} style={styles.third} />
          <FormText form={form} name={`${path}.max`} style={styles.third} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ third: { flexGrow: 1, flexBasis: 190 } });
