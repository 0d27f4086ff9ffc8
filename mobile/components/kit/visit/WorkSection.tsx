import type { ReactElement, ReactNode } from 'react';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PlusIcon, type IconType } from '@/constants/icons';
import { useVisitForm } from './visitForm';

/** Null for the whole visit, and for the site's own form. */
export const equipmentIdOf = (unit: VisitUnit | undefined): string | null =>
  unit?.equipment ? unit.id : null;

/** Without a unit, everything on the visit belongs. */
export const belongsTo = (
  unit: VisitUnit | undefined,
  { equipmentId }: { equipmentId: string | null },
): boolean => !unit || equipmentId === equipmentIdOf(unit);

export const useUnitName = (unitId: string | null | undefined): string | undefined =>
  useVisitForm().held.units.find(({ id }) => id === unitId)?.name;

interface WorkSectionProps {
  title: string;
  count: number;
  addLabel: string;
  icon?: IconType;
  /** Replaces the visit's lock, for what a report does not hold. */
  locked?: boolean;
  onAdd: () => void;
  children: ReactNode;
}

/** A list of things recorded, with a button for one more. */
export function WorkSection(props: WorkSectionProps): ReactElement {
  const visit = useVisitForm();
  const { title, count, addLabel, icon = PlusIcon, locked = visit.locked, onAdd } = props;
  return (
    <Section title={title} count={count || undefined}>
      {props.children}
      {!locked && (
        <Button label={addLabel} icon={icon} size="large" variant="secondary" onPress={onAdd} />
      )}
      {locked && count === 0 && <Text color="muted">None recorded.</Text>}
    </Section>
  );
}
