import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen } from '@/components/kit/history/HistoryScreen';

type Address = { id: string; recordType?: string; recordId?: string; field?: string };

export default function VisitHistory(): ReactElement {
  const { id, recordType, recordId, field } = useLocalSearchParams<Address>();
  const of = recordId ? { recordType, recordId, field } : { visitId: id };
  return <HistoryScreen of={of} back={`/visits/${id}`} />;
}
