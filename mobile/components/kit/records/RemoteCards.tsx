import { Fragment, type ReactElement, type ReactNode } from 'react';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import type { RemoteList } from '@/lib/api/queries';

interface RemoteCardsProps<Item> {
  list: RemoteList<Item>;
  card: (item: Item) => ReactNode;
  empty: ReactNode;
  /** Leaves out the stale notice, where the screen has its own. */
  quiet?: boolean;
}

/** A paged list whose items hold their own buttons, and so are cards at every width. */
export function RemoteCards<Item extends { id: string }>({
  list,
  card,
  empty,
  quiet,
}: RemoteCardsProps<Item>): ReactElement {
  return (
    <RemoteView remote={list} quiet={quiet}>
      {(items) => (
        <>
          {items.length === 0 && empty}
          {items.map((item) => (
            <Fragment key={item.id}>{card(item)}</Fragment>
          ))}
          <LoadMore list={list} />
        </>
      )}
    </RemoteView>
  );
}
