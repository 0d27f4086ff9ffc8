import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HistoryScreen } from '@/components/kit/history/HistoryScreen';

type Address = { recordType: string; recordId: string; field?: string };

export default function RecordHistory(): ReactElement {
  const { recordType, recordId, field } = useLocalSearchParams<Address>();
  return <HistoryScreen of={{ recordType, recordId, field }} back="/day" />;
}
