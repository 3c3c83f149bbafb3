import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { UnreadableStorageScreen } from '@/components/sync/UnreadableStorageScreen';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';

import { AppStack } from './AppStack';

export function RootNavigator(): ReactNode {
  const { user, areQueuesUnreadable } = useSession();
  const isSignedIn = user !== null;
  const isMember = useAppSelector((state) => state.membership.member !== null);
  const isMembershipKnown = useAppSelector((state) => state.membership.isKnown);
  const needsOrganization = isSignedIn && isMembershipKnown && !isMember;

  useEffect(() => SplashScreen.hide(), []);

  if (isSignedIn && areQueuesUnreadable) return <UnreadableStorageScreen />;
  return (
    <AppStack>
      <Stack.Protected guard={isSignedIn && !needsOrganization}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={needsOrganization}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </AppStack>
  );
}
