import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { requestReferenceOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import { peopleOf } from '@emw/core/rules/crew';
import { placeInCalendarOf } from '@emw/core/rules/finishedVisits';
import { agreedWorkTextOf } from '@emw/core/rules/requestState';
import { deviceVisitStatusOf } from '@emw/core/sync/device/visits';
import { VISIT_BADGES } from '@/components/kit/day/visitBadges';
import { PhotoGallery } from '@/components/kit/photos/PhotoGallery';
import { factsOf } from '@/components/kit/records/RecordDetails';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts, IconLine } from '@/components/ui/Facts';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { ClockIcon, PencilIcon, PhoneIcon, UserIcon } from '@/constants/icons';
import { dialUrlOf, formatSlot } from '@/lib/format';
import { useDevice } from '@/stores/device';
import { useWriteLock } from '@/stores/session';
import { FieldMarks } from './FieldMarks';
import { SiteAddress } from './SiteAddress';
import { SiteNotesSheet } from './SiteSheets';
import { useVisitForm } from './visitForm';

function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const call = (): void =>
    void Linking.openURL(dialUrlOf(phone)).catch(() =>
      toast.error('This device cannot make calls'),
    );
  return <Button label={`Call ${name}\n${phone}`} icon={PhoneIcon} variant="soft" onPress={call} />;
}

/** Those that came with the request, such as a customer's. */
function ReportedPhotos({ requestId }: { requestId: string }): ReactElement {
  const photos = useDevice(({ view }) => view.where('photo', 'ownerId', requestId)).flatMap(
    ({ id, values: { fileKey, caption } }) => (fileKey ? { id, fileKey, caption } : []),
  );
  return <PhotoGallery photos={photos} />;
}

/** The job at a glance: where, when, whom to call, and what was reported. */
export function JobFacts(): ReactElement {
  const { id, visit, request, site, siteId, customer } = useVisitForm().downloaded;
  const { startAt, endAt } = placeInCalendarOf(visit);
  const people = useDevice(({ view }) =>
    joined(
      peopleOf(visit).map((memberId) => view.get('member', memberId)?.values.name),
      ', ',
    ),
  );
  const status = useDevice((engine) => deviceVisitStatusOf(engine, id));
  const writeLock = useWriteLock();
  const [editingNotes, setEditingNotes] = useState(false);
  const contact = site.contactPhone
    ? { name: site.contactName ?? 'the site', phone: site.contactPhone }
    : customer.phone && { name: customer.name, phone: customer.phone };
  const reference = request.number === undefined ? null : requestReferenceOf(request.number);

  return (
    <Card accent>
      <Row wrap gap="xs">
        <Badge {...VISIT_BADGES[status]} />
        {request.priority === 'high' && <Badge label="High priority" tone="danger" />}
      </Row>
      <Text variant="heading" level={2}>
        {joined([customer.name, site.name])}
      </Text>
      <IconLine icon={ClockIcon}>{formatSlot(startAt, endAt)}</IconLine>
      <IconLine icon={UserIcon}>{joined([people, reference])}</IconLine>
      {site.addressText && <SiteAddress address={site.addressText} />}
      {contact && <CallButton {...contact} />}
      <Facts
        items={[
          { label: 'Reported fault', value: request.description, full: true },
          { label: 'Agreed work', value: agreedWorkTextOf(request), full: true },
        ]}
      />
      <ReportedPhotos requestId={visit.requestId} />
      <Divider />
      <Row align="flex-start">
        <Stack gap="xs" grow>
          <Text variant="label">About this site</Text>
          <Facts
            items={factsOf('site', site, {
              notes: site.notes ?? 'None yet.',
              contactName: !site.contactPhone && site.contactName,
              ...{ name: null, addressText: null, contactPhone: null },
            })}
          />
        </Stack>
        <IconButton
          icon={PencilIcon}
          label="Edit site notes"
          onPress={() => setEditingNotes(true)}
          disabled={writeLock !== null}
        />
      </Row>
      <FieldMarks recordType="site" recordId={siteId} />
      <FieldMarks recordType="request" recordId={visit.requestId} />
      <FieldMarks recordType="visit" recordId={id} />
      {editingNotes && <SiteNotesSheet onClose={() => setEditingNotes(false)} />}
    </Card>
  );
}
