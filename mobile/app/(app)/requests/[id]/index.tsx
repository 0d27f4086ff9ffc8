import type { ReactElement } from 'react';
import { RecordGate } from '@/components/kit/records/RecordGate';
import { RequestDetail } from '@/components/kit/requests/RequestDetail';

export default function RequestScreen(): ReactElement {
  return (
    <RecordGate type="request" back="/requests">
      {(request, remote) => <RequestDetail request={request} remote={remote} />}
    </RecordGate>
  );
}
