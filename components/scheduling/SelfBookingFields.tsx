import { useWatch, type Control } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { buildDurationOptions } from '@/utils/bookingDurations';
import { NOTICE_OPTIONS, WINDOW_OPTIONS, type BookingSettings } from '@/utils/bookingSettings';

export function SelfBookingFields({ control }: { control: Control<BookingSettings> }) {
  const [isEnabled, durationMinutes, noticeHours, windowDays] = useWatch({
    control,
    name: [
      'isSelfBookingEnabled',
      'selfBookingDurationMinutes',
      'minimumNoticeHours',
      'bookingWindowDays',
    ],
  });

  return (
    <>
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="isSelfBookingEnabled"
          title="Let customers pick a time"
          subtitle="They see your free times right after sending a request."
        />
      </RowGroup>
      {isEnabled && (
        <>
          <FormTextField
            control={control}
            name="selfBookingTitle"
            label="What they book"
            icon="pricetag-outline"
            placeholder="Quote visit"
            autoCapitalize="sentences"
            enterKeyHint="done"
          />
          <FormChoiceField
            control={control}
            name="selfBookingDurationMinutes"
            label="How long it takes"
            icon="hourglass-outline"
            options={buildDurationOptions(durationMinutes)}
          />
        </>
      )}
      <FormChoiceField
        control={control}
        name="minimumNoticeHours"
        label="Minimum notice"
        icon="alarm-outline"
        hint="What customers must give to book, move or cancel."
        options={NOTICE_OPTIONS}
      />
      <FormChoiceField
        control={control}
        name="bookingWindowDays"
        label="How far ahead"
        icon="calendar-outline"
        hint='Both limits also apply to the "pick a time" links you send.'
        options={WINDOW_OPTIONS}
      />
      {noticeHours >= windowDays * 24 && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message="That leaves almost no times to pick. Shorten the notice, or let customers book further ahead."
        />
      )}
    </>
  );
}
