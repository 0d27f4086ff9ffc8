import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PartForm } from '@/components/kit/parts/PartForm';

export default function NewPartScreen(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
  return <PartForm requestId={requestId} />;
}
