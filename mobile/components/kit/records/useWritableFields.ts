import { definitionOf, type RecordType } from '@emw/core/records/registry';
import { fieldRefusalOf, type Author } from '@emw/core/rules/writeRules';
import { useRole, useSession } from '@/stores/session';

export const useAuthor = (): Author => ({
  role: useRole(),
  memberId: useSession(({ me }) => me?.member.id ?? null),
});

/** The fields that this member may set on a record, or on a new one when none is given. */
export function useWritableFields(
  type: RecordType,
  record?: { createdBy: string | null },
): string[] {
  const author = useAuthor();
  return Object.keys(definitionOf(type).fields).filter(
    (field) => !fieldRefusalOf(author, type, record, field),
  );
}
