import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { SearchIcon } from '@/constants/icons';
import { useSettled } from '@/lib/useSettled';
import { RemoteRecords, type RemoteRecordsProps } from './RemoteRecords';

export interface ListSearch {
  typed: string;
  onType: (text: string) => void;
  /** What to ask the server for. */
  q: string | undefined;
}

/** A list's search, kept in the address so that it survives a reload and Back. */
export function useListSearch(): ListSearch {
  const [typed, setTyped] = useState(String(useLocalSearchParams().q ?? ''));
  function onType(text: string): void {
    setTyped(text);
    router.setParams({ q: text || undefined });
  }
  return { typed, onType, q: useSettled(typed.trim()) || undefined };
}

interface RecordListScreenProps<Item> extends RemoteRecordsProps<Item> {
  eyebrow: string;
  search?: ListSearch & { placeholder: string };
  filters?: ReactNode;
  /** The filters leave some out, so an empty list does not mean that there are none. */
  isFiltered?: boolean;
  footer?: ReactNode;
}

export function RecordListScreen<Item extends { id: string }>({
  eyebrow,
  search,
  filters,
  isFiltered,
  footer,
  ...records
}: RecordListScreenProps<Item>): ReactElement {
  const { title, list, add } = records;
  const isBare = list.data?.length === 0 && !search?.q && !isFiltered;
  const noMatch = (search?.q || isFiltered) && {
    empty: {
      title: 'Nothing found',
      message: isFiltered ? 'Try fewer filters.' : 'Check the spelling, or try fewer words.',
    },
    add: undefined,
  };
  return (
    <Screen
      title={title}
      eyebrow={eyebrow}
      actions={!isBare && add?.('onDark')}
      footer={footer}
      onRefresh={list.retry}
    >
      {search && (!isBare || search.typed !== '') && (
        <TextField
          label={`Search ${title.toLowerCase()}`}
          hideLabel
          icon={SearchIcon}
          placeholder={search.placeholder}
          autoCorrect={false}
          value={search.typed}
          onChangeText={search.onType}
        />
      )}
      {filters}
      <RemoteRecords {...records} {...noMatch} />
    </Screen>
  );
}
