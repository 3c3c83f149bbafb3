import type { ReactNode } from 'react';

import { EmptyView } from '@/components/ui';

export function CaptureTab(): ReactNode {
  return (
    <EmptyView
      icon="camera"
      title="No captures yet"
      message="Photos, notes and measurements appear here."
    />
  );
}
