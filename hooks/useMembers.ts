import { useMutation, useQuery } from '@tanstack/react-query';

import { useMembership } from '@/context/MembershipContext';
import {
  accountQueryKeys,
  bookingQueryKeys,
  conversationQueryKeys,
  leadQueryKeys,
  memberQueryKeys,
  reminderQueryKeys,
  slotQueryKeys,
} from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import { fetchMembers, removeMember, updateMember } from '@/services/api/members';
import type { Member, UpdateMemberRequest } from '@/types/api';
import type { ChoiceOption } from '@/types/choice';
import { getFirstName } from '@/utils/text';

export function useMembers() {
  return useQuery({ queryKey: memberQueryKeys.all, queryFn: fetchMembers });
}

/** Returns the members who can be assigned and booked; only the current one until they load. */
export function useActiveMembers(): Member[] {
  const { member } = useMembership();
  const members = useMembers().data ?? [member];
  return members.filter(({ status }) => status === 'active');
}

export function useUpdateMember(memberId: string) {
  return useMutation({
    mutationFn: (request: UpdateMemberRequest) => updateMember(memberId, request),
    onSuccess: useInvalidateQueries(memberQueryKeys.all, accountQueryKeys.all, slotQueryKeys.all),
    meta: { isErrorShownInline: true },
  });
}

/** Removes an active member, or revokes the invitation of an invited one. */
export function useRemoveMember() {
  return useMutation({
    mutationFn: removeMember,
    onSuccess: useInvalidateQueries(
      memberQueryKeys.all,
      leadQueryKeys.all,
      reminderQueryKeys.all,
      conversationQueryKeys.all,
      bookingQueryKeys.all,
    ),
    meta: { isErrorShownInline: true },
  });
}

/** Returns the active members, labeled "You", by first name, or in full if that is ambiguous. */
export function useMemberOptions(): ChoiceOption<string>[] {
  const currentMemberId = useMembership().member.id;
  const members = useActiveMembers();

  function shortenName(name: string) {
    const firstName = getFirstName(name);
    const matches = members.filter((member) => getFirstName(member.name) === firstName);
    return matches.length > 1 ? name : firstName;
  }

  return members.map(({ id, name }) => ({
    value: id,
    label: id === currentMemberId ? 'You' : shortenName(name),
  }));
}
