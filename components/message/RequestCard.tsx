import { StyleSheet, View } from 'react-native';

import { AttachmentList } from '@/components/attachment/AttachmentList';
import { AppText } from '@/components/ui/AppText';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useStyles } from '@/context/ThemeContext';
import { useRequestPhotos } from '@/hooks/useLeadQueries';
import type { Lead } from '@/types/api';
import { formatAnswerValue } from '@/utils/answers';
import { formatClockTime } from '@/utils/dateFormats';
import { joinDetails } from '@/utils/text';

/** Shows the answers or notes of `lead` as the first item of its conversation. */
export function RequestCard({ lead }: { lead: Lead }) {
  const styles = useStyles(createStyles);
  const time = formatClockTime(lead.createdAt, useTimeZone());
  const photos = useRequestPhotos(lead.id).data ?? [];
  const isManual = lead.source === 'manual';
  const details = isManual ? lead.notes : joinDetails(...lead.answers.map(formatAnswerValue));

  return (
    <View style={styles.card}>
      <AppText variant="label" color="primary">
        {joinDetails(isManual ? 'Added by hand' : 'Quote request', time)}
      </AppText>
      <AppText selectable color={details ? 'text' : 'textSecondary'}>
        {details || 'No details about the job yet.'}
      </AppText>
      {photos.length > 0 && <AttachmentList attachments={photos} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      marginTop: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.primaryTint,
    },
  });
