import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { requestReferenceOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { Badge } from '@/components/ui/Badge';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ClipboardListIcon, ClockIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';
import { formatDay } from '@/lib/format';
import { statusBadgeOf } from './requestBadges';

type ListedRequest = Labelled<'request'>;

export const placeOf = ({ labels }: Pick<ListedRequest, 'labels'>): string =>
  joined([labels.customerId, labels.siteId]);

export const referenceOf = ({ number, dueAt, status }: ListedRequest): string =>
  joined([requestReferenceOf(number), status !== 'closed' && dueAt && `Due: ${formatDay(dueAt)}`]);

const badgesOf = ({ status, cancelReason, priority, dueAt }: ListedRequest): ReactElement => (
  <Row wrap gap="xs" style={styles.badges}>
    <Badge {...statusBadgeOf({ status, cancelReason })} />
    {priority === 'high' && status !== 'closed' && <Badge label="High priority" tone="danger" />}
    {status !== 'closed' &&
      status !== 'ready_to_close' &&
      dueAt &&
      Date.parse(dueAt) < Date.now() && <Badge label="Overdue" tone="danger" icon={ClockIcon} />}
  </Row>
);

const titleOf = (request: ListedRequest): ReactElement => (
  <Stack gap="none">
    <Text variant="label">{request.title}</Text>
    <Text variant="small" color="muted">
      {referenceOf(request)}
    </Text>
  </Stack>
);

/** Within one site's own screens, the place goes without saying. */
export const requestListingOf = <Request extends ListedRequest>({
  withPlace,
  nextOf,
}: {
  withPlace: boolean;
  /** What comes next, for a list that knows. */
  nextOf?: (request: Request) => string;
}): Listing<Request> => ({
  icon: ClipboardListIcon,
  columns: [
    { title: 'Request', cell: titleOf, flex: 4 },
    ...(withPlace ? [{ title: 'Customer and site', cell: placeOf, flex: 4 }] : []),
    ...(nextOf ? [{ title: 'Next', cell: nextOf, flex: 4 }] : []),
    { title: 'Status', cell: badgesOf, flex: 3 },
  ],
  card: (request) => (
    <RecordSummary
      icon={ClipboardListIcon}
      title={request.title}
      lines={[withPlace && placeOf(request), referenceOf(request), nextOf?.(request)]}
      badges={badgesOf(request)}
    />
  ),
  hrefOf: ({ id }) => `/requests/${id}`,
});

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
