import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionButton, EmptyView, Screen, TopBar } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';

export default function NotFoundRoute(): ReactNode {
  const { user } = useSession();
  const { isKnown, member } = useAppSelector((state) => state.membership);

  // Home is a protected route, so only a member could leave this screen.
  if (!user) return <Redirect href="/sign-in" />;
  if (isKnown && !member) return <Redirect href="/welcome" />;
  return (
    <Screen>
      <TopBar title="Gablebid" />
      <EmptyView
        icon="compass"
        title="Nothing here"
        message="This link does not lead to anything in Gablebid."
      >
        <ActionButton label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} />
      </EmptyView>
    </Screen>
  );
}
