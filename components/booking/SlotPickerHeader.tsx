import { ScrollView, StyleSheet } from 'react-native';

import { WeekCalendar } from '@/components/booking/WeekCalendar';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { StackHeader } from '@/components/ui/StackHeader';
import { spacing } from '@/constants/theme';
import { useMemberOptions } from '@/hooks/useMembers';
import type { SlotSelection } from '@/hooks/useSlotSelection';
import { useToday } from '@/hooks/useToday';

interface SlotPickerHeaderProps {
  title: string;
  selection: SlotSelection;
}

export function SlotPickerHeader({ title, selection }: SlotPickerHeaderProps) {
  const memberOptions = useMemberOptions();
  const today = useToday();

  return (
    <StackHeader title={title}>
      {memberOptions.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.members}
          contentContainerStyle={styles.membersContent}
        >
          <ChipGroup
            label="Team member"
            options={memberOptions}
            value={selection.memberId}
            onChange={selection.setMemberId}
          />
        </ScrollView>
      )}
      <WeekCalendar
        date={selection.date}
        minimumDate={today}
        markedRanges={selection.slots}
        markName="free time"
        onChange={selection.setDate}
      />
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  members: { marginHorizontal: -spacing.lg },
  membersContent: { paddingHorizontal: spacing.lg },
});
