import { ERROR_MESSAGES, type ErrorCode } from '@gablebid/domain';
import type { ReactNode } from 'react';

import { Notice, OfflineNotice } from '@/components/ui';
import { useIsOnline } from '@/hooks/useStore';

/** Says why a request failed, or that it cannot be sent. Renders nothing otherwise. */
export function SubmissionNotice({ errorCode }: { errorCode: ErrorCode | null }): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline || errorCode === 'offline') {
    return <OfflineNotice detail="Check your signal and try again." />;
  }
  return errorCode ? <Notice tone="danger" message={ERROR_MESSAGES[errorCode]} /> : null;
}
