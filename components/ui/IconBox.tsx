import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radius, tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { IconName } from '@/types/icon';

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
}

export function IconBox({ icon, tone = 'primary' }: IconBoxProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.box, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 38,
    height: 38,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
