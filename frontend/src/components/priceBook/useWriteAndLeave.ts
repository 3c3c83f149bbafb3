import { useRef } from 'react';

import { goBack, useDiscardGuard } from '@/components/ui';

/**
 * Guards a form's unsaved input. The returned function leaves the screen once `tryWrite` returns true,
 * and ignores later calls, such as the second tap of a double tap.
 */
export function useWriteAndLeave(isDirty: boolean): (tryWrite: () => boolean) => void {
  const releaseGuard = useDiscardGuard(isDirty);
  const isWrittenRef = useRef(false);

  return function writeAndLeave(tryWrite) {
    if (isWrittenRef.current || !tryWrite()) return;
    isWrittenRef.current = true;
    releaseGuard();
    goBack();
  };
}
