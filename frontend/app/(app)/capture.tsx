import type { ReactNode } from 'react';

import { PageTitle, Screen, ScrollContent } from '@/components/ui';

export default function CaptureRoute(): ReactNode {
  return (
    <Screen>
      <ScrollContent hasFloatingBar>
        <PageTitle overline="Gablebid" title="Capture" />
      </ScrollContent>
    </Screen>
  );
}
