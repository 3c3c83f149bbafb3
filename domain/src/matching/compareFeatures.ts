import { uniq } from 'es-toolkit';

import { compareSizes } from './compareSizes';
import type { Features } from './features';
import type { Term } from './parsing/lexicon';
import { COMPATIBLE_SCOPES } from './priceScope';
import { isVerb } from './requiredTerms';

export interface Comparison {
  /** How many of the line's terms and sizes the item shares. */
  sharedCount: number;
  /** True when the item has qualifiers or sizes that the line does not state. */
  isMoreSpecific: boolean;
  /** True when only a member can say that the item applies, as with one tier of a price. */
  needsConfirmation: boolean;
}

/** An item that shares this many nouns and qualifiers with a line may leave out the line's modifiers. */
const MIN_DETAILED_TERM_COUNT = 2;

function providesRequiredIds(
  { providedIds }: Features,
  other: Features,
  waivedIds: string[] = [],
): boolean {
  const { requiredIds, alternativeIds, negatedIds } = other;
  const hasAlternative = alternativeIds.some((id) => providedIds.has(id));
  return (
    requiredIds.every(
      (id) =>
        providedIds.has(id) ||
        waivedIds.includes(id) ||
        (hasAlternative && alternativeIds.includes(id)),
    ) && !negatedIds.some((id) => providedIds.has(id))
  );
}

/** "Pipe, perforated" is the "perforated drain pipe", but a plain "Fan" is not the "ceiling fan". */
function listWaivedIds(line: Features, item: Features): string[] {
  if (line.modifierIds.length === 0) return [];
  const itemIds = uniq(item.coreTerms.filter((term) => !isVerb(term)).map(({ id }) => id));
  const isDetailed =
    itemIds.length >= MIN_DETAILED_TERM_COUNT && itemIds.every((id) => line.providedIds.has(id));
  return isDetailed ? line.modifierIds : [];
}

/** Guards against names that agree only because everything in them is optional or context. */
function sharesSubject(line: Features, item: Features): boolean {
  const hasObjects = line.objectIds.length > 0 && item.objectIds.length > 0;
  if (hasObjects) return line.objectIds.some((id) => item.objectIds.includes(id));
  return (
    line.requiredIds.length > 0 || (line.scope !== 'material' && item.providedIds.has('install'))
  );
}

/** Different values of one qualifier group conflict, as do different objects or unknown words. */
function areConflicting(first: Term, second: Term): boolean {
  if (first.type === 'unknown' || first.type === 'object') return first.type === second.type;
  return first.group !== undefined && first.group === second.group;
}

/** Returns null when the item cannot be what the line means. */
export function compareFeatures(line: Features, item: Features): Comparison | null {
  const isCompatible =
    COMPATIBLE_SCOPES[line.scope].includes(item.scope) &&
    providesRequiredIds(line, item) &&
    providesRequiredIds(item, line, listWaivedIds(line, item)) &&
    sharesSubject(line, item);
  const sizes = isCompatible ? compareSizes(line.sizes, item.sizes) : null;
  if (!sizes) return null;

  const missingTerms = [...line.coreTerms, ...line.contextQualifiers].filter(
    ({ id }) => !item.providedIds.has(id),
  );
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
  const isMoreSpecific =
    sizes.extraCount > 0 ||
    item.rankedIds.some((id) => id !== 'install' && !line.providedIds.has(id)) ||
    item.negatedIds.length > line.negatedIds.length ||
    (isInstalled && line.scope !== 'installed');
  const hasExtraSizeClass =
    sizes.matchCount === 0 && extraTerms.some(({ group }) => group === 'sizeClass');
  // An unknown word may be another value of the line's qualifier: "crown reduction", "fruit pruning".
  const hasUnknownVariant =
    line.scope !== 'material' &&
    extraTerms.some(({ type }) => type === 'unknown') &&
    missingTerms.some(({ type }) => type === 'qualifier');
  const isUnconfirmedTier =
    line.scope !== 'material' && (sizes.hasUnconfirmedTier || hasExtraSizeClass);
  // "Nylon plush carpet" reads as a product for sale, not as the price of "Install carpet".
  const isProductForTask =
    isMoreSpecific && item.scope === 'unstated' && line.rankedIds.includes('install');
  return {
    sharedCount:
      sharedIds.length + sizes.matchCount + Number(isInstalled && line.scope === 'installed'),
    isMoreSpecific,
    needsConfirmation: isUnconfirmedTier || hasUnknownVariant || isProductForTask,
  };
}
