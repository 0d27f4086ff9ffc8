import { Fragment, type ReactElement } from 'react';
import { requestReferenceOf, unitNameOf } from '@emw/core/records/names';
import { PRIORITY_NAMES } from '@emw/core/records/work';
import { PartSection } from '@/components/kit/parts/PartSection';
import { VisitSection } from '@/components/kit/planning/VisitSection';
import { ProposalSection } from '@/components/kit/proposals/ProposalSection';
import { factsOf, recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { EditButton } from '@/components/kit/records/WriteButtons';
import { Badge } from '@/components/ui/Badge';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/lib/api/records';
import { formatDateTime } from '@/lib/format';
import { ClosingButton } from './ClosingButton';
import { REQUEST_STATUS_BADGES } from './requestBadges';
import { placeOf } from './requestListing';
import { RequestPhotos } from './RequestPhotos';

const UNITS_NAMED = 8;

export function RequestDetail({ record: request, remote }: RecordProps<'request'>): ReactElement {
  const { equipmentIds } = request;
  const named = equipmentIds.slice(0, UNITS_NAMED);
  const units = useRecords('equipment', named.length > 0 ? { id: named.join() } : null).data;
  const others = equipmentIds.length - named.length;
  const unitLinks = named.length > 0 && units && (
    <Stack gap="lg">
      {units.map((unit) => (
        <Fragment key={unit.id}>{recordLink(unitNameOf(unit), `/equipment/${unit.id}`)}</Fragment>
      ))}
      {others > 0 && <Text>and {others} more</Text>}
    </Stack>
  );
  return (
    <RecordDetailScreen
      title={request.title}
      subtitle={`Request ${requestReferenceOf(request.number)}`}
      back="/requests"
      actions={
        <>
          <EditButton type="request" record={request} />
          <ClosingButton request={request} />
        </>
      }
      remote={remote}
      facts={[
        ...factsOf('request', request, {
          title: null,
          status: <Badge {...REQUEST_STATUS_BADGES[request.status]} />,
          priority: PRIORITY_NAMES[request.priority],
          siteId: recordLink(placeOf(request), `/sites/${request.siteId}`),
          equipmentIds: unitLinks,
        }),
        { label: 'Opened', value: formatDateTime(request.createdAt) },
        { label: 'Closed', value: request.closedAt && formatDateTime(request.closedAt) },
      ]}
    >
      <RequestPhotos requestId={request.id} />
      <VisitSection request={request} />
      <PartSection request={request} />
      <ProposalSection request={request} />
    </RecordDetailScreen>
  );
}
