import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { useIsPageRemoved } from '@/components/kit/removing/removable';
import type { ButtonVariant } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RecordList, type Column } from '@/components/ui/RecordList';
import { Section } from '@/components/ui/Section';
import type { IconType } from '@/constants/icons';
import type { RemoteList } from '@/lib/api/queries';

/** How one kind of record is listed: as table rows when wide, and as cards on phones. */
export interface Listing<Item> {
  icon: IconType;
  columns: readonly Column<Item>[];
  card: (item: Item) => ReactNode;
  hrefOf?: (item: Item) => Href;
  onPress?: (item: Item) => void;
}

export interface RemoteRecordsProps<Item> {
  title: string;
  list: RemoteList<Item>;
  listing: Listing<Item>;
  empty: { title: string; message?: string };
  /** The button that adds one. It sits in the empty state until there is a list. */
  add?: (variant: ButtonVariant) => ReactNode;
}

export function RemoteRecords<Item extends { id: string }>({
  title,
  list,
  listing: { icon, ...listing },
  empty,
  add,
  quiet,
}: RemoteRecordsProps<Item> & { quiet?: boolean }): ReactElement {
  return (
    <RemoteView remote={list} quiet={quiet}>
      {(items) => (
        <>
          <RecordList
            {...listing}
            label={title}
            items={items}
            keyOf={({ id }) => id}
            empty={<EmptyState {...empty} icon={icon} action={add?.('primary')} />}
          />
          <LoadMore list={list} />
        </>
      )}
    </RemoteView>
  );
}

/** A record's children, on its detail screen. */
export function RecordSection<Item extends { id: string }>(
  props: RemoteRecordsProps<Item>,
): ReactElement | null {
  const { title, list, add } = props;
  const count = list.data?.length || undefined;
  // They have left with it, which is not the same as there being none.
  if (useIsPageRemoved() && !count) return null;
  return (
    <Section
      title={title}
      count={list.loadMore ? undefined : count}
      action={count && add?.('soft')}
    >
      <RemoteRecords {...props} quiet={list.offline} />
    </Section>
  );
}
