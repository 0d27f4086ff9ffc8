import { useState, type ReactElement } from 'react';
import { NOT_SERVICED } from '@emw/core/records/checklists';
import { entryIdOf } from '@emw/core/records/fieldWork';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { BanIcon } from '@/constants/icons';
import { FieldMarks } from './FieldMarks';
import { TypedInput } from './TypedInput';
import { ChecklistsChip } from './UnitChecklists';
import { PLAIN_TEXT, useTypedField, type FieldAddress } from './useTypedField';
import { useVisitForm } from './visitForm';

const USUAL_REASONS = ['No access', 'In use', 'Not found on site', 'Out of time'];

interface ReasonSheetProps {
  unit: VisitUnit;
  address: FieldAddress;
  onClose: () => void;
}

function ReasonSheet({ unit, address, onClose }: ReasonSheetProps): ReactElement {
  const reason = useTypedField(address, PLAIN_TEXT);
  const isGiven = reason.text.trim() !== '';
  function choose(usual: string): void {
    reason.choose(usual);
    onClose();
  }
  return (
    <Sheet
      visible
      title={NOT_SERVICED.label}
      subtitle={unit.name}
      onClose={onClose}
      footer={
        <Button
          label="Done"
          size="large"
          disabledReason={isGiven ? null : 'Choose or type the reason.'}
          onPress={onClose}
        />
      }
    >
      {(!isGiven || USUAL_REASONS.includes(reason.text)) && (
        <Row wrap>
          {USUAL_REASONS.map((usual) => (
            <Chip key={usual} label={usual} onPress={() => choose(usual)} />
          ))}
        </Row>
      )}
      <TypedInput
        typed={reason}
        label="Reason"
        hint="It is saved as you type, and printed on the report."
        multiline
      />
    </Sheet>
  );
}

/** Which checklists a unit gets, or that it gets no service at all. */
export function UnitChoices({ unit }: { unit: VisitUnit }): ReactElement {
  const { downloaded, locked } = useVisitForm();
  const recordId = entryIdOf({ visitId: downloaded.id, unitId: unit.id, itemId: NOT_SERVICED.id });
  const address = { recordType: 'entry', recordId, field: 'value' } as const;
  const { choose } = useTypedField(address, PLAIN_TEXT);
  const [explaining, setExplaining] = useState(false);
  const explain = (): void => setExplaining(true);
  return (
    <>
      {unit.notServiced && (
        <Banner
          tone="warning"
          icon={BanIcon}
          title={NOT_SERVICED.label}
          message={unit.notServiced}
          action={
            !locked && (
              <>
                <Button
                  label="Service it after all"
                  variant="secondary"
                  onPress={() => choose(null)}
                />
                <Button label="Change reason" variant="ghost" onPress={explain} />
              </>
            )
          }
        />
      )}
      {!unit.notServiced && !unit.takenOff && !locked && (
        <Row wrap>
          <ChecklistsChip unit={unit} />
          {unit.equipment && <Chip label={NOT_SERVICED.label} icon={BanIcon} onPress={explain} />}
        </Row>
      )}
      <FieldMarks {...address} />
      {explaining && <ReasonSheet {...{ unit, address }} onClose={() => setExplaining(false)} />}
    </>
  );
}
