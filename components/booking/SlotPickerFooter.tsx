import type { UseMutationResult } from '@tanstack/react-query';
import { addMinutes } from 'date-fns';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useTimeZone } from '@/context/MembershipContext';
import type { SelectedTime, SlotSelection } from '@/hooks/useSlotSelection';
import { formatDayAndRange } from '@/utils/bookingText';
import { formatClockTime } from '@/utils/dateFormats';

export interface SlotPickerFooterProps {
  selection: SlotSelection;
  mutation: Pick<UseMutationResult, 'error' | 'isIdle' | 'isPending' | 'reset'>;
  /** Precedes the time in the button's label, as in "Book 10:00 AM". */
  actionLabel: string;
  /** Describes the side effects of submitting, such as emailing the customer. */
  caption: string;
  onSubmit: (time: SelectedTime) => void;
}

/** Summarizes the selected time above the submit button. It is hidden until there is one. */
export function SlotPickerFooter({
  selection,
  mutation,
  actionLabel,
  caption,
  onSubmit,
}: SlotPickerFooterProps) {
  const timeZone = useTimeZone();
  const { time, durationMinutes } = selection;
  if (!time) return null;

  const end = addMinutes(time.start, durationMinutes).toISOString();
  return (
    <ScreenFooter>
      <View aria-live="polite">
        <AppText variant="bodyStrong">
          {formatDayAndRange({ start: time.start, end }, timeZone)}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
      <Button
        label={`${actionLabel} ${formatClockTime(time.start, timeZone)}`}
        isLoading={mutation.isPending}
        onPress={() => onSubmit(time)}
      />
    </ScreenFooter>
  );
}
