import { uniq } from 'es-toolkit';

import { compareSizes } from './compareSizes';
import type { Features } from './features';
import type { Term } from './parsing/lexicon';
import { COMPATIBLE_SCOPES } from './priceScope';

export interface Comparison {
  /** How many of the line's terms and sizes the item shares. */
  sharedCount: number;
  /** True when the item has qualifiers or sizes that the line does not state. */
  isMoreSpecific: boolean;
  /** True when the item is one tier of a price and the line does not say which tier applies. */
  hasUnconfirmedTier: boolean;
}

function providesRequiredIds(provider: Features, other: Features): boolean {
  return (
    other.requiredIds.every((id) => provider.providedIds.has(id)) &&
    !other.negatedIds.some((id) => provider.providedIds.has(id))
  );
}

/** Guards against names that agree only because everything in them is optional or context. */
function sharesSubject(line: Features, item: Features): boolean {
  const hasObjects = line.objectIds.length > 0 && item.objectIds.length > 0;
  if (hasObjects) return line.objectIds.some((id) => item.objectIds.includes(id));
  return (
    line.requiredIds.length > 0 || (line.scope !== 'material' && item.providedIds.has('install'))
  );
}

/** Different values of one qualifier group conflict, and so do different unknown words. */
function areConflicting(first: Term, second: Term): boolean {
  if (first.type === 'unknown') return second.type === 'unknown';
  return first.group !== undefined && first.group === second.group;
}

/** Returns null when the item cannot be what the line means. */
export function compareFeatures(line: Features, item: Features): Comparison | null {
  const isCompatible =
    providesRequiredIds(item, line) &&
    providesRequiredIds(line, item) &&
    COMPATIBLE_SCOPES[line.scope].includes(item.scope) &&
    sharesSubject(line, item);
  const sizes = isCompatible ? compareSizes(line.sizes, item.sizes) : null;
  if (!sizes) return null;

  const missingTerms = line.coreTerms.filter(({ id }) => !item.providedIds.has(id));
  const extraTerms = item.coreTerms.filter(
    ({ id, type }) => !line.providedIds.has(id) && type !== 'genericNoun' && id !== 'install',
  );
  if (missingTerms.some((missing) => extraTerms.some((extra) => areConflicting(missing, extra))))
    return null;

  const sharedIds = uniq([
    ...line.rankedIds.filter((id) => item.providedIds.has(id)),
    ...line.negatedIds.filter((id) => item.negatedIds.includes(id)),
  ]);
  const isInstalled = item.scope === 'installed';
  const hasExtraSizeClass =
    sizes.matchCount === 0 && extraTerms.some(({ group }) => group === 'sizeClass');
  return {
    sharedCount:
      sharedIds.length + sizes.matchCount + Number(isInstalled && line.scope === 'installed'),
    isMoreSpecific:
      sizes.extraCount > 0 ||
      item.rankedIds.some((id) => id !== 'install' && !line.providedIds.has(id)) ||
      item.negatedIds.length > line.negatedIds.length ||
      (isInstalled && line.scope !== 'installed'),
    hasUnconfirmedTier: sizes.hasUnconfirmedTier || hasExtraSizeClass,
  };
}
