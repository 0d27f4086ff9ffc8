import { useState, type ReactElement } from 'react';
import { usedPartText } from '@emw/core/records/usedParts';
import { readingText } from '@emw/core/rules/readings';
import type { ShownRecord } from '@emw/core/sync/device/types';
import { recordsOfVisit, type VisitUnit } from '@emw/core/sync/device/visits';
import { joined } from '@emw/core/utils/text';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { WrenchIcon } from '@/constants/icons';
import { useDevice } from '@/stores/device';
import { FieldMarks } from './FieldMarks';
import { DEVICE_MARKS } from './numberMarks';
import { UsedPartSheet } from './UsedPartSheet';
import { useVisitForm } from './visitForm';
import { belongsTo, useUnitName, WorkSection } from './WorkSection';

interface UsedPartRowProps {
  part: ShownRecord<'usedPart'>;
  namesUnit: boolean;
  onEdit?: () => void;
}

function UsedPartRow({ part, namesUnit, onEdit }: UsedPartRowProps): ReactElement {
  const { name, qty, equipmentId, partId } = part.values;
  const unitName = useUnitName(equipmentId);
  return (
    <>
      <ListRow
        icon={WrenchIcon}
        title={usedPartText({ name, qty: readingText(qty, DEVICE_MARKS) })}
        subtitle={joined([partId && 'Ordered for this job', namesUnit && unitName])}
        onPress={onEdit}
      />
      <FieldMarks recordType="usedPart" recordId={part.id} />
    </>
  );
}

/** One unit's used parts, or without a unit the whole visit's. */
export function UsedPartsSection({ unit }: { unit?: VisitUnit }): ReactElement {
  const { downloaded, locked } = useVisitForm();
  const [open, setOpen] = useState<{ usedPartId?: string } | null>(null);
  const parts = useDevice(({ view }) =>
    recordsOfVisit(view, 'usedPart', downloaded.id).filter(
      ({ values }) => values.name !== null && belongsTo(unit, values),
    ),
  );
  return (
    <WorkSection
      title="Parts used"
      count={parts.length}
      addLabel="Add used part"
      onAdd={() => setOpen({})}
    >
      {parts.length > 0 && (
        <ListGroup>
          {parts.map((part) => (
            <UsedPartRow
              key={part.id}
              part={part}
              namesUnit={!unit}
              onEdit={locked ? undefined : () => setOpen({ usedPartId: part.id })}
            />
          ))}
        </ListGroup>
      )}
      {open && <UsedPartSheet unit={unit} {...open} onClose={() => setOpen(null)} />}
    </WorkSection>
  );
}
