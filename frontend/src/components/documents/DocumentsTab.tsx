import type { ReactNode } from 'react';

import { EmptyView } from '@/components/ui';

export function DocumentsTab(): ReactNode {
  return <EmptyView icon="file-text" title="No documents yet" message="Proposals appear here." />;
}
