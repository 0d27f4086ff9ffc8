import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VersionsScreen } from '@/components/kit/report/VersionsScreen';
import { useHeldVisit } from '@/components/kit/visit/visitForm';
import { VisitNotHeld } from '@/components/kit/visit/VisitNotHeld';

export default function ReportsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const held = useHeldVisit(id);
  return held ? <VersionsScreen held={held} /> : <VisitNotHeld visitId={id} />;
}
