import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompleteScreen } from '@/components/kit/report/CompleteScreen';
import { useHeldVisit } from '@/components/kit/visit/visitForm';
import { VisitNotHeld } from '@/components/kit/visit/VisitNotHeld';

export default function CompleteRoute(): ReactElement {
  const { id, sign } = useLocalSearchParams<{ id: string; sign?: string }>();
  const held = useHeldVisit(id);
  return held ? <CompleteScreen held={held} signing={sign} /> : <VisitNotHeld visitId={id} />;
}
