import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

// Each screen hosts its own sheets, so a sheet stays behind when it opens another screen.
function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <Portal.Host>{children}</Portal.Host>;
}

export function AppStack({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {children}
    </Stack>
  );
}
