import type { Trade } from '../core';
import { parseUnit } from '../units';
import type { Size } from './parsing/extractSizes';
import type { Term } from './parsing/lexicon';
import type { ParsedName } from './parsing/parseName';
import { isWorkScope, type PriceScope } from './priceScope';
import { findHeadTerm, isVerb, listRequiredTerms } from './requiredTerms';
import { PAINTED_SURFACES, SURROUNDINGS_GROUPS } from './vocabulary/termRoles';
import { TRADE_PROFILES } from './vocabulary/tradeProfiles';

/** What is compared between a line and a price item. */
export interface Features {
  scope: PriceScope;
  /** The terms that say what the name is, without those that the trade implies. */
  coreTerms: Term[];
  /** Qualifiers after a preposition that still describe the work: "by the glue-down method". */
  contextQualifiers: Term[];
  objectIds: string[];
  /** Objects that only modify the head noun: the "drain" of "drain pipe". */
  modifierIds: string[];
  /** Ids that the other name must provide. */
  requiredIds: string[];
  alternativeIds: string[];
  /** Ids that this name states or implies. */
  providedIds: Set<string>;
  /** Ids that make one compatible item a better match than another. */
  rankedIds: string[];
  negatedIds: string[];
  sizes: Size[];
}

const PAINT: Term = { id: 'paint', type: 'process' };

function getId({ id }: Term): string {
  return id;
}

function listObjectIds(terms: Term[]): string[] {
  return terms.filter(({ type }) => type === 'object').map(getId);
}

/** Adds the verb or noun that the name leaves to its category or its trade. */
function listStatedTerms(
  { terms, categoryTerms }: ParsedName,
  trade: Trade,
  unit: string,
  isWork: boolean,
): Term[] {
  const { defaultObject } = TRADE_PROFILES[trade];
  if (terms.some(isVerb)) {
    const needsObject = isWork && defaultObject && listObjectIds(terms).length === 0;
    return needsObject ? [...terms, { id: defaultObject, type: 'object' }] : terms;
  }
  if (isWork) return [...terms, ...categoryTerms.filter(isVerb)];
  const isPaint =
    trade === 'painting' &&
    'liquid' in parseUnit(unit).sizes &&
    listObjectIds(terms).every((id) => PAINTED_SURFACES.includes(id));
  return isPaint ? [...terms, PAINT] : terms;
}

export function extractFeatures(
  name: ParsedName,
  { trade, unit, scope }: { trade: Trade; unit: string; scope: PriceScope },
): Features {
  const { impliedTerms = [], defaultAction } = TRADE_PROFILES[trade];
  const isWork = isWorkScope(scope);
  const statedTerms = listStatedTerms(name, trade, unit, isWork);
  const hasVerb = statedTerms.some(isVerb);
  const coreTerms = statedTerms.filter(({ id }) => !impliedTerms.includes(id));
  // "Clean oven to remove grease" removes no oven.
  const contextTerms = name.contextTerms.filter(({ type }) => type !== 'action' || !hasVerb);
  const categoryTerms = name.categoryTerms.filter((term) => !isVerb(term));

  const providedIds = new Set<string>();
  for (const { id, parentIds } of [...statedTerms, ...contextTerms, ...categoryTerms]) {
    providedIds.add(id);
    parentIds?.forEach((parentId) => providedIds.add(parentId));
  }
  if (!hasVerb && scope !== 'material' && defaultAction) providedIds.add(defaultAction);
  if (!hasVerb && isWork) providedIds.add('install');

  const objectIds = listObjectIds(statedTerms);
  const hasModifiers = listObjectIds(coreTerms).length > 1 && !name.hasObjectList;
  const headId = hasModifiers ? findHeadTerm(name, isWork)?.id : undefined;

  return {
    scope,
    coreTerms,
    contextQualifiers: contextTerms.filter(
      ({ group }) => group && !SURROUNDINGS_GROUPS.includes(group),
    ),
    objectIds,
    modifierIds:
      headId && !impliedTerms.includes(headId) ? objectIds.filter((id) => id !== headId) : [],
    requiredIds: listRequiredTerms(name, statedTerms, trade, scope).map(getId),
    alternativeIds: name.alternativeIds,
    providedIds,
    rankedIds: [...coreTerms, ...contextTerms]
      .filter(({ type }) => type !== 'genericNoun')
      .map(getId),
    negatedIds: name.negatedTerms.map(getId),
    sizes: name.sizes,
  };
}
