import { useState } from 'react';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useMembership } from '@/context/MembershipContext';
import { buildDurationOptions } from '@/utils/bookingDurations';
import { formatDurationMinutes } from '@/utils/dateFormats';

interface DurationRowProps {
  durationMinutes: number;
  onChange: (durationMinutes: number) => void;
}

export function DurationRow({ durationMinutes, onChange }: DurationRowProps) {
  const { business } = useMembership();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="hourglass-outline"
          title={formatDurationMinutes(durationMinutes)}
          subtitle="Length"
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <ChoiceSheet
          label="Length"
          options={buildDurationOptions(business.slotMinutes, durationMinutes)}
          value={durationMinutes}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
