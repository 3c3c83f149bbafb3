import type { ReactNode } from 'react';

import { EmptyView } from '@/components/ui';

export function VisualizeTab(): ReactNode {
  return (
    <EmptyView icon="image" title="No previews yet" message="Pictures of the result appear here." />
  );
}
