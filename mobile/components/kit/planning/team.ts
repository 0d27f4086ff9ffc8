import type { Member } from '@emw/core/records/accounts';
import { useRemoteList } from '@/lib/api/queries';

export function useMemberNames(): (memberId: string) => string | undefined {
  const members = useRemoteList<Member>('/members').data;
  return (memberId) => members?.find(({ id }) => id === memberId)?.name;
}

export const techniciansFirst = (members: readonly Member[]): Member[] =>
  [...members].sort(
    (one, other) => Number(other.role === 'technician') - Number(one.role === 'technician'),
  );
