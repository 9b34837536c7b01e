import { useState } from 'react';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useActiveMembers } from '@/hooks/useMembers';

const ALL_MEMBERS = 'all';

interface MemberFilterButtonProps {
  memberId?: string;
  onChange: (memberId?: string) => void;
}

export function MemberFilterButton({ memberId, onChange }: MemberFilterButtonProps) {
  const members = useActiveMembers();
  const [isOpen, setIsOpen] = useState(false);
  if (members.length === 1) return null;

  const options = [
    { value: ALL_MEMBERS, label: 'Everyone' },
    ...members.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <IconButton
        icon="people-outline"
        label="Filter by team member"
        variant={memberId ? 'filled' : 'plain'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label="Show bookings for"
          options={options}
          value={memberId ?? ALL_MEMBERS}
          onChange={(value) => onChange(value === ALL_MEMBERS ? undefined : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
