import { Banner } from '@/components/ui/Banner';
import { useMembership } from '@/context/MembershipContext';

export function ReadOnlyBanner() {
  if (!useMembership().member.isReadOnly) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      message="Pro has ended, so most changes are locked. Ask the owner to renew."
    />
  );
}
