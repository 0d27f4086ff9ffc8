import { useState, type ReactElement } from 'react';
import { fieldRefusalOf } from '@emw/core/rules/writeRules';
import { joined } from '@emw/core/utils/text';
import type { ShownRecord } from '@emw/core/sync/device/types';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { useAuthor } from '@/components/kit/records/useWritableFields';
import { PART_STATUS_BADGES } from '@/components/kit/requests/requestBadges';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { toast } from '@/components/ui/toast';
import { PackageIcon } from '@/constants/icons';
import { useDevice } from '@/stores/device';
import { useWriteLock } from '@/stores/session';
import { DeviceFormSheet } from './DeviceFormSheet';
import { FieldMarks } from './FieldMarks';
import { useVisitForm } from './visitForm';
import { belongsTo, equipmentIdOf, useUnitName, WorkSection } from './WorkSection';

interface PartSheetProps {
  unit?: VisitUnit;
  /** Left out to add a part. */
  partId?: string;
  onClose: () => void;
}

export function PartSheet({ unit, partId, onClose }: PartSheetProps): ReactElement {
  const { downloaded, scope } = useVisitForm();
  const values = { requestId: downloaded.visit.requestId, equipmentId: equipmentIdOf(unit) };
  return (
    <DeviceFormSheet
      scope={scope}
      recordType="part"
      recordId={partId}
      create={partId ? undefined : { values, draftId: `${downloaded.id}:${unit?.id ?? ''}` }}
      title={partId ? 'Edit needed part' : 'Add needed part'}
      subtitle={unit?.name}
      submitLabel="Save part"
      onSaved={() => toast.success('Part saved')}
      onClose={onClose}
    />
  );
}

function PartRow({
  part,
  onEdit,
}: {
  part: ShownRecord<'part'>;
  onEdit?: () => void;
}): ReactElement {
  const { name, qty, status, blocking, equipmentId } = part.values;
  const unitName = useUnitName(equipmentId);
  return (
    <>
      <ListRow
        icon={PackageIcon}
        title={`${qty} × ${name}`}
        subtitle={joined([
          PART_STATUS_BADGES[status].label,
          blocking ? 'Blocks closing' : null,
          unitName,
        ])}
        onPress={onEdit}
      />
      <FieldMarks recordType="part" recordId={part.id} />
    </>
  );
}

/** Parts belong to the request and not to a report, so a signed visit can still ask for one. */
export function PartsSection({ unit }: { unit?: VisitUnit }): ReactElement {
  const { downloaded } = useVisitForm();
  const locked = useWriteLock() !== null;
  const author = useAuthor();
  const [open, setOpen] = useState<{ partId?: string } | null>(null);
  const parts = useDevice(({ view }) =>
    view
      .where('part', 'requestId', downloaded.visit.requestId)
      .filter(({ values }) => !values.removed && belongsTo(unit, values)),
  );
  const isEditable = ({ values }: ShownRecord<'part'>): boolean =>
    !locked && !fieldRefusalOf(author, 'part', values, 'name');

  return (
    <WorkSection
      title="Parts needed"
      count={parts.length}
      addLabel="Add needed part"
      outsideReport
      onAdd={() => setOpen({})}
    >
      {parts.length > 0 && (
        <ListGroup>
          {parts.map((part) => (
            <PartRow
              key={part.id}
              part={part}
              onEdit={isEditable(part) ? () => setOpen({ partId: part.id }) : undefined}
            />
          ))}
        </ListGroup>
      )}
      {open && <PartSheet unit={unit} partId={open.partId} onClose={() => setOpen(null)} />}
    </WorkSection>
  );
}
