import { Banner } from '@/components/ui/Banner';
import { useActiveMembers } from '@/hooks/useMembers';

/** Tells the owner why their staff are read-only. ReadOnlyBanner is what the staff see. */
export function StaffReadOnlyBanner({ onRenew }: { onRenew?: () => void }) {
  if (!useActiveMembers().some((member) => member.isReadOnly)) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      message="Pro has ended, so your staff are read-only. Notifications for their leads come to you."
      action={onRenew && { label: 'Renew', onPress: onRenew }}
    />
  );
}
