import { ChoiceField } from '@/components/ui/ChoiceField';
import { buildDurationOptions } from '@/utils/bookingDurations';

const MAX_SLOT_MINUTES = 240;

interface SlotLengthFieldProps {
  value: number;
  onChange: (slotMinutes: number) => void;
}

export function SlotLengthField(props: SlotLengthFieldProps) {
  return (
    <ChoiceField
      {...props}
      label="Usual job length"
      icon="hourglass-outline"
      hint="You can change it for any booking."
      options={buildDurationOptions(props.value).filter(({ value }) => value <= MAX_SLOT_MINUTES)}
    />
  );
}
