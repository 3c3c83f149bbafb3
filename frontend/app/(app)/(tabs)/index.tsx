import type { ReactNode } from 'react';

import { PageTitle, Screen, ScrollContent } from '@/components/ui';

export default function HomeRoute(): ReactNode {
  return (
    <Screen>
      <ScrollContent hasFloatingBar>
        <PageTitle overline="Gablebid" title="Home" />
      </ScrollContent>
    </Screen>
  );
}
