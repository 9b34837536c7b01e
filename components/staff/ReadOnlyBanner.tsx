import { Banner } from '@/components/ui/Banner';
import { useMembership } from '@/context/MembershipContext';

export function ReadOnlyBanner() {
  if (!useMembership().member.isReadOnly) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      message="Pro has ended, so staff can read leads but not change them. Ask the owner to renew."
    />
  );
}
