import type { ReactNode } from 'react';

import { EmptyView, Screen, TopBar } from '@/components/ui';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen>
      <TopBar title="Gablebid" />
      <EmptyView
        icon="compass"
        title="Nothing here"
        message="This link does not lead to anything in Gablebid."
      />
    </Screen>
  );
}
