import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VersionsScreen } from '@/components/kit/report/VersionsScreen';
import { useDownloadedVisit } from '@/components/kit/visit/visitForm';
import { VisitNotDownloaded } from '@/components/kit/visit/VisitNotDownloaded';

export default function ReportsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const downloaded = useDownloadedVisit(id);
  return downloaded ? (
    <VersionsScreen downloaded={downloaded} />
  ) : (
    <VisitNotDownloaded visitId={id} />
  );
}
