import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ARCHIVE_REASON_APPEARANCE, ARCHIVE_REASONS } from '@/constants/archiveReasons';
import { useUpcomingLeadBookings } from '@/hooks/useUpcomingLeadBookings';
import type { ArchiveLeadRequest, ArchiveReason, Lead } from '@/types/api';
import { formatCount } from '@/utils/text';

interface ArchiveLeadSheetProps {
  lead: Lead;
  onArchive: (request: ArchiveLeadRequest) => void;
  onClose: () => void;
}

export function ArchiveLeadSheet({ lead, onArchive, onClose }: ArchiveLeadSheetProps) {
  const upcomingCount = useUpcomingLeadBookings(lead.id).length;
  const [dismissUpcomingBookings, setDismissUpcomingBookings] = useState(false);

  function selectReason(reason: ArchiveReason) {
    onClose();
    onArchive({ reason, dismissUpcomingBookings });
  }

  return (
    <Sheet title="Archive as" onClose={onClose}>
      <AppText color="textSecondary">
        The lead leaves your pipeline. Search still finds it, and it comes back if the customer
        replies.
      </AppText>
      {upcomingCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={`Dismiss ${formatCount(upcomingCount, 'upcoming booking')}`}
            subtitle={
              lead.email
                ? 'The customer gets an email, unless this is spam.'
                : "The customer has no email, so they won't be told."
            }
            value={dismissUpcomingBookings}
            onChange={setDismissUpcomingBookings}
          />
        </RowGroup>
      )}
      <RowGroup>
        {ARCHIVE_REASONS.map((reason) => {
          const { label, description, icon, tone } = ARCHIVE_REASON_APPEARANCE[reason];
          return (
            <ListRow
              key={reason}
              icon={icon}
              tone={tone}
              title={label}
              subtitle={description}
              hasChevron={false}
              onPress={() => selectReason(reason)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
