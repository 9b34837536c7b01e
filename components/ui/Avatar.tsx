import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radius, tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { getInitials } from '@/utils/text';

const SIZES = {
  small: { diameter: 38, variant: 'captionStrong' },
  medium: { diameter: 44, variant: 'button' },
  large: { diameter: 58, variant: 'subtitle' },
} as const;

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, tone = 'primary', size = 'medium' }: AvatarProps) {
  const { colors } = useTheme();
  const { diameter, variant } = SIZES[size];
  const backgroundColor = colors[tones[tone].background];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <AppText variant={variant} color={tones[tone].foreground} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
