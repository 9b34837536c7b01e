import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ReminderTimePicker } from '@/components/reminder/ReminderTimePicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useTimeZone } from '@/context/MembershipContext';
import { useTheme } from '@/context/ThemeContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useCompleteReminder, useSetReminder } from '@/hooks/useReminders';
import type { Lead } from '@/types/api';
import { formatClockTime, formatDay, formatDayAndTime } from '@/utils/dateFormats';
import { playSuccessHaptic, showSuccessToast } from '@/utils/feedback';
import { listReminderPresets } from '@/utils/reminderTimes';
import { getFirstName } from '@/utils/text';

interface ReminderSheetProps {
  lead: Lead;
  onClose: () => void;
}

/** Sets, snoozes or completes the reminder of `lead`. */
export function ReminderSheet({ lead, onClose }: ReminderSheetProps) {
  const { colors } = useTheme();
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const { permission, requestPermission } = useNotificationPermission();
  const update = useSetReminder(lead.id);
  const completion = useCompleteReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { openReminder } = lead;

  function saveReminder(dueAt: string) {
    setIsPickerOpen(false);
    if (update.isPending) return;
    update.mutate(dueAt, {
      onSuccess: () => {
        playSuccessHaptic();
        showSuccessToast(`Reminder set: ${formatDayAndTime(dueAt, now, timeZone)}`);
        if (permission === 'undetermined') requestPermission();
        onClose();
      },
    });
  }

  const presets = listReminderPresets(now, timeZone);
  const savedPreset = presets.find(({ dueAt }) => dueAt === update.variables);
  const spinner = update.isPending && <ActivityIndicator color={colors.primary} />;
  const footer = openReminder && (
    <Button
      variant="secondary"
      icon="checkmark"
      label="Mark as done"
      isLoading={completion.isPending}
      onPress={() => completion.mutate(openReminder.id, { onSuccess: onClose })}
    />
  );

  return (
    <>
      <Sheet title={`Follow up with ${getFirstName(lead.name)}`} onClose={onClose} footer={footer}>
        {openReminder && (
          <Banner
            tone="primary"
            icon="alarm-outline"
            message={`Currently: ${formatDayAndTime(openReminder.dueAt, now, timeZone)}`}
          />
        )}
        {update.error && (
          <Banner tone="danger" icon="alert-circle" message={update.error.message} />
        )}
        <View>
          {presets.map((preset) => (
            <ListRow
              key={preset.label}
              icon={preset.icon}
              title={preset.label}
              subtitle={`${formatDay(preset.dueAt, timeZone)} at ${formatClockTime(preset.dueAt, timeZone)}`}
              trailing={preset === savedPreset && spinner}
              hasChevron={false}
              onPress={() => saveReminder(preset.dueAt)}
            />
          ))}
          <ListRow
            icon="options-outline"
            title="Pick a date and time"
            trailing={!savedPreset && spinner}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      </Sheet>
      {isPickerOpen && (
        <ReminderTimePicker onConfirm={saveReminder} onCancel={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
