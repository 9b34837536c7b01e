import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BookingMemberBadge } from '@/components/booking/BookingMemberBadge';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { radius, spacing, tones, type Theme } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useStyles, useTheme } from '@/context/ThemeContext';
import { useBookingMember } from '@/hooks/useBookingMember';
import { useBookingTone } from '@/hooks/useBookingTone';
import type { Booking } from '@/types/api';
import { summarizeBooking } from '@/utils/bookingText';
import { formatClockTime, formatTimeRange } from '@/utils/dateFormats';
import { joinDetails } from '@/utils/text';

/** `small` has the name only, `medium` adds one line of details, and `large` a line for each. */
export type BookingCardSize = 'small' | 'medium' | 'large';

interface BookingCardProps {
  booking: Booking;
  size?: BookingCardSize;
  /** Names the member in the details instead of a badge, and omits the end time and address. */
  isNarrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function BookingCard({ booking, size = 'large', isNarrow, style }: BookingCardProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const memberLabel = useBookingMember(booking).label;
  const accentColor = tones[useBookingTone(booking)].foreground;
  const timeZone = useTimeZone();
  const timeRange = formatTimeRange(booking.start, booking.end, timeZone);
  const { name, address } = booking.lead;
  const [mainDetail, ...otherDetails] = [
    isNarrow && memberLabel,
    isNarrow ? formatClockTime(booking.start, timeZone) : timeRange,
    summarizeBooking(booking),
    !isNarrow && size === 'large' && address,
  ].filter(Boolean);

  return (
    <AppPressable
      aria-label={joinDetails(name, timeRange, memberLabel)}
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={[styles.card, style]}
    >
      <View style={{ width: spacing.xs, backgroundColor: colors[accentColor] }} />
      <View style={[styles.content, styles[size], isNarrow && styles.narrowContent]}>
        <View style={styles.titleRow}>
          <AppText
            variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </AppText>
          {!isNarrow && <BookingMemberBadge booking={booking} />}
        </View>
        {size !== 'small' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            <AppText variant="captionStrong" color={isNarrow ? accentColor : 'textSecondary'}>
              {mainDetail}
            </AppText>
            {size === 'medium' && otherDetails.map((detail) => ` · ${detail}`)}
          </AppText>
        )}
        {size === 'large' &&
          otherDetails.map((detail, index) => (
            <AppText key={index} variant="caption" color="textSecondary" numberOfLines={1}>
              {detail}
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
    content: { flex: 1, paddingHorizontal: spacing.md },
    narrowContent: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
    small: { justifyContent: 'center' },
    medium: { paddingVertical: spacing.sm },
    large: { gap: 2, paddingVertical: spacing.md },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flex: 1 },
  });
