import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useDeviceStateSync } from '../../api/connectivity';
import { createQueryClient } from '../../api/query-client';
import { useAreFontsReady } from '../../ui/fonts';
import { renderWithErrorBoundary } from '../../ui/screen-error-boundary';
import { SheetsProvider } from '../../ui/sheets-provider';
import { useTheme } from '../../ui/theme';
import { ToastProvider } from '../../ui/toast-provider';
import { SessionProvider } from '../auth/session-provider';
import { LocationProvider } from '../location/location-provider';
import { usePushCleanup } from '../notifications/use-push-cleanup';
import { useHideSplashScreen } from './use-hide-splash-screen';

function RootStack(): ReactNode {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  usePushCleanup();
  // AccountLayout hides the splash screen itself, after it has restored the cache.
  useHideSplashScreen(useSegments()[0] !== '(account)');
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <StatusBar style="auto" />
      <Stack screenLayout={renderWithErrorBoundary} screenOptions={{ headerShown: false, animation: 'fade' }} />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactNode {
  // For the calls of sign-in and setup. An account has a query client of its own.
  const [queryClient] = useState(createQueryClient);
  useDeviceStateSync();
  if (!useAreFontsReady()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <ToastProvider>
          <QueryClientProvider client={queryClient}>
            <SessionProvider>
              <SheetsProvider>
                <LocationProvider>
                  <RootStack />
                </LocationProvider>
              </SheetsProvider>
            </SessionProvider>
          </QueryClientProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
