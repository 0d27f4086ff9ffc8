import type { ReactElement } from 'react';
import { canCreate } from '@emw/core/records/permissions';
import type { RecordType } from '@emw/core/records/registry';
import { useIsPageRemoved } from '@/components/kit/removing/removable';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { PencilIcon, PlusIcon } from '@/constants/icons';
import { pathOf } from '@/lib/api/records';
import { useRole, useWriteLock } from '@/stores/session';
import { useWritableFields } from './useWritableFields';

/** Leads to a change, so it is disabled once the subscription has lapsed. */
export function WriteButton(props: ButtonProps): ReactElement {
  const locked = useWriteLock() !== null;
  return (
    <Button {...props} disabledReason={locked ? 'Subscription needed' : props.disabledReason} />
  );
}

interface AddButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  type: RecordType;
  /** The ids that the new record starts with, by field. */
  under?: Record<string, string>;
}

/** Opens the form for a new record, for those who may create one. */
export function AddButton({ type, under, ...button }: AddButtonProps): ReactElement | null {
  const isPageRemoved = useIsPageRemoved();
  if (!canCreate(useRole(), type) || isPageRemoved) return null;
  const query = under ? `?${new URLSearchParams(under)}` : '';
  return <WriteButton {...button} icon={PlusIcon} href={`${pathOf(type)}/new${query}`} />;
}

interface EditButtonProps extends Partial<Pick<ButtonProps, 'label' | 'variant' | 'aria-label'>> {
  type: RecordType;
  record: { id: string; createdBy: string | null };
}

/** Opens the record's form, for those who may change any of it. */
export function EditButton({ type, record, ...button }: EditButtonProps): ReactElement | null {
  if (useWritableFields(type, record).length === 0) return null;
  return (
    <WriteButton
      label="Edit"
      variant="onDark"
      {...button}
      icon={PencilIcon}
      href={`${pathOf(type, record.id)}/edit`}
    />
  );
}
