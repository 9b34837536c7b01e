import { useNavigation } from '@react-navigation/native';
import { differenceInDays } from 'date-fns';

import { Banner } from '@/components/ui/Banner';
import { useMembership } from '@/context/MembershipContext';
import { useChangeStage } from '@/hooks/useSendQueue';
import type { Lead } from '@/types/api';
import { playSuccessHaptic, showSuccessToast } from '@/utils/feedback';

const NO_REPLY_THRESHOLD_DAYS = 2;

interface NoReplyBannerProps {
  lead: Lead;
  now: Date;
}

export function NoReplyBanner({ lead, now }: NoReplyBannerProps) {
  const navigation = useNavigation();
  const { member } = useMembership();
  const changeStage = useChangeStage();
  const dayCount = differenceInDays(now, lead.awaitingReplySince ?? now);

  async function moveToFollowUp() {
    await changeStage(lead, 'followup');
    playSuccessHaptic();
    showSuccessToast('Moved to Follow-up', {
      label: 'Message',
      onPress: () => navigation.navigate('Conversation', { leadId: lead.id }),
    });
  }

  if (lead.stage !== 'contacted' || lead.archivedAt || dayCount < NO_REPLY_THRESHOLD_DAYS) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      message={`No reply for ${dayCount} days`}
      action={member.isReadOnly ? undefined : { label: 'Follow up', onPress: moveToFollowUp }}
    />
  );
}
