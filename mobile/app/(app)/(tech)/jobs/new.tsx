import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewJobScreen } from '@/components/kit/visit/NewJobScreen';

export default function NewJobRoute(): ReactElement {
  return <NewJobScreen atSite={useLocalSearchParams<{ siteId?: string }>().siteId} />;
}
