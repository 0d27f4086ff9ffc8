import { RecordSummary } from '@/components/kit/records/RecordSummary';
import type { Listing } from '@/components/kit/records/RemoteRecords';
import { MapPinIcon } from '@/constants/icons';
import type { Labelled } from '@/lib/api/records';

export const siteListing: Listing<Labelled<'site'>> = {
  icon: MapPinIcon,
  columns: [
    { title: 'Name', cell: ({ name }) => name, flex: 2 },
    { title: 'Address', cell: ({ addressText }) => addressText, flex: 3 },
  ],
  card: ({ name, addressText }) => (
    <RecordSummary icon={MapPinIcon} title={name} lines={[addressText]} />
  ),
  hrefOf: ({ id }) => `/sites/${id}`,
};
