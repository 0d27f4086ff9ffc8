import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VisitScreen } from '@/components/kit/visit/VisitScreen';

export default function VisitRoute(): ReactElement {
  return <VisitScreen visitId={useLocalSearchParams<{ id: string }>().id} />;
}
