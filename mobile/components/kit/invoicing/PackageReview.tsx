import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  invoicePackageNameOf,
  NOT_AN_INVOICE,
  type InvoicePackageDetail,
} from '@emw/core/business/invoicing';
import { joined } from '@emw/core/utils/text';
import { ExportButton } from '@/components/kit/exports/ExportButton';
import { formatPeriod } from '@/components/kit/exports/PeriodPicker';
import { StaleNotice } from '@/components/kit/remote/RemoteView';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CheckIcon, TrashIcon } from '@/constants/icons';
import { deleteJson, postJson } from '@/lib/api/json';
import type { Remote } from '@/lib/api/queries';
import { saveExport } from '@/lib/api/saveExport';
import { formatCount, formatDate } from '@/lib/format';
import { PACKAGE_BADGES } from './PackageList';
import { TotalsCard, WorkLines } from './WorkLines';

export function PackageReview({
  detail,
  remote,
}: {
  detail: InvoicePackageDetail;
  remote: Remote<unknown>;
}): ReactElement {
  const { id, status, rev, isOutdated, items, reviewedAt, reviewerName, exportedAt } = detail;
  const path = `/invoice-packages/${id}`;
  const flagged = items.filter(({ flags }) => flags.length > 0).length;

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: 'Discard this package?',
      message: 'Its work stays as it is, and can go into a new package.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (!agreed) return;
    await deleteJson(path);
    router.replace('/invoicing');
  }

  const nextStep =
    status === 'draft' ? (
      <ExportButton
        label="Mark reviewed"
        icon={CheckIcon}
        size="large"
        failure="The review could not be saved"
        run={() => postJson(`${path}/review`, { rev }).finally(remote.retry)}
      />
    ) : (
      <Row align="flex-start">
        {['csv', 'pdf'].map((format) => (
          <ExportButton
            key={format}
            label={`Export ${format.toUpperCase()}`}
            size="large"
            grow
            run={() => saveExport(`${path}/export.${format}`).finally(remote.retry)}
          />
        ))}
      </Row>
    );

  return (
    <Screen
      title={invoicePackageNameOf(detail)}
      subtitle={formatPeriod(detail)}
      back="/invoicing"
      width="form"
      onRefresh={remote.retry}
      footer={nextStep}
    >
      <StaleNotice remote={remote} />
      <Row wrap>
        <Badge {...PACKAGE_BADGES[status]} />
        <Text variant="small" color="muted">
          {joined([
            reviewedAt && `Reviewed by ${reviewerName} on ${formatDate(reviewedAt)}`,
            exportedAt && `First exported on ${formatDate(exportedAt)}`,
          ])}
        </Text>
      </Row>
      <TotalsCard totals={detail.totals} />
      {isOutdated && (
        <Banner
          tone="warning"
          title="Review it again"
          message="Some of its work has been corrected. The totals are those of today, and marking it reviewed keeps them. A removed line is left out."
        />
      )}
      {flagged > 0 && !isOutdated && (
        <Banner
          tone="warning"
          title={formatCount(flagged, 'flagged line')}
          message="The totals count every line as the package keeps it. Flags are printed in both exports."
        />
      )}
      <WorkLines lines={items} />
      <Text variant="small" color="muted">
        {NOT_AN_INVOICE}
      </Text>
      {status !== 'exported' && (
        <ExportButton
          label="Discard package"
          icon={TrashIcon}
          variant="dangerSoft"
          failure="The package could not be discarded"
          run={discard}
        />
      )}
    </Screen>
  );
}
