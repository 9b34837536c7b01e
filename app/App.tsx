import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from '@/app/CrashScreen';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_ASSETS } from '@/constants/fonts';
import { QueryProvider } from '@/context/QueryProvider';
import { ServicesContext } from '@/context/ServicesContext';
import { SessionProvider } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { AppServices } from '@/services/appServices';

// AppNavigation hides the splash screen once the first screen is ready.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <QueryProvider>
              <SessionProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <AppNavigation />
                </ErrorBoundary>
              </SessionProvider>
            </QueryProvider>
            <ToastHost />
            <StatusBar style="auto" />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
