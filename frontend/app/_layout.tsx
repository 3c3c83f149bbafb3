import Feather from '@expo/vector-icons/Feather';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppThemeProvider } from '@/components/app/AppThemeProvider';
import { RootNavigator } from '@/components/app/RootNavigator';
import { SessionProvider } from '@/components/app/SessionProvider';
import { DiagnosticsReporter } from '@/components/diagnostics/DiagnosticsReporter';
import { AppErrorBoundary, ScreenErrorBoundary } from '@/components/diagnostics/errorBoundaries';
import { ConfirmProvider } from '@/components/ui';

export const ErrorBoundary = AppErrorBoundary;

export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Geist_400Regular,
    Geist_500Medium,
    Geist_600SemiBold,
    ...Feather.font,
  });
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SessionProvider>
          <AppThemeProvider>
            <ConfirmProvider>
              {areFontsLoaded || fontError ? <RootNavigator /> : null}
            </ConfirmProvider>
          </AppThemeProvider>
          <DiagnosticsReporter />
        </SessionProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
