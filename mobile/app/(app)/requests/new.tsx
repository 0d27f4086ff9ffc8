import type { ReactElement } from 'react';
import { OFFICE_ROLES } from '@emw/core/records/define';
import { CallForm } from '@/components/kit/calls/CallForm';
import { RequestForm } from '@/components/kit/requests/RequestForm';
import { useRole } from '@/stores/session';

export default function NewRequest(): ReactElement {
  return OFFICE_ROLES.includes(useRole()) ? <CallForm /> : <RequestForm />;
}
