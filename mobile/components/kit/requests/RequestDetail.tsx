import type { ReactElement } from 'react';
import { requestReferenceOf } from '@emw/core/records/names';
import { PRIORITY_NAMES } from '@emw/core/records/work';
import { agreedWorkTextOf } from '@emw/core/rules/requestState';
import { FollowUpSection } from '@/components/kit/followUps/FollowUpSection';
import { PartSection } from '@/components/kit/parts/PartSection';
import { VisitSection } from '@/components/kit/planning/VisitSection';
import { ProposalSection } from '@/components/kit/proposals/ProposalSection';
import { factsOf, recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { EditButton } from '@/components/kit/records/WriteButtons';
import { Badge } from '@/components/ui/Badge';
import { formatDateTime } from '@/lib/format';
import { CancelRequest } from './CancelRequest';
import { ClosingButton } from './ClosingButton';
import { statusBadgeOf } from './requestBadges';
import { placeOf } from './requestListing';
import { RequestPhotos } from './RequestPhotos';
import { RequestUnits } from './RequestUnits';
import { VisitNeedBanner } from './VisitNeedBanner';

export function RequestDetail({ record: request, remote }: RecordProps<'request'>): ReactElement {
  const { cancelReason, closedAt } = request;
  const reference = requestReferenceOf(request.number);
  return (
    <RecordDetailScreen
      title={request.title}
      subtitle={`Request ${reference}`}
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
          status: <Badge {...statusBadgeOf(request)} />,
          priority: PRIORITY_NAMES[request.priority],
          siteId: recordLink(placeOf(request), `/sites/${request.siteId}`),
          equipmentIds: request.equipmentIds.length > 0 && <RequestUnits request={request} />,
        }),
        { label: 'Agreed work', value: agreedWorkTextOf(request), full: true },
        { label: 'Opened', value: formatDateTime(request.createdAt) },
        {
          label: cancelReason ? 'Cancelled on' : 'Closed',
          value: closedAt && formatDateTime(closedAt),
        },
        { label: 'Reason for cancelling', value: cancelReason, full: true },
      ]}
    >
      <FollowUpSection by="requestId" id={request.id} />
      <RequestPhotos requestId={request.id} />
      <VisitNeedBanner request={request} />
      <VisitSection request={request} />
      <PartSection request={request} />
      <ProposalSection request={request} />
      <CancelRequest request={request} />
    </RecordDetailScreen>
  );
}
