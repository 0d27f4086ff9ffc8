import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState, LoadingState } from '@/components/ui/LoadStates';
import { SearchIcon, WifiOffIcon } from '@/constants/icons';
import type { Remote } from '@/lib/api/queries';

/** Stands in for data that has not arrived, and says why. */
export function RemoteAbsence({
  remote: { offline, problem, fetching, retry },
}: {
  remote: Remote<unknown>;
}): ReactElement {
  if (offline) {
    return (
      <EmptyState
        icon={WifiOffIcon}
        tone="neutral"
        title="You are offline"
        message="This needs a connection, and will load when you have one. Downloaded visits are in My day."
      />
    );
  }
  if (!problem || fetching) return <LoadingState />;
  if (problem.status === 404) {
    return (
      <EmptyState
        icon={SearchIcon}
        tone="neutral"
        title="Not found"
        message="Your workspace has nothing at this address."
      />
    );
  }
  return <ErrorState message={problem.message} onRetry={retry} />;
}

/** Says that what is shown was read earlier, and why it could not be read again. */
export function StaleNotice({
  remote: { offline, problem, retry },
}: {
  remote: Remote<unknown>;
}): ReactElement | null {
  if (offline)
    return (
      <Banner
        tone="neutral"
        icon={WifiOffIcon}
        message="You are offline, so this may be out of date."
      />
    );
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      title="This may be out of date"
      message={problem.message}
      action={<Button label="Try again" variant="secondary" onPress={retry} />}
    />
  );
}

interface RemoteViewProps<T> {
  remote: Remote<T>;
  /** Leaves out the stale notice, where the screen has its own. */
  quiet?: boolean;
  children: (data: T) => ReactNode;
}

export function RemoteView<T>({ remote, quiet, children }: RemoteViewProps<T>): ReactElement {
  if (remote.data === undefined) return <RemoteAbsence remote={remote} />;
  return (
    <>
      {!quiet && <StaleNotice remote={remote} />}
      {children(remote.data)}
    </>
  );
}
