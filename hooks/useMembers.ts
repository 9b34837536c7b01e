import { useQuery } from '@tanstack/react-query';

import { useMembership } from '@/context/MembershipContext';
import { memberQueryKeys } from '@/hooks/queryKeys';
import { fetchMembers } from '@/services/api/members';
import type { Member } from '@/types/api';

export function useMembers() {
  return useQuery({ queryKey: memberQueryKeys.all, queryFn: fetchMembers });
}

/** Returns the members who can be assigned and booked; only the current one until they load. */
export function useActiveMembers(): Member[] {
  const { member } = useMembership();
  const members = useMembers().data ?? [member];
  return members.filter(({ status }) => status === 'active');
}
