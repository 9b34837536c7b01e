import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRemoveMember } from '@/hooks/useMembers';
import type { Member } from '@/types/api';
import { showSuccessToast } from '@/utils/feedback';
import { getFirstName } from '@/utils/text';

interface RemoveMemberSheetProps {
  member: Member;
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveMemberSheet({ member, onRemoved, onClose }: RemoveMemberSheetProps) {
  const removeMember = useRemoveMember();
  const firstName = getFirstName(member.name);

  async function confirmRemoval() {
    await removeMember.mutateAsync(member.id);
    showSuccessToast(`${firstName} was removed`);
    onRemoved();
  }

  return (
    <ConfirmSheet
      title={`Remove ${firstName}?`}
      message="They'll be signed out right away, and their leads come back to you. Their upcoming bookings stay, marked as needing someone."
      confirmLabel="Remove"
      isDestructive
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
