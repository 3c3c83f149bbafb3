import type { ReactNode } from 'react';

import { PageTitle, Screen, ScrollContent } from '@/components/ui';

export default function LeadsRoute(): ReactNode {
  return (
    <Screen>
      <ScrollContent hasFloatingBar>
        <PageTitle overline="Gablebid" title="Leads" />
      </ScrollContent>
    </Screen>
  );
}
