import { differenceInMinutes } from 'date-fns';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { BookingCard, type BookingCardSize } from '@/components/booking/BookingCard';
import { AppText } from '@/components/ui/AppText';
import { COMPACT_FONT_SCALE, radius, spacing, type Theme } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useStyles } from '@/context/ThemeContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Booking } from '@/types/api';
import { formatClockTime } from '@/utils/dateFormats';
import { computeTimelineLayout, type TimelineEntry } from '@/utils/timelineLayout';

const CARD_HEIGHTS: Record<BookingCardSize, number> = { small: 32, medium: 64, large: 116 };
const MIN_CARD_WIDTH = 76;
const HOUR_LABEL_WIDTH = 46;
const NOW_DOT_DIAMETER = 8;

interface DayTimelineProps {
  date: string;
  bookings: Booking[];
}

export function DayTimeline({ date, bookings }: DayTimelineProps) {
  const styles = useStyles(createStyles);
  const timeZone = useTimeZone();
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  const { dayStart, startMinute, endMinute, hourMarks, entries } = computeTimelineLayout(
    bookings,
    date,
    timeZone,
  );
  const nowMinute = differenceInMinutes(useCurrentTime(), dayStart);

  // An hour is as tall as a medium card, or twice that on a day with a shorter booking.
  const hasShortEntry = entries.some((entry) => getEntryMinutes(entry) < 60);
  const hourHeight = CARD_HEIGHTS.medium * (hasShortEntry ? 2 : 1);
  const minuteHeight = (hourHeight * fontScale) / 60;
  const minWidth = MIN_CARD_WIDTH * Math.max(...entries.map(({ columnCount }) => columnCount));

  function getOffset(minute: number) {
    return (minute - startMinute) * minuteHeight;
  }

  function getEntryFrame(entry: TimelineEntry): ViewStyle {
    return {
      top: getOffset(entry.startMinute),
      height: getEntryMinutes(entry) * minuteHeight,
      left: `${(100 * entry.columnIndex) / entry.columnCount}%`,
      width: `${100 / entry.columnCount}%`,
    };
  }

  return (
    <View style={[styles.timeline, { height: getOffset(endMinute) }]}>
      {hourMarks.map(({ minute, instant }) => (
        <View key={minute} aria-hidden style={[styles.mark, { top: getOffset(minute) }]}>
          <AppText
            variant="badge"
            color="textMuted"
            align="right"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.hourLabel}
          >
            {formatClockTime(instant, timeZone).replace(':00 ', ' ')}
          </AppText>
          <View style={styles.hourLine} />
        </View>
      ))}
      {nowMinute >= startMinute && nowMinute <= endMinute && (
        <View
          accessible
          role="img"
          aria-label="Current time"
          style={[styles.mark, { top: getOffset(nowMinute) }]}
        >
          <View style={styles.nowDot} />
          <View style={styles.nowLine} />
        </View>
      )}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        style={styles.columns}
        contentContainerStyle={[styles.columnsContent, { minWidth }]}
      >
        {entries.map((entry) => (
          <View key={entry.booking.id} style={[styles.entry, getEntryFrame(entry)]}>
            <BookingCard
              booking={entry.booking}
              isNarrow={entry.columnCount > 1}
              size={selectCardSize((getEntryMinutes(entry) * hourHeight) / 60)}
              style={styles.card}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function selectCardSize(height: number): BookingCardSize {
  if (height >= CARD_HEIGHTS.large) return 'large';
  return height >= CARD_HEIGHTS.medium ? 'medium' : 'small';
}

function getEntryMinutes(entry: TimelineEntry): number {
  return entry.endMinute - entry.startMinute;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    timeline: { marginVertical: spacing.sm },
    mark: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: spacing.xl,
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: -spacing.xl / 2,
    },
    hourLabel: { width: HOUR_LABEL_WIDTH, marginRight: NOW_DOT_DIAMETER },
    hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
    nowDot: {
      width: NOW_DOT_DIAMETER,
      height: NOW_DOT_DIAMETER,
      marginLeft: HOUR_LABEL_WIDTH + 2,
      borderRadius: radius.pill,
      backgroundColor: colors.danger,
    },
    nowLine: { flex: 1, height: 2, backgroundColor: colors.danger },
    columns: { marginLeft: HOUR_LABEL_WIDTH + NOW_DOT_DIAMETER },
    columnsContent: { flexGrow: 1 },
    entry: { position: 'absolute', paddingLeft: spacing.xs, paddingVertical: 2 },
    card: { flex: 1 },
  });
