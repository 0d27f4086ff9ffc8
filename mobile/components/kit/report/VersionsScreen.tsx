import { useMemo, type ReactElement } from 'react';
import { versionsOf } from '@emw/core/sync/device/report/downloaded';
import type { DownloadedVisit } from '@emw/core/sync/device/visits';
import { SyncPill } from '@/components/kit/sync/SyncPill';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { FileTextIcon } from '@/constants/icons';
import { device, useDevice } from '@/stores/device';
import { ReportActions } from './ReportActions';
import { ReportBanner } from './ReportBanner';
import { VersionCard } from './VersionCard';

export function VersionsScreen({
  downloaded: { id, request },
}: {
  downloaded: DownloadedVisit;
}): ReactElement {
  const records = useDevice(({ view }) =>
    view
      .where('report', 'visitId', id)
      .flatMap((report) => [report, ...view.where('signature', 'reportVersionId', report.id)]),
  );
  const versions = useMemo(() => records && versionsOf(device().view, id).reverse(), [records, id]);
  return (
    <Screen
      title="Reports"
      subtitle={request.title}
      back={`/visits/${id}`}
      status={<SyncPill />}
      width="form"
      footer={<ReportActions visitId={id} linksToReports={false} />}
    >
      <ReportBanner visitId={id} />
      {versions.length === 0 && (
        <EmptyState
          icon={FileTextIcon}
          title="No report yet"
          message="Complete the visit to issue its first report."
        />
      )}
      {versions.map((version) => (
        <VersionCard key={version.id} version={version} all={versions} />
      ))}
    </Screen>
  );
}
