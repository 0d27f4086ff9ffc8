import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { versionChoicesOf, versionIdsOn, type VersionsByUnit } from '@emw/core/records/checklists';
import { unitNameOf } from '@emw/core/records/names';
import { choicesAmong, withChecklistOn } from '@emw/core/rules/checklistPlanning';
import { sameValue } from '@emw/core/utils/sameValue';
import { joined } from '@emw/core/utils/text';
import { useSiteUnits } from '@/components/kit/equipment/FormUnits';
import { MultiSelect } from '@/components/kit/form/FormMultiSelect';
import { useField } from '@/components/kit/form/useField';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ListChecksIcon, PlusIcon } from '@/constants/icons';
import type { VisitTemplate } from '@/lib/api/records';
import { formatNames } from '@/lib/format';
import { useCurrentTemplates } from './PlanFields';

interface UnitChecklistsFieldProps {
  form: SchemaForm;
  siteId: string;
  /** The versions that the visit has, if it exists. */
  had?: VisitTemplate[];
}

/** By checklist and not by unit: a site has many units, and few kinds of them. */
export function UnitChecklistsField(props: UnitChecklistsFieldProps): ReactElement | null {
  const { form, siteId, had = [] } = props;
  const { value, onChange, frame } = useField({ form, name: 'unitTemplates' });
  const unitTemplates = value as VersionsByUnit;
  const [templateVersionId, equipmentIds] = useWatch({
    control: form.fields.control,
    name: ['templateVersionId', 'equipmentIds'],
  });
  const chosenIds: string[] = equipmentIds ?? [];
  const [open, setOpen] = useState<VisitTemplate | 'choosing' | null>(null);
  const [keepsTemplate, setKeepsTemplate] = useState(false);
  const versions = versionChoicesOf<VisitTemplate>(had, useCurrentTemplates().data ?? []);
  const units = (useSiteUnits(siteId).data ?? []).filter(({ id }) => chosenIds.includes(id));

  const kept = choicesAmong(chosenIds, unitTemplates, form.origin.values.unitTemplates ?? {});
  useEffect(() => {
    if (!sameValue(kept, unitTemplates)) onChange(kept);
  });
  if (units.length === 0 || !templateVersionId) return null;

  const plan = { templateVersionId, unitTemplates };
  const unitsWith = (id: string) =>
    units.filter((unit) => versionIdsOn(plan, unit.id).includes(id));
  const used = versions.filter(({ id }) => unitsWith(id).length > 0);
  const unused = versions.filter((version) => !used.includes(version));
  const unitIds = units.map(({ id }) => id);
  const nameOf = (versionId: string) => versions.find(({ id }) => id === versionId)?.name;
  const close = (): void => setOpen(null);
  return (
    <FieldFrame {...frame} hint="A unit without a checklist of its own gets the template.">
      <ListGroup>
        {used.map((version) => (
          <ListRow
            key={version.id}
            icon={ListChecksIcon}
            title={version.name}
            subtitle={formatNames(unitsWith(version.id).map(unitNameOf))}
            onPress={() => setOpen(version)}
          />
        ))}
        {unused.length > 0 && (
          <ListRow icon={PlusIcon} title="Add a checklist" onPress={() => setOpen('choosing')} />
        )}
      </ListGroup>
      {open === 'choosing' && (
        <Sheet visible title="Add a checklist" onClose={close}>
          <ListGroup>
            {unused.map((version) => (
              <ListRow key={version.id} title={version.name} onPress={() => setOpen(version)} />
            ))}
          </ListGroup>
        </Sheet>
      )}
      {open && open !== 'choosing' && (
        <Sheet
          visible
          title={open.name}
          subtitle="Tick the units that get it."
          onClose={close}
          footer={<Button label="Done" size="large" onPress={close} />}
        >
          {open.id !== templateVersionId && (
            <ChipChoice
              label="For the units that you tick next"
              options={[
                { value: false, label: `In place of ${nameOf(templateVersionId)}` },
                { value: true, label: `As well as ${nameOf(templateVersionId)}` },
              ]}
              value={keepsTemplate}
              onChange={setKeepsTemplate}
            />
          )}
          <MultiSelect
            label="Units with this checklist"
            options={units.map((unit) => ({
              value: unit.id,
              label: unitNameOf(unit),
              detail: joined([unit.location, versionIdsOn(plan, unit.id).map(nameOf).join(', ')]),
            }))}
            value={unitsWith(open.id).map(({ id }) => id)}
            onChange={(ticked) =>
              onChange(withChecklistOn(plan, open.id, unitIds, ticked, keepsTemplate))
            }
          />
          {open.id === templateVersionId && (
            <Text variant="small" color="muted">
              This is the template, so a unit keeps it until it has another checklist.
            </Text>
          )}
        </Sheet>
      )}
    </FieldFrame>
  );
}
