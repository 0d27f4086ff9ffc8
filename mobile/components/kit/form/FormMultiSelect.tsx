import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row, Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Checkbox } from '@/components/ui/Toggle';
import { ChevronDownIcon, SearchIcon } from '@/constants/icons';
import { matchingOptions, type Option } from './options';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';

const SHOWN_AT_FIRST = 8;

interface MultiSelectProps {
  label: string;
  options: readonly Option[];
  value: readonly string[] | null | undefined;
  onChange: (values: string[]) => void;
  disabled?: boolean;
}

/** Any number of options, as a list of their values. */
export function MultiSelect(props: MultiSelectProps): ReactElement {
  const { label, options, value, onChange, disabled } = props;
  const [search, setSearch] = useState('');
  const [expanded, setExpanded] = useState(false);
  const chosen = new Set(value);
  const found = matchingOptions(options, search);
  const shown = found.filter(
    (option, index) => expanded || index < SHOWN_AT_FIRST || chosen.has(option.value),
  );
  const allChosen = found.every((option) => chosen.has(option.value));

  function tick(targets: readonly Option[], on: boolean): void {
    const next = new Set(chosen);
    for (const target of targets) next[on ? 'add' : 'delete'](target.value);
    onChange([...next]);
  }

  return (
    <>
      {options.length > SHOWN_AT_FIRST && (
        <TextField
          label={`Search ${label.toLowerCase()}`}
          hideLabel
          placeholder="Search"
          icon={SearchIcon}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Stack gap="none" role="group" aria-label={label}>
        {shown.map((option) => (
          <Checkbox
            key={option.value}
            label={option.label}
            hint={option.detail ?? undefined}
            value={chosen.has(option.value)}
            disabled={disabled}
            onChange={(on) => tick([option], on)}
          />
        ))}
      </Stack>
      {search !== '' && found.length === 0 && <Text color="muted">Nothing found.</Text>}
      {found.length > 2 && !disabled && (
        <Row wrap>
          <Button
            label={allChosen ? 'Select none' : `Select all ${found.length}`}
            variant="soft"
            onPress={() => tick(found, !allChosen)}
          />
          {shown.length < found.length && (
            <Button
              label={`Show ${found.length - shown.length} more`}
              variant="ghost"
              onPress={() => setExpanded(true)}
            />
          )}
        </Row>
      )}
    </>
  );
}

type FormMultiProps<Schema extends z.ZodObject> = FieldProps<Schema> &
  Pick<MultiSelectProps, 'options'>;

export function FormMultiSelect<Schema extends z.ZodObject>(
  props: FormMultiProps<Schema>,
): ReactElement {
  const { options, disabled } = props;
  const { value, onChange, frame } = useField(props);
  return (
    <FieldFrame {...frame}>
      <MultiSelect
        {...{ options, disabled, onChange }}
        label={frame.label}
        value={value as string[]}
      />
    </FieldFrame>
  );
}

/** The same in a sheet, for a list that usually stays empty. */
export function FormMultiPicker<Schema extends z.ZodObject>(
  props: FormMultiProps<Schema>,
): ReactElement {
  const { options } = props;
  const { value, onChange, frame } = useField(props);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = options.filter((option) => (value as string[]).includes(option.value));
  return (
    <FieldFrame {...frame} optional>
      <PickerBox
        field={frame}
        icon={ChevronDownIcon}
        text={chosen.map(({ label }) => label).join(', ') || undefined}
        disabled={props.disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={frame.label}
        onClose={close}
        footer={<Button label="Done" size="large" onPress={close} />}
      >
        <MultiSelect {...{ options, onChange }} label={frame.label} value={value as string[]} />
      </Sheet>
    </FieldFrame>
  );
}
