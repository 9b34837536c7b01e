import { useState } from 'react';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useMembership } from '@/context/MembershipContext';
import { useAssignLead } from '@/hooks/useLeadMutations';
import { useActiveMembers } from '@/hooks/useMembers';
import type { Lead } from '@/types/api';
import { getFirstName, joinDetails } from '@/utils/text';

export function AssigneeRow({ lead }: { lead: Lead }) {
  const { member, isOwner } = useMembership();
  const members = useActiveMembers();
  const assignment = useAssignLead(lead.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const assigneeId = assignment.isPending ? assignment.variables : lead.assigneeId;
  const assignee = members.find(({ id }) => id === assigneeId);
  const firstName = assignee ? getFirstName(assignee.name) : 'a team member';
  const options = members.map(({ id, name, email, isReadOnly }) => ({
    value: id,
    label: name,
    description: id === member.id ? 'You' : joinDetails(email, isReadOnly && 'Read-only'),
  }));

  return (
    <>
      <ListRow
        icon="person-outline"
        title={`Assigned to ${assigneeId === member.id ? 'you' : firstName}`}
        subtitle={assignee?.name}
        onPress={isOwner && members.length > 1 ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <ChoiceSheet
          label="Assign to"
          options={options}
          value={assigneeId}
          onChange={assignment.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
