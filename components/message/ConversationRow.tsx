import { useNavigation } from '@react-navigation/native';
import { formatInTimeZone } from 'date-fns-tz';
import { StyleSheet, View } from 'react-native';

import { ConversationPreview } from '@/components/message/ConversationPreview';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Divider } from '@/components/ui/Divider';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useStyles } from '@/context/ThemeContext';
import type { Conversation } from '@/types/api';
import { formatClockTime, formatFullDate } from '@/utils/dateFormats';
import { getDayOffset } from '@/utils/localDates';

interface ConversationRowProps {
  conversation: Conversation;
  now: Date;
  /** The rows are virtualized, so each draws its part of the card that they form together. */
  isFirst: boolean;
  isLast: boolean;
}

export function ConversationRow({ conversation, now, isFirst, isLast }: ConversationRowProps) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { lead, lastMessage, isUnread } = conversation;

  return (
    <View style={[styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      {!isFirst && <Divider />}
      <AppPressable
        onPress={() => navigation.navigate('Conversation', { leadId: lead.id })}
        style={styles.row}
      >
        <Avatar name={lead.name} tone={STAGE_APPEARANCE[lead.stage].tone} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText
              variant={isUnread ? 'button' : 'bodyStrong'}
              numberOfLines={1}
              style={styles.name}
            >
              {lead.name}
            </AppText>
            <AppText
              variant={isUnread ? 'captionStrong' : 'caption'}
              color={isUnread ? 'primary' : 'textMuted'}
            >
              {formatInboxTime(lastMessage.sentAt, now, timeZone)}
            </AppText>
          </View>
          <View style={styles.line}>
            <ConversationPreview conversation={conversation} />
            {isUnread && <View role="img" aria-label="Unread" style={styles.unreadMarker} />}
          </View>
        </View>
      </AppPressable>
    </View>
  );
}

/** "9:32 AM", "Yesterday", "Sun", "Jan 8" or "Jan 8, 2026" */
function formatInboxTime(instant: string, now: Date, timeZone: string): string {
  const ageDays = -getDayOffset(instant, now, timeZone);
  if (ageDays <= 0) return formatClockTime(instant, timeZone);
  if (ageDays === 1) return 'Yesterday';
  if (ageDays >= 365) return formatFullDate(instant, timeZone);
  return formatInTimeZone(instant, timeZone, ageDays < 7 ? 'EEE' : 'MMM d');
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    cardTop: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    cardBottom: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    lines: { flex: 1, gap: 2 },
    line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flex: 1 },
    unreadMarker: {
      width: 10,
      height: 10,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  });
