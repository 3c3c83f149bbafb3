import type { ReactNode } from 'react';

import { EmptyView } from '@/components/ui';

export function EstimateTab(): ReactNode {
  return (
    <EmptyView icon="list" title="No estimate yet" message="Line items and totals appear here." />
  );
}
