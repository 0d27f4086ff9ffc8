import type { Member } from '@emw/core/records/accounts';
import { confirm } from '@/components/ui/confirm';
import { deleteJson } from '@/lib/api/json';

/** Asks first. Resolves with whether the member was removed. */
export async function removeMember({ id, name }: Member): Promise<boolean> {
  const sure = await confirm({
    title: `Remove ${name}?`,
    message:
      'Access ends at once, and work that is not yet synced can no longer be sent. The name stays on past work. Give any planned visits to someone else.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (sure) await deleteJson(`/members/${id}`);
  return sure;
}
