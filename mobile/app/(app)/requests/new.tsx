import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestForm } from '@/components/kit/requests/RequestForm';

export default function NewRequestScreen(): ReactElement {
  const { siteId, unitId } = useLocalSearchParams<{ siteId?: string; unitId?: string }>();
  return <RequestForm siteId={siteId} unitId={unitId} />;
}
