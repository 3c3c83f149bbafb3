import { groupBy } from 'es-toolkit';

import type { LineItem } from '../../estimates';
import { calculateTakeoff } from '../calculateTakeoff';
import type { StoredScopeItem } from '../types';
import type { ScopeChanges } from './compareTakeoffs';
import { getLineIdentity } from './pairLines';

/** A scope item becomes optional, or required again, once all the lines that only it uses are. */
export function listOptionalChanges(
  scopeItems: Record<string, StoredScopeItem>,
  lineItems: readonly LineItem[],
): ScopeChanges {
  const { lines } = calculateTakeoff(Object.values(scopeItems));
  const unsharedIdentities = new Set(
    lines.filter(({ contributorIds }) => contributorIds.length === 1).map(getLineIdentity),
  );
  const unsharedLines = lineItems.filter((lineItem) =>
    unsharedIdentities.has(getLineIdentity(lineItem)),
  );
  const linesByScopeItemId = groupBy(unsharedLines, ({ scopeItemId }) => scopeItemId ?? '');
  return Object.fromEntries(
    Object.values(scopeItems)
      .filter(({ id, isOptional = false }) =>
        linesByScopeItemId[id]?.every(({ optional }) => optional !== isOptional),
      )
      .map((scopeItem) => [scopeItem.id, { ...scopeItem, isOptional: !scopeItem.isOptional }]),
  );
}
