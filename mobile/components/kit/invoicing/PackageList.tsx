import type { ReactElement } from 'react';
import { invoicePackageNameOf, type InvoicePackage } from '@emw/core/business/invoicing';
import { joined } from '@emw/core/utils/text';
import { formatPeriod } from '@/components/kit/exports/PeriodPicker';
import { RecordListScreen } from '@/components/kit/records/RecordListScreen';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { PlusIcon, ReceiptIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import { proposalSumsOf } from './WorkLines';

export const PACKAGE_BADGES: Record<InvoicePackage['status'], BadgeProps> = {
  draft: { label: 'To review', tone: 'warning' },
  reviewed: { label: 'Reviewed', tone: 'info' },
  exported: { label: 'Exported', tone: 'success' },
};

const badgeOf = ({ status }: InvoicePackage): ReactElement => <Badge {...PACKAGE_BADGES[status]} />;
const contentsOf = ({ totals }: InvoicePackage): string =>
  joined([`${totals.hours} h`, proposalSumsOf(totals)]);

const packageListing: Listing<InvoicePackage> = {
  icon: ReceiptIcon,
  columns: [
    { title: 'Package', cell: invoicePackageNameOf },
    { title: 'Period', cell: formatPeriod, flex: 2 },
    { title: 'Hours and proposals', cell: contentsOf, flex: 2 },
    { title: 'Status', cell: badgeOf },
  ],
  card: (item) => (
    <RecordSummary
      icon={ReceiptIcon}
      title={invoicePackageNameOf(item)}
      lines={[formatPeriod(item), contentsOf(item)]}
      badges={badgeOf(item)}
    />
  ),
  hrefOf: ({ id }) => `/invoicing/${id}`,
};

export function PackageList(): ReactElement {
  return (
    <RecordListScreen
      eyebrow="Business"
      title="Invoicing"
      list={useRemoteList<InvoicePackage>('/invoice-packages')}
      listing={packageListing}
      empty={{
        title: 'No packages yet',
        message:
          "A package gathers a period's hours, parts and accepted proposals for your invoicing system.",
      }}
      add={(variant) => (
        <Button label="New package" icon={PlusIcon} href="/invoicing/new" variant={variant} />
      )}
    />
  );
}
