import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DaySlots } from '@/components/booking/DaySlots';
import { DurationRow } from '@/components/booking/DurationRow';
import { OtherTimeButton } from '@/components/booking/OtherTimeButton';
import {
  SlotPickerFooter,
  type SlotPickerFooterProps,
} from '@/components/booking/SlotPickerFooter';
import { SlotPickerHeader } from '@/components/booking/SlotPickerHeader';
import { TimeZoneNote } from '@/components/booking/TimeZoneNote';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { SelectedTime } from '@/hooks/useSlotSelection';
import { hasErrorCode } from '@/services/api/apiError';
import { playSelectionHaptic } from '@/utils/feedback';

interface SlotPickerLayoutProps extends PropsWithChildren<SlotPickerFooterProps> {
  title: string;
  /** Drawn above the slots. `children` are drawn below them. */
  summary?: ReactNode;
}

/** The screen that Book appointment and Reschedule share. */
export function SlotPickerLayout({
  title,
  summary,
  children,
  ...footerProps
}: SlotPickerLayoutProps) {
  const { selection, mutation } = footerProps;
  const { member } = useMembership();
  const isOnline = useIsOnline();
  // After a submission, the member's own booking is what removes the slot from the list.
  const isConflict = mutation.isIdle
    ? selection.isSlotTaken
    : hasErrorCode(mutation.error, 'slot_taken');
  const errorMessage = isConflict ? 'Slot just taken. Pick another time.' : mutation.error?.message;

  function selectTime(time: SelectedTime) {
    playSelectionHaptic();
    if (mutation.error) mutation.reset();
    selection.setTime(time);
  }

  if (!isOnline || member.isReadOnly) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <ScrollContent>
          <ReadOnlyBanner />
          {!isOnline && (
            <EmptyState
              icon="cloud-offline-outline"
              title="Booking needs a connection"
              message="We check that a time is still free before it's booked. Free times will show when you're back online."
            />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen header={<SlotPickerHeader title={title} selection={selection} />}>
      {errorMessage !== undefined && (
        <View style={styles.error}>
          <Banner
            tone={isConflict ? 'warning' : 'danger'}
            icon="alert-circle"
            message={errorMessage}
          />
        </View>
      )}
      <ScrollContent onRefresh={selection.query.refetch}>
        {summary}
        <DurationRow
          durationMinutes={selection.durationMinutes}
          onChange={selection.setDurationMinutes}
        />
        <DaySlots
          selection={selection}
          onSelect={(start) => selectTime({ start, allowOutsideHours: false })}
        />
        <OtherTimeButton
          date={selection.date}
          isSelected={selection.time?.allowOutsideHours ?? false}
          onConfirm={(start) => selectTime({ start, allowOutsideHours: true })}
        />
        <TimeZoneNote />
        {children}
      </ScrollContent>
      <SlotPickerFooter {...footerProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { padding: spacing.lg, paddingBottom: spacing.xs },
});
