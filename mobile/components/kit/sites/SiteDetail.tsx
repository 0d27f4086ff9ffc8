import type { ReactElement } from 'react';
import { DocumentSection } from '@/components/kit/documents/DocumentSection';
import { LabelButton } from '@/components/kit/equipment/LabelButton';
import { unitListing } from '@/components/kit/equipment/unitListing';
import { IncidentLinkSection } from '@/components/kit/incidents/IncidentLinkSection';
import { GroupJobsButton } from '@/components/kit/planning/GroupJobs';
import { factsOf, recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { RecordSection } from '@/components/kit/records/RemoteRecords';
import { AddButton, EditButton } from '@/components/kit/records/WriteButtons';
import { RequestSection } from '@/components/kit/requests/RequestSection';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useRecords } from '@/lib/api/records';

export function SiteDetail({ record: site, remote }: RecordProps<'site'>): ReactElement {
  const under = { siteId: site.id };
  const customerPath = `/customers/${site.customerId}`;
  const units = useRecords('equipment', under);
  return (
    <RecordDetailScreen
      title={site.name}
      subtitle="Site"
      back={customerPath}
      actions={
        <>
          {!site.removedWith && <GroupJobsButton siteId={site.id} />}
          <EditButton type="site" record={site} />
        </>
      }
      remote={remote}
      facts={factsOf('site', site, {
        name: null,
        customerId: recordLink(site.labels.customerId, customerPath),
      })}
    >
      <RecordSection
        title="Units"
        list={units}
        listing={unitListing}
        empty={{
          title: 'No units yet',
          message: 'Add each piece of equipment that you look after here.',
        }}
        add={(variant) => (
          <AddButton type="equipment" under={under} label="Add unit" variant={variant} />
        )}
      />
      {units.data?.length ? (
        <Row wrap>
          <LabelButton label="Print label sheet" path={`/sites/${site.id}/labels.pdf`} />
          <Button
            label="Open in the units list"
            variant="ghost"
            href={`/equipment?siteId=${site.id}`}
          />
        </Row>
      ) : null}
      <RequestSection siteId={site.id} />
      <DocumentSection ownerType="site" ownerId={site.id} />
      {!site.removedWith && <IncidentLinkSection siteId={site.id} />}
    </RecordDetailScreen>
  );
}
