import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppPressable } from '@/components/ui/AppPressable';
import { radius, shadows, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { playSelectionHaptic } from '@/utils/feedback';

const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

export interface AppSwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function AppSwitch({ label, value, onChange, isDisabled }: AppSwitchProps) {
  const styles = useStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={spacing.sm}
      onPress={toggleValue}
      style={[styles.track, value && styles.checkedTrack]}
    >
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </AppPressable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radius.pill,
      backgroundColor: colors.inputBorder,
    },
    checkedTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_DIAMETER,
      height: THUMB_DIAMETER,
      borderRadius: radius.pill,
      backgroundColor: colors.switchThumb,
      boxShadow: shadows.raised,
    },
  });
