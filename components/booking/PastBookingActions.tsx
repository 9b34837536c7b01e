import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useArchiveLead, useUnarchiveLead } from '@/hooks/useLeadMutations';
import { useLead } from '@/hooks/useLeadQueries';
import { useChangeStage } from '@/hooks/useSendQueue';
import { useUpcomingLeadBookings } from '@/hooks/useUpcomingLeadBookings';
import { playSuccessHaptic, showSuccessToast } from '@/utils/feedback';

const CHECKMARK = <Icon name="checkmark-circle" size={24} color="success" />;

export function PastBookingActions({ leadId }: { leadId: string }) {
  const navigation = useNavigation();
  const lead = useLead(leadId).data;
  const hasUpcomingBooking = useUpcomingLeadBookings(leadId).length > 0;
  const archiving = useArchiveLead();
  const unarchiving = useUnarchiveLead();
  const changeStage = useChangeStage();
  if (!lead) return null;

  const isArchived = lead.archivedAt !== null;
  const isInFollowUp = lead.stage === 'followup';

  function offerUndo() {
    playSuccessHaptic();
    showSuccessToast('Lead archived', { label: 'Undo', onPress: () => unarchiving.mutate(leadId) });
  }

  return (
    <>
      <SectionHeading title="What's next?" />
      <RowGroup>
        {isArchived && (
          <ListRow icon="archive-outline" title="Lead archived" trailing={CHECKMARK} />
        )}
        {!isArchived && (
          <ListRow
            icon="checkmark-done-outline"
            title="Done"
            subtitle={
              hasUpcomingBooking
                ? 'Archive the lead. Its upcoming bookings stay.'
                : 'The job is finished. Archive the lead.'
            }
            hasChevron={false}
            onPress={() => archiving.mutate({ leadId, reason: 'done' }, { onSuccess: offerUndo })}
          />
        )}
        {!isArchived && isInFollowUp && (
          <ListRow icon="alarm-outline" title="Lead is in Follow-up" trailing={CHECKMARK} />
        )}
        {!isArchived && !isInFollowUp && (
          <ListRow
            icon="alarm-outline"
            title="Follow up"
            subtitle="Get a reminder to check back."
            hasChevron={false}
            onPress={() => changeStage(lead, 'followup')}
          />
        )}
        <ListRow
          icon="repeat-outline"
          title="Book again"
          subtitle="Pick a time for the next visit."
          onPress={() => navigation.navigate('BookAppointment', { leadId })}
        />
      </RowGroup>
    </>
  );
}
