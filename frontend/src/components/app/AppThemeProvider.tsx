import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { Toaster } from 'sonner-native';

import { useAppSelector } from '@/hooks/useStore';
import { PaletteContext, PALETTES, radius, textVariants } from '@/theme';
import { buildNavigationTheme, buildPaperTheme } from '@/theme/libraryThemes';

// Keeps a bottom toast above the tab bar and the action bars.
const TOAST_POSITIONER_STYLE = { marginBottom: 80 };

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = PALETTES[useAppSelector((state) => state.preferences.appearance)];
  const paperTheme = useMemo(() => buildPaperTheme(colors), [colors]);
  const navigationTheme = useMemo(() => buildNavigationTheme(colors), [colors]);
  return (
    <PaletteContext value={colors}>
      <ThemeProvider value={navigationTheme}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </ThemeProvider>
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      <Toaster
        theme={colors.isDark ? 'dark' : 'light'}
        position="top-center"
        positionerStyle={TOAST_POSITIONER_STYLE}
        visibleToasts={1}
        toastOptions={{
          style: {
            borderRadius: radius.field,
            borderWidth: 1,
            borderColor: colors.borderStrong,
            backgroundColor: colors.high,
          },
          titleStyle: { ...textVariants.small, fontWeight: 'normal', color: colors.text },
          descriptionStyle: { ...textVariants.small, color: colors.textSecondary },
        }}
      />
    </PaletteContext>
  );
}
