import type { ReactElement } from 'react';
import type { Delivery } from '@emw/core/records/emails';
import { proposalReferenceOf, type ProposalStatus } from '@emw/core/records/proposals';
import { joined } from '@emw/core/utils/text';
import { formatMoney } from '@emw/core/utils/money';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { placeOf } from '@/components/kit/requests/requestListing';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import * as icons from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { formatDate } from '@/lib/format';

export type Proposal = Labelled<'proposal'> & { delivery?: Delivery | null };

export const PROPOSAL_BADGES: Record<ProposalStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral', icon: icons.PencilIcon },
  sent: { label: 'Sent', tone: 'info', icon: icons.SendIcon },
  accepted: { label: 'Accepted', tone: 'success', icon: icons.CircleCheckIcon },
  declined: { label: 'Declined', tone: 'danger', icon: icons.CircleXIcon },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: icons.BanIcon },
};

export const proposalTotalOf = ({ total, currency }: Proposal): string =>
  formatMoney(total, currency);

/** A draft will be sent under its request's present title. */
export const proposalTitleOf = ({ status, title, labels }: Proposal): string =>
  (status === 'draft' && labels.requestId) || title;

export const badgeOf = ({ status, delivery }: Proposal): ReactElement =>
  delivery?.problem ? (
    <Badge label="Not emailed" tone="warning" />
  ) : (
    <Badge {...PROPOSAL_BADGES[status]} />
  );

/** Within a request's own screen, its title and place go without saying. */
export function proposalListingOf({ withRequest }: { withRequest: boolean }): Listing<Proposal> {
  const titleOf = (proposal: Proposal): string =>
    withRequest ? proposalTitleOf(proposal) : `Proposal ${proposalReferenceOf(proposal.number)}`;
  const detailOf = ({ number, sentAt }: Proposal): string =>
    joined([
      withRequest && proposalReferenceOf(number),
      sentAt ? `Sent ${formatDate(sentAt)}` : 'Not sent',
    ]);
  const nameOf = (proposal: Proposal): ReactElement => (
    <Stack gap="none">
      <Text variant="label">{titleOf(proposal)}</Text>
      <Text variant="small" color="muted">
        {detailOf(proposal)}
      </Text>
    </Stack>
  );
  return {
    icon: icons.FileTextIcon,
    columns: [
      { title: 'Proposal', cell: nameOf, flex: 4 },
      ...(withRequest ? [{ title: 'Customer and site', cell: placeOf, flex: 4 }] : []),
      { title: 'Status', cell: badgeOf, flex: withRequest ? 2 : 3 },
      { title: 'Total', cell: proposalTotalOf, flex: 3, align: 'right' },
    ],
    card: (proposal) => (
      <RecordSummary
        icon={icons.FileTextIcon}
        title={titleOf(proposal)}
        lines={[withRequest && placeOf(proposal), detailOf(proposal)]}
        badges={
          <>
            {badgeOf(proposal)}
            <Text variant="label">{proposalTotalOf(proposal)}</Text>
          </>
        }
      />
    ),
    hrefOf: ({ id }) => `/proposals/${id}`,
  };
}
