import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** Returns the gap between the bottom edge of the screen and a bar or footer that rests on it. */
export function useBarBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the height that the home indicator and, on a tab screen, the tab bar cover. */
export function useContentBottomInset(): number {
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return useBarBottomMargin() + (isTabScreen ? sizes.tabBar : 0);
}
