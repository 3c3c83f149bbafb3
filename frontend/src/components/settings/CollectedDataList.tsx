import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '@/components/ui';

export function CollectedDataList(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="user"
        title="Contact information"
        subtitle="Your name and email, to sign you in. Customer and caller details, to run your projects."
      />
      <ListRow
        icon="camera"
        title="Your content"
        subtitle="Captures, estimates, documents and calls, shared with your team. AI services read them to transcribe, estimate, preview and write."
      />
      <ListRow
        icon="map-pin"
        title="Location"
        subtitle="Only when you ask, to fill in a jobsite address. Never in the background."
      />
      <ListRow
        icon="key"
        title="Identifiers"
        subtitle="An account number that ties your work to you. No advertising or tracking."
      />
      <ListRow
        icon="bar-chart-2"
        title="Usage data"
        subtitle="When the app is opened and which screens are used, to see what to improve."
      />
      <ListRow
        icon="activity"
        title="Diagnostics"
        subtitle="Where the app crashed, with the app and system version, to fix it."
      />
    </RowGroup>
  );
}
