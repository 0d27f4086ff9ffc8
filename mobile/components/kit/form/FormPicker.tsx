import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import type { RecordType } from '@emw/core/records/registry';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { CheckIcon, ChevronDownIcon, SearchIcon } from '@/constants/icons';
import type { Params } from '@/lib/api/queries';
import { useRecord, useRecords, type Labelled } from '@/lib/api/records';
import { useSettled } from '@/lib/useSettled';
import { matchingOptions, type Option } from './options';
import { PickerBox } from './PickerBox';
import { useField, type FieldProps } from './useField';
import type { SchemaForm } from './useSchemaForm';

const MOST_SHOWN = 50;
const SEARCH_FROM = 8;

interface PickerProps<Schema extends z.ZodObject> extends FieldProps<Schema> {
  /** Runs after the person has chosen something else. */
  onChanged?: (value: string | null) => void;
}

interface PickerShellProps<Schema extends z.ZodObject> extends PickerProps<Schema> {
  chosenLabel: string | undefined;
  searchable: boolean;
  list: (search: string, choose: (value: string) => void) => ReactNode;
}

function PickerShell<Schema extends z.ZodObject>(props: PickerShellProps<Schema>): ReactElement {
  const { value, onChange, frame } = useField(props);
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');

  function choose(next: string | null): void {
    setOpen(false);
    setSearch('');
    if (next === value) return;
    onChange(next);
    props.onChanged?.(next);
  }

  return (
    <FieldFrame {...frame}>
      <PickerBox
        field={frame}
        icon={ChevronDownIcon}
        text={props.chosenLabel}
        disabled={props.disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={frame.label}
        onClose={() => setOpen(false)}
        footer={
          frame.optional && value ? (
            <Button label="Choose none" variant="ghost" onPress={() => choose(null)} />
          ) : null
        }
      >
        {props.searchable && (
          <TextField
            label="Search"
            hideLabel
            placeholder="Search"
            icon={SearchIcon}
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        )}
        {open && props.list(search, choose)}
      </Sheet>
    </FieldFrame>
  );
}

function useChosen({ form, name }: { form: SchemaForm; name: string }): string | undefined {
  return useWatch({ control: form.fields.control, name });
}

interface OptionRowsProps {
  options: readonly Option[];
  chosen: unknown;
  hasMore: boolean;
  onChoose: (value: string) => void;
}

function OptionRows({ options, chosen, hasMore, onChoose }: OptionRowsProps): ReactElement {
  if (options.length === 0) return <Text color="muted">Nothing found.</Text>;
  return (
    <>
      <ListGroup>
        {options.map(({ value, label, detail }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={detail}
            icon={value === chosen ? CheckIcon : undefined}
            onPress={() => onChoose(value)}
          />
        ))}
      </ListGroup>
      {hasMore && (
        <Text variant="small" color="muted">
          Search to find the others.
        </Text>
      )}
    </>
  );
}

interface AtHand<T extends RecordType> {
  options: readonly Option[];
  /** Searched on the server and listed under the options, which never wait for it. */
  further?: RecordSource<T>;
}

/** One of many options that are at hand, so it works offline. */
export function FormPicker<Schema extends z.ZodObject, T extends RecordType>({
  options,
  further,
  ...field
}: PickerProps<Schema> & AtHand<T>): ReactElement {
  const chosen = useChosen(field);
  const unlisted = further ? 'Downloading…' : 'No longer listed';
  return (
    <PickerShell
      {...field}
      chosenLabel={
        options.find(({ value }) => value === chosen)?.label ?? (chosen ? unlisted : undefined)
      }
      searchable={options.length >= SEARCH_FROM || Boolean(further)}
      list={(search, choose) => {
        const found = matchingOptions(options, search);
        return (
          <>
            {(found.length > 0 || !further) && (
              <OptionRows
                options={found.slice(0, MOST_SHOWN)}
                chosen={chosen}
                hasMore={found.length > MOST_SHOWN}
                onChoose={choose}
              />
            )}
            {further && (
              <FoundRecords {...{ ...further, search, chosen }} besides={found} onChoose={choose} />
            )}
          </>
        );
      }}
    />
  );
}

export interface RecordSource<T extends RecordType> {
  type: T;
  filters?: Params;
  describe: (record: Labelled<T>) => Omit<Option, 'value'>;
}

function FoundRecords<T extends RecordType>({
  type,
  filters,
  describe,
  search,
  besides = [],
  ...rows
}: RecordSource<T> &
  Pick<OptionRowsProps, 'chosen' | 'onChoose'> & {
    search: string;
    besides?: readonly Option[];
  }): ReactElement {
  const q = useSettled(search.trim()) || undefined;
  const found = useRecords(type, { ...filters, q, limit: MOST_SHOWN });
  return (
    <RemoteView remote={found}>
      {(records) => {
        const options = records
          .filter(({ id }) => !besides.some(({ value }) => value === id))
          .map((record) => ({ value: record.id, ...describe(record) }));
        if (options.length === 0 && besides.length > 0) return null;
        return <OptionRows {...rows} options={options} hasMore={found.loadMore !== null} />;
      }}
    </RemoteView>
  );
}

/** Another record, searched on the server. */
export function FormRecordPicker<Schema extends z.ZodObject, T extends RecordType>({
  type,
  filters,
  describe,
  ...field
}: PickerProps<Schema> & RecordSource<T>): ReactElement {
  const chosen = useChosen(field);
  const record = useRecord(type, chosen).data;
  return (
    <PickerShell
      {...field}
      chosenLabel={record ? describe(record).label : chosen ? '…' : undefined}
      searchable
      list={(search, choose) => (
        <FoundRecords {...{ type, filters, describe, search, chosen }} onChoose={choose} />
      )}
    />
  );
}
