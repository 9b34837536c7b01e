import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Booking } from '@/types/api';
import { openDialer, openMaps } from '@/utils/externalApps';

interface BookingContactRowsProps {
  booking: Booking;
  /** False when the lead is not visible to the current member. */
  canOpenLead: boolean;
}

export function BookingContactRows({ booking, canOpenLead }: BookingContactRowsProps) {
  const navigation = useNavigation();
  const { leadId } = booking;
  const { phone, address, hasEmail } = booking.lead;
  if (!phone && !address && !canOpenLead) return null;

  return (
    <RowGroup>
      {phone !== null && (
        <ListRow
          icon="call-outline"
          title="Call"
          subtitle={phone}
          onPress={() => openDialer(phone)}
        />
      )}
      {address !== null && (
        <ListRow
          icon="navigate-outline"
          title="Directions"
          subtitle={address}
          onPress={() => openMaps(address)}
        />
      )}
      {canOpenLead && hasEmail && (
        <ListRow
          icon="chatbubble-outline"
          title="Message"
          subtitle="Your conversation by email"
          onPress={() => navigation.navigate('Conversation', { leadId }, { pop: true })}
        />
      )}
      {canOpenLead && (
        <ListRow
          icon="document-text-outline"
          title="Open lead"
          subtitle="Request, stage and reminder"
          onPress={() => navigation.navigate('LeadDetail', { leadId }, { pop: true })}
        />
      )}
    </RowGroup>
  );
}
