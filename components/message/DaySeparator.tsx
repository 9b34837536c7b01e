import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRelativeDay } from '@/utils/dateFormats';

export function DaySeparator({ instant }: { instant: string }) {
  const label = formatRelativeDay(instant, useCurrentTime(), useTimeZone());
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textMuted"
      align="center"
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.lg },
});
