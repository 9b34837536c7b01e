import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateCalendarConnection } from '@/hooks/useCalendarConnection';

interface BusyTimesSwitchProps {
  value: boolean;
  isDisabled: boolean;
}

export function BusyTimesSwitch({ value, isDisabled }: BusyTimesSwitchProps) {
  const update = useUpdateCalendarConnection();

  return (
    <View>
      <Divider />
      <SwitchRow
        title="Block busy times"
        subtitle="Hide slots when your calendar shows you as busy."
        value={update.isPending ? update.variables.shouldBlockBusyTimes : value}
        isDisabled={isDisabled || update.isPending}
        onChange={(shouldBlockBusyTimes) => update.mutate({ shouldBlockBusyTimes })}
      />
    </View>
  );
}
