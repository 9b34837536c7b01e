import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useMembers } from '@/hooks/useMembers';
import type { Member } from '@/types/api';

interface MemberContentProps {
  memberId: string;
  children: (member: Member) => ReactNode;
}

/** The body of a screen about one member, who may have been removed since it opened. */
export function MemberContent({ memberId, children }: MemberContentProps) {
  const query = useMembers();

  function renderMember(members: Member[]) {
    const member = members.find(({ id }) => id === memberId);
    if (member) return children(member);
    return (
      <EmptyState
        icon="person-outline"
        title="Not on your team"
        message="This person has left or was removed."
      />
    );
  }

  return <QueryContent query={query}>{renderMember}</QueryContent>;
}
