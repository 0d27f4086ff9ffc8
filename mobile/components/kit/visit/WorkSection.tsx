import type { ReactElement, ReactNode } from 'react';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { useVisitLock } from '@/components/kit/report/useVisitLock';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PlusIcon, type IconType } from '@/constants/icons';
import { useWriteLock } from '@/stores/session';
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
  useVisitForm().downloaded.units.find(({ id }) => id === unitId)?.name;

interface WorkSectionProps {
  title: string;
  count: number;
  addLabel: string;
  icon?: IconType;
  /** No report holds these, so they can be added after one is issued. */
  outsideReport?: boolean;
  onAdd: () => void;
  children: ReactNode;
}

/** A list of things recorded, with a button for one more. */
export function WorkSection(props: WorkSectionProps): ReactElement {
  const { title, count, addLabel, icon = PlusIcon, outsideReport, onAdd } = props;
  const isReported = useVisitLock(useVisitForm().downloaded.id) && !outsideReport;
  const writeLock = useWriteLock();
  return (
    <Section title={title} count={count || undefined}>
      {props.children}
      {!isReported && (
        <Button
          label={addLabel}
          icon={icon}
          size="large"
          variant="secondary"
          disabledReason={writeLock}
          onPress={onAdd}
        />
      )}
      {isReported && count === 0 && <Text color="muted">None recorded.</Text>}
    </Section>
  );
}
