import { useLocalSearchParams, type Href } from 'expo-router';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { definitionOf, type RecordType } from '@emw/core/records/registry';
import { RemoteAbsence } from '@/components/kit/remote/RemoteView';
import { PageRecordContext } from '@/components/kit/removing/removable';
import { Screen } from '@/components/ui/Screen';
import { useRemote, type Remote } from '@/lib/api/queries';
import { pathOf, type Labelled } from '@/lib/api/records';

interface RemoteGateProps<T> {
  path: string;
  /** The screen's title until the data is there. */
  title: string;
  back: Href;
  children: (data: T, remote: Remote<T>) => ReactNode;
}

/** A whole screen that waits for one read. */
export function RemoteGate<T>({ path, title, back, children }: RemoteGateProps<T>): ReactElement {
  const remote = useRemote<T>(path);
  if (remote.data !== undefined)
    return <Fragment key={path}>{children(remote.data, remote)}</Fragment>;
  return (
    <Screen title={title} back={back}>
      <RemoteAbsence remote={remote} />
    </Screen>
  );
}

export interface RecordProps<T extends RecordType> {
  record: Labelled<T>;
  remote: Remote<unknown>;
}

/** A route that waits for the record whose id the address holds as `param`, then draws `View`. */
export function recordRoute<T extends RecordType>(
  type: T,
  back: Href,
  View: ComponentType<RecordProps<T>>,
  param = 'id',
): () => ReactElement {
  return function RecordRoute() {
    const path = pathOf(type, String(useLocalSearchParams()[param]));
    return (
      <RemoteGate<Labelled<T>> path={path} title={definitionOf(type).label} back={back}>
        {(record, remote) => (
          <PageRecordContext value={{ type, id: record.id, removedWith: record.removedWith }}>
            <View record={record} remote={remote} />
          </PageRecordContext>
        )}
      </RemoteGate>
    );
  };
}
