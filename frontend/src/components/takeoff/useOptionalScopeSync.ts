import { listOptionalChanges, type Estimate } from '@gablebid/domain';

import { selectLineItems } from '@/components/estimates/useLineItems';
import { useAppStore } from '@/hooks/useStore';

import { useScopeWrite } from './useScopeWrite';

/**
 * Call the returned function after changing the `optional` flag of lines. A room that became an
 * add-on takes its share of the summed materials with it, and returns it when it is included again.
 */
export function useOptionalScopeSync(estimate: Estimate): () => void {
  const store = useAppStore();
  const writeScope = useScopeWrite(estimate);
  return function syncOptionalScope() {
    const scopeChanges = listOptionalChanges(
      estimate.scopeItems,
      selectLineItems(store.getState(), estimate),
    );
    if (Object.keys(scopeChanges).length > 0)
      writeScope('Recalculate shared materials', scopeChanges);
  };
}
