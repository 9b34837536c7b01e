import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/hours/DateTimeField';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import type { LocalInterval } from '@/utils/weeklyHours';

interface IntervalSheetProps {
  dayName: string;
  interval: LocalInterval;
  onChange: (interval: LocalInterval) => void;
  onCopy: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function IntervalSheet({
  dayName,
  interval,
  onChange,
  onCopy,
  onRemove,
  onClose,
}: IntervalSheetProps) {
  const [start = '00:00', end = '24:00'] = interval;

  function runAction(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet
      title={`${dayName} hours`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View style={styles.fields}>
        <DateTimeField
          label="From"
          mode="time"
          value={start}
          onChange={(time) => onChange([time, end])}
        />
        <DateTimeField
          label="Until"
          mode="time"
          value={end === '24:00' ? '00:00' : end}
          onChange={(time) => onChange([start, time === '00:00' ? '24:00' : time])}
        />
      </View>
      <View>
        <ListRow
          icon="copy-outline"
          title={`Copy ${dayName} to all open days`}
          hasChevron={false}
          onPress={() => runAction(onCopy)}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Remove these hours"
          hasChevron={false}
          onPress={() => runAction(onRemove)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
});
