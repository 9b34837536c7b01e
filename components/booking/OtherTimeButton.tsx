import { isBefore } from 'date-fns';
import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateTimePicker } from '@/components/ui/DateTimePicker';
import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatLocalDate, formatLocalTime } from '@/utils/dateFormats';
import { buildInstant } from '@/utils/localDates';

interface OtherTimeButtonProps {
  date: string;
  isSelected: boolean;
  onConfirm: (start: string) => void;
}

/** Picks any time on `date`, and confirms that working hours will not apply to it. */
export function OtherTimeButton({ date, isSelected, onConfirm }: OtherTimeButtonProps) {
  const timeZone = useTimeZone();
  const now = useCurrentTime();
  const [step, setStep] = useState<'picking' | 'confirming' | null>(null);
  const [localTime, setLocalTime] = useState('18:00');
  const start = buildInstant(date, localTime, timeZone);

  function confirmLocalTime(nextTime: string) {
    setLocalTime(nextTime);
    setStep('confirming');
  }

  return (
    <>
      <Button
        variant={isSelected ? 'secondary' : 'text'}
        icon={isSelected ? 'checkmark-circle' : 'time-outline'}
        label={isSelected ? `Other time: ${formatLocalTime(localTime)}` : 'Other time'}
        onPress={() => setStep('picking')}
      />
      {step === 'picking' && (
        <DateTimePicker
          title="Start time"
          mode="time"
          value={localTime}
          onConfirm={confirmLocalTime}
          onCancel={() => setStep(null)}
        />
      )}
      {step === 'confirming' && (
        <ConfirmSheet
          title={`Use ${formatLocalTime(localTime)} on ${formatLocalDate(date)}?`}
          message="Working hours, time off and travel time won't be checked. It still can't overlap another booking."
          confirmLabel="Use this time"
          onConfirm={() => onConfirm(start)}
          onClose={() => setStep(null)}
        >
          {isBefore(start, now) && (
            <Banner
              tone="warning"
              icon="alert-circle"
              message="This time has passed, so no email will be sent."
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
