import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { BookingLead } from '@/types/api';
import { openDialer, openMaps } from '@/utils/externalApps';

interface BookingContactRowsProps {
  lead: BookingLead;
  /** Omitted when the lead is not visible to the current member. */
  onOpenLead?: () => void;
}

export function BookingContactRows({ lead, onOpenLead }: BookingContactRowsProps) {
  const { phone, address } = lead;
  if (!phone && !address && !onOpenLead) return null;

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
      {onOpenLead && (
        <ListRow
          icon="document-text-outline"
          title="Open lead"
          subtitle="Request and messages"
          onPress={onOpenLead}
        />
      )}
    </RowGroup>
  );
}
