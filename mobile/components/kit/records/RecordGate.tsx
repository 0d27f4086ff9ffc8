import { useLocalSearchParams, type Href } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { definitionOf, type RecordType } from '@emw/core/records/registry';
import { RemoteAbsence } from '@/components/kit/remote/RemoteView';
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

interface RecordGateProps<T extends RecordType> extends Pick<
  RemoteGateProps<Labelled<T>>,
  'back' | 'children'
> {
  type: T;
  /** The parameter of the address that holds its id. */
  param?: string;
}

/** Waits for the record that the address names. */
export function RecordGate<T extends RecordType>({
  type,
  param = 'id',
  ...gate
}: RecordGateProps<T>): ReactElement {
  const id = String(useLocalSearchParams()[param]);
  return <RemoteGate {...gate} path={pathOf(type, id)} title={definitionOf(type).label} />;
}
