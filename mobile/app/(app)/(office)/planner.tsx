import { lazy, Suspense, type ReactElement } from 'react';
import { LoadingState } from '@/components/ui/LoadStates';

// The planner alone needs the gesture and animation libraries, so a browser fetches them with it.
const Planner = lazy(async () => ({
  default: (await import('@/components/kit/planner/Planner')).Planner,
}));

export default function PlannerScreen(): ReactElement {
  return (
    <Suspense fallback={<LoadingState />}>
      <Planner />
    </Suspense>
  );
}
