import { formatCount } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';

export function ImportNotice({ remainingCount }: { remainingCount: number }): ReactNode {
  if (remainingCount === 0) return null;
  return (
    <Notice
      tone="info"
      icon="loader"
      message={`Preparing ${formatCount(remainingCount, 'file')}`}
      detail="Keep the app open until this finishes."
    />
  );
}
