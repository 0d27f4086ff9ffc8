import type { ComponentType, ReactElement } from 'react';
import { RemoteAbsence } from '@/components/kit/remote/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { useRemoteCall } from '@/lib/api/queries';

/** The planner alone needs the gesture and animation libraries, so a browser fetches them with it. */
async function loadPlanner(): Promise<ComponentType> {
  try {
    return (await import('@/components/kit/planner/Planner')).Planner;
  } catch (cause) {
    throw new Error('The planner did not load. Check the connection, or reload the page.', {
      cause,
    });
  }
}

export default function PlannerScreen(): ReactElement {
  // `lazy` would hold the screen back for 300 ms, and would never repeat a fetch that failed.
  const code = useRemoteCall(['planner code'], loadPlanner);
  const Planner = code.data;
  if (Planner) return <Planner />;
  return (
    <Screen eyebrow="Work" title="Planner" width="full">
      <RemoteAbsence remote={code} />
    </Screen>
  );
}
