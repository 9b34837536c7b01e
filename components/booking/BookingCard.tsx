import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BookingMemberBadge } from '@/components/booking/BookingMemberBadge';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useStyles } from '@/context/ThemeContext';
import { useBookingMember } from '@/hooks/useBookingMember';
import type { Booking } from '@/types/api';
import { summarizeBooking } from '@/utils/bookingText';
import { formatTimeRange } from '@/utils/dateFormats';
import { joinDetails } from '@/utils/text';

interface BookingCardProps {
  booking: Booking;
  /** Names the member in the details instead of a badge, and omits the address. */
  isNarrow?: boolean;
  /** Joins the details into one line. */
  isShort?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function BookingCard({ booking, isNarrow, isShort, style }: BookingCardProps) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { label: memberLabel, needsMember } = useBookingMember(booking);
  const timeRange = formatTimeRange(booking.start, booking.end, useTimeZone());
  const { name, address } = booking.lead;
  const details = [isNarrow ? memberLabel : null, timeRange, summarizeBooking(booking)];
  const lines = isShort
    ? [joinDetails(...details)]
    : [...details, !isNarrow && address].filter(Boolean);

  return (
    <AppPressable
      aria-label={joinDetails(name, timeRange, memberLabel)}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={[styles.card, style]}
    >
      <View style={[styles.accent, needsMember && styles.warningAccent]} />
      <View
        style={[styles.content, isNarrow && styles.narrowContent, isShort && styles.shortContent]}
      >
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {!isNarrow && <BookingMemberBadge booking={booking} />}
        </View>
        {lines.map((line, index) => (
          <AppText key={index} variant="caption" color="textSecondary" numberOfLines={1}>
            {line}
          </AppText>
        ))}
      </View>
    </AppPressable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    accent: { width: spacing.xs, backgroundColor: colors.primary },
    warningAccent: { backgroundColor: colors.warning },
    content: { flex: 1, padding: spacing.md },
    narrowContent: { paddingHorizontal: spacing.sm },
    shortContent: { paddingVertical: spacing.sm },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flex: 1 },
  });
