import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBar } from '@/components/offline/OfflineBar';
import { useTheme } from '@/context/ThemeContext';

interface ScreenProps extends PropsWithChildren {
  /** A StackHeader or TabHeader, which covers the top safe area. */
  header: ReactNode;
  background?: 'background' | 'surface';
}

export function Screen({ header, background = 'background', children }: ScreenProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      {header}
      <OfflineBar />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
