import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Checkbox } from '@/components/ui/Toggle';
import { SearchIcon } from '@/constants/icons';
import { matchingOptions, type Option } from './options';
import { useField, type FieldProps } from './useField';

const SHOWN_AT_FIRST = 8;

/** Any number of options, as a list of their values. */
export function FormMultiSelect<Schema extends z.ZodObject>(
  props: FieldProps<Schema> & { options: readonly Option[] },
): ReactElement {
  const { options, disabled } = props;
  const { value, onChange, frame } = useField(props);
  const [search, setSearch] = useState('');
  const [expanded, setExpanded] = useState(false);
  const chosen = new Set(value as string[] | null | undefined);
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
    <FieldFrame {...frame}>
      {options.length > SHOWN_AT_FIRST && (
        <TextField
          label={`Search ${frame.label.toLowerCase()}`}
          hideLabel
          placeholder="Search"
          icon={SearchIcon}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Stack gap="none" role="group" aria-label={frame.label}>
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
    </FieldFrame>
  );
}
