import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompleteScreen } from '@/components/kit/report/CompleteScreen';
import { useDownloadedVisit } from '@/components/kit/visit/visitForm';
import { VisitNotDownloaded } from '@/components/kit/visit/VisitNotDownloaded';

export default function CompleteRoute(): ReactElement {
  const { id, sign } = useLocalSearchParams<{ id: string; sign?: string }>();
  const downloaded = useDownloadedVisit(id);
  return downloaded ? (
    <CompleteScreen downloaded={downloaded} signing={sign} />
  ) : (
    <VisitNotDownloaded visitId={id} />
  );
}
