import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { InvoicePackageDetail } from '@emw/core/business/invoicing';
import { PackageReview } from '@/components/kit/invoicing/PackageReview';
import { RemoteGate } from '@/components/kit/records/RecordGate';

export default function PackageRoute(): ReactElement {
  const path = `/invoice-packages/${encodeURIComponent(String(useLocalSearchParams().id))}`;
  return (
    <RemoteGate<InvoicePackageDetail> path={path} title="Package" back="/invoicing">
      {(detail, remote) => <PackageReview detail={detail} remote={remote} />}
    </RemoteGate>
  );
}
