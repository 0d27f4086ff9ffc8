import { useState, type ReactElement } from 'react';
import { versionIdsOn } from '@emw/core/records/checklists';
import { canTakeChecklistOff } from '@emw/core/rules/writeRules';
import {
  checklistChoicesOf,
  checklistsEdit,
  type ChecklistChoice,
} from '@emw/core/sync/device/visitEdits';
import { isItemRecorded, type VisitUnit } from '@emw/core/sync/device/visits';
import { useAuthor } from '@/components/kit/records/useWritableFields';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipChoice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Checkbox } from '@/components/ui/Toggle';
import { ListChecksIcon } from '@/constants/icons';
import { attempt } from '@/lib/attempt';
import { formatCount } from '@/lib/format';
import { device, useDevice } from '@/stores/device';
import { useVisitForm } from './visitForm';

function useChecklistChoices(unitId?: string): ChecklistChoice[] {
  const { downloaded } = useVisitForm();
  useDevice(({ view }) => view.all('templateVersion'));
  return checklistChoicesOf(device().view, downloaded, unitId);
}

/** For a unit that is being added. */
export function ChecklistPicker(props: {
  value: string;
  onChange: (versionId: string) => void;
}): ReactElement {
  const options = useChecklistChoices().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FieldFrame label="Checklist">
      <ChipChoice label="Checklist" options={options} {...props} />
    </FieldFrame>
  );
}

function ChecklistsSheet({
  unit,
  onClose,
}: {
  unit: VisitUnit;
  onClose: () => void;
}): ReactElement {
  const { downloaded } = useVisitForm();
  const { id: visitId, visit } = downloaded;
  const author = useAuthor();
  const chosen = versionIdsOn(visit, unit.id);
  const answered = useDevice(({ view }) =>
    unit.checklists
      .filter(({ items }) => items.some((item) => isItemRecorded(view, visitId, unit.id, item.id)))
      .map(({ id }) => id),
  );

  function whyItStays(id: string): string | false {
    if (!chosen.includes(id)) return false;
    if (answered.includes(id)) return 'It has answers, so it stays';
    if (unit.id in visit.unitTemplates && !canTakeChecklistOff(author, visit, unit.id, id))
      return 'Planned by the office';
    return chosen.length === 1 && 'To replace it, tick another first';
  }

  function tick(id: string, isOn: boolean): void {
    const next = isOn ? [...chosen, id] : chosen.filter((each) => each !== id);
    void attempt('The checklists were not changed', () =>
      device().edit(checklistsEdit(device().view, downloaded, unit.id, next)),
    );
  }

  return (
    <Sheet
      visible
      title="Checklists"
      subtitle={unit.name}
      onClose={onClose}
      footer={<Button label="Done" size="large" onPress={onClose} />}
    >
      <Stack gap="none">
        {useChecklistChoices(unit.id).map(({ id, name, items }) => (
          <Checkbox
            key={id}
            label={name}
            hint={whyItStays(id) || formatCount(items.length, 'item')}
            value={chosen.includes(id)}
            disabled={whyItStays(id) !== false}
            onChange={(isOn) => tick(id, isOn)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

export function ChecklistsChip({ unit }: { unit: VisitUnit }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chip label="Checklists" icon={ListChecksIcon} onPress={() => setChoosing(true)} />
      {choosing && <ChecklistsSheet unit={unit} onClose={() => setChoosing(false)} />}
    </>
  );
}
