import { useEffect, useId } from 'react';

const dirtyFormIds = new Set<string>();

export function hasUnsavedChanges(): boolean {
  return dirtyFormIds.size > 0;
}

/** While `isDirty`, the browser asks before it leaves the page and `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(isDirty: boolean): void {
  const formId = useId();
  useEffect(() => {
    if (!isDirty) return;
    const preventUnload = (event: Event): void => event.preventDefault();
    dirtyFormIds.add(formId);
    window.addEventListener('beforeunload', preventUnload);
    return () => {
      dirtyFormIds.delete(formId);
      window.removeEventListener('beforeunload', preventUnload);
    };
  }, [formId, isDirty]);
}
