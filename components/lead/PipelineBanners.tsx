import { useNavigation } from '@react-navigation/native';

import { VerificationBanner } from '@/components/account/VerificationBanner';
import { NotificationBanner } from '@/components/notification/NotificationBanner';
import { FailedMessagesBanner } from '@/components/offline/FailedMessagesBanner';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { StaffReadOnlyBanner } from '@/components/staff/StaffReadOnlyBanner';
import { TrialEndingBanner } from '@/components/subscription/TrialEndingBanner';
import { useMembership } from '@/context/MembershipContext';

export function PipelineBanners({ hasLeads }: { hasLeads: boolean }) {
  const navigation = useNavigation();
  const { user, isOwner } = useMembership();
  const openPlan = () => navigation.navigate('Subscription');

  return (
    <>
      <ReadOnlyBanner />
      {isOwner && <StaffReadOnlyBanner onRenew={openPlan} />}
      {isOwner && <TrialEndingBanner onSubscribe={openPlan} />}
      <FailedMessagesBanner />
      <VerificationBanner />
      {/* A second setup prompt would push a new owner's "Share your form" out of view. */}
      <NotificationBanner isPromptDeferred={!user.isEmailVerified && !hasLeads} />
    </>
  );
}
