import type { ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import { IncidentLinkSection } from '@/components/kit/incidents/IncidentLinkSection';
import { PlanSection } from '@/components/kit/maintenance/PlanList';
import { recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import { EditButton } from '@/components/kit/records/WriteButtons';
import { Button } from '@/components/ui/Button';
import { ArchiveIcon } from '@/constants/icons';
import type { Remote } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { useRole } from '@/stores/session';
import { unitFactsOf } from './unitFacts';
import { UnitDocuments, UnitPhotos } from './UnitFiles';
import { UnitLabel } from './UnitLabel';
import { UnitParticulars } from './UnitParticulars';
import { UnitTimeline } from './UnitTimeline';

export function UnitDetail({
  unit,
  remote,
}: {
  unit: Labelled<'equipment'>;
  remote: Remote<unknown>;
}): ReactElement {
  const isOffice = useRole() !== 'technician';
  const sitePath = `/sites/${unit.siteId}`;
  return (
    <RecordDetailScreen
      title={unitNameOf(unit)}
      subtitle="Unit"
      back={sitePath}
      actions={<EditButton type="equipment" record={unit} />}
      remote={remote}
      side={<UnitParticulars unitId={unit.id} />}
      facts={unitFactsOf(
        unit,
        recordLink(joined([unit.labels.customerId, unit.labels.siteId]), sitePath),
      )}
    >
      <UnitTimeline siteId={unit.siteId} unitId={unit.id} />
      {!unit.retired && <PlanSection siteId={unit.siteId} unitId={unit.id} />}
      <UnitDocuments unitId={unit.id} />
      <UnitPhotos unitId={unit.id} />
      <UnitLabel id={unit.id} qrCode={unit.qrCode} />
      {isOffice && (
        <Button
          label="Build an evidence pack"
          icon={ArchiveIcon}
          variant="secondary"
          href={`/evidence/${unit.id}`}
        />
      )}
      <IncidentLinkSection siteId={unit.siteId} unitId={unit.id} />
    </RecordDetailScreen>
  );
}
