import type { ReactElement } from 'react';
import type { Delivery } from '@emw/core/records/emails';
import { useRemote } from '@/lib/api/queries';
import { DeliveryNotice, useFollowDelivery } from './DeliveryNotice';

/** Says so while the code that verifies this account has not gone. */
export function CodeNotice(): ReactElement {
  const { data, retry } = useRemote<{ delivery: Delivery | null }>('/auth/code');
  // Also once it has gone or failed, since "Resend code" may ask for another.
  useFollowDelivery(true, retry);
  return (
    <DeliveryNotice
      delivery={data?.delivery}
      advice="Ask for a new code, or use another account if the address is wrong."
    />
  );
}
