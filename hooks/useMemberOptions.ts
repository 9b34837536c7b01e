import { useMembership } from '@/context/MembershipContext';
import { useActiveMembers } from '@/hooks/useMembers';
import type { ChoiceOption } from '@/types/choice';
import { getFirstName } from '@/utils/text';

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
