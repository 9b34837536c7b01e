import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { radius, sizes, spacing, type Theme } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useStyles } from '@/context/ThemeContext';
import type { Slot } from '@/types/api';
import { formatLocalTime } from '@/utils/dateFormats';
import { getLocalTime } from '@/utils/localDates';

const DAY_PERIODS = [
  { name: 'Morning', start: '00:00', end: '12:00' },
  { name: 'Afternoon', start: '12:00', end: '17:00' },
  { name: 'Evening', start: '17:00', end: '24:00' },
];

interface SlotGridProps {
  slots: Slot[];
  selectedStart?: string;
  onSelect: (start: string) => void;
}

export function SlotGrid({ slots, selectedStart, onSelect }: SlotGridProps) {
  const styles = useStyles(createStyles);
  const timeZone = useTimeZone();
  const times = slots.map(({ start }) => ({ start, localTime: getLocalTime(start, timeZone) }));

  return DAY_PERIODS.map((period) => {
    const periodTimes = times.filter(
      ({ localTime }) => localTime >= period.start && localTime < period.end,
    );
    if (periodTimes.length === 0) return null;
    return (
      <Fragment key={period.name}>
        <SectionHeading title={period.name} />
        <View role="radiogroup" aria-label={period.name} style={styles.grid}>
          {periodTimes.map(({ start, localTime }) => {
            const isSelected = start === selectedStart;
            return (
              <View key={start} style={styles.cell}>
                <AppPressable
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => onSelect(start)}
                  style={[styles.slot, isSelected && styles.selectedSlot]}
                >
                  <AppText
                    variant="bodyStrong"
                    color={isSelected ? 'onPrimary' : 'text'}
                    align="center"
                  >
                    {formatLocalTime(localTime)}
                  </AppText>
                </AppPressable>
              </View>
            );
          })}
        </View>
      </Fragment>
    );
  });
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.3%', padding: spacing.xs },
    slot: {
      minHeight: sizes.touchTarget + spacing.xs,
      justifyContent: 'center',
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedSlot: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
