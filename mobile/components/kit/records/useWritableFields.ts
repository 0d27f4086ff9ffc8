import { canCreate, canEdit, isFixed } from '@emw/core/records/permissions';
import { definitionOf, type RecordType } from '@emw/core/records/registry';
import { useRole, useSession } from '@/stores/session';

/** The fields that this member may set on a record, or on a new one when none is given. */
export function useWritableFields(
  type: RecordType,
  record?: { createdBy: string | null },
): string[] {
  const role = useRole();
  const memberId = useSession(({ me }) => me?.member.id);
  return Object.keys(definitionOf(type).fields).filter((field) =>
    record
      ? !isFixed(type, field) && canEdit(role, type, field, record.createdBy === memberId)
      : canCreate(role, type),
  );
}
