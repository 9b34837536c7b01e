import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';

import type { Theme } from '@/constants/theme';
import { MembershipProvider } from '@/context/MembershipContext';
import { OverlayProvider } from '@/context/OverlayContext';
import { useTheme } from '@/context/ThemeContext';
import { useAccount } from '@/hooks/useAccount';
import { linking } from '@/navigation/linking';
import { RootStack } from '@/navigation/RootStack';

export function AppNavigation() {
  const theme = useTheme();
  const account = useAccount().data;

  return (
    <NavigationContainer
      linking={linking}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <MembershipProvider account={account}>
        <OverlayProvider>
          <RootStack account={account} />
        </OverlayProvider>
      </MembershipProvider>
    </NavigationContainer>
  );
}

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...colors, card: colors.surface, notification: colors.unreadBadge },
  };
}
