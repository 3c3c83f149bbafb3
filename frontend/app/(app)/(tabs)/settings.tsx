import type { ReactNode } from 'react';

import { PageTitle, Screen, ScrollContent } from '@/components/ui';

export default function SettingsRoute(): ReactNode {
  return (
    <Screen>
      <ScrollContent hasFloatingBar>
        <PageTitle overline="Gablebid" title="Settings" />
      </ScrollContent>
    </Screen>
  );
}
