import type { ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { printedCodeOf } from '@emw/core/rules/labels';
import { joined } from '@emw/core/utils/text';
import { DocumentSection } from '@/components/kit/documents/DocumentSection';
import { FollowUpNotice } from '@/components/kit/followUps/FollowUpNotice';
import { FollowUpSection } from '@/components/kit/followUps/FollowUpSection';
import { IncidentLinkSection } from '@/components/kit/incidents/IncidentLinkSection';
import { PlanSection } from '@/components/kit/maintenance/PlanList';
import { factsOf, recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import { EditButton } from '@/components/kit/records/WriteButtons';
import { PageRecordContext } from '@/components/kit/removing/removable';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { ArchiveIcon } from '@/constants/icons';
import type { Remote } from '@/lib/api/queries';
import { useRole } from '@/stores/session';
import { RecentVisits } from './RecentVisits';
import { UnitLabel } from './UnitLabel';
import { retiredBadge } from './unitListing';
import { UnitParticulars } from './UnitParticulars';
import { UnitPhotos } from './UnitPhotos';
import { UnitTimeline } from './UnitTimeline';
import type { Unit } from './useUnitRecords';

/** Without `remote`, it shows the unit as its site's download holds it. */
export function UnitDetail({
  unit,
  remote,
}: {
  unit: Unit;
  remote?: Remote<unknown>;
}): ReactElement {
  const isOffice = useRole() !== 'technician';
  const { id: unitId, siteId, labels, qrCode, removedWith, createdBy = null } = unit;
  const source = { unitId, downloaded: !remote };
  const sitePath = `/sites/${siteId}`;
  const place = joined([labels.customerId, labels.siteId]);
  return (
    <PageRecordContext value={{ type: 'equipment', id: unitId, removedWith }}>
      <RecordDetailScreen
        title={unitNameOf(unit)}
        subtitle="Unit"
        back={remote ? sitePath : '/'}
        actions={remote && <EditButton type="equipment" record={{ id: unitId, createdBy }} />}
        remote={remote}
        side={<UnitParticulars {...source} />}
        facts={[
          { label: 'Status', value: unit.retired && retiredBadge, full: true },
          ...factsOf('equipment', unit, {
            name: null,
            siteId: remote ? recordLink(place, sitePath) : place,
          }),
          { label: 'Label code', value: qrCode && printedCodeOf(qrCode) },
        ]}
      >
        {remote ? (
          <FollowUpSection by="equipmentId" id={unitId} />
        ) : (
          <FollowUpNotice ownerId={unitId} />
        )}
        {remote ? (
          <UnitTimeline siteId={siteId} unitId={unitId} />
        ) : (
          <Section title="Recent visits">
            <Card>
              <RecentVisits siteId={siteId} unitId={unitId} />
            </Card>
          </Section>
        )}
        {remote && !unit.retired && <PlanSection siteId={siteId} unitId={unitId} />}
        <DocumentSection ownerType="equipment" ownerId={unitId} downloaded={!remote} />
        <UnitPhotos {...source} />
        <UnitLabel unit={unit} downloaded={!remote} />
        {remote && isOffice && (
          <Button
            label="Build an evidence pack"
            icon={ArchiveIcon}
            variant="secondary"
            href={`/evidence/${unitId}`}
          />
        )}
        {remote && !removedWith && <IncidentLinkSection siteId={siteId} unitId={unitId} />}
      </RecordDetailScreen>
    </PageRecordContext>
  );
}
