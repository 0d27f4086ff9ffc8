import type { ReactElement } from 'react';
import { RecordGate } from '@/components/kit/records/RecordGate';
import { RequestForm } from '@/components/kit/requests/RequestForm';

export default function EditRequestScreen(): ReactElement {
  return (
    <RecordGate type="request" back="/requests">
      {(request) => <RequestForm request={request} />}
    </RecordGate>
  );
}
