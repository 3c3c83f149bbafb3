import type { Trade } from '../core';
import { parseUnit } from '../units';
import type { Size } from './parsing/extractSizes';
import type { Term } from './parsing/lexicon';
import type { ParsedName } from './parsing/parseName';
import { isWorkScope, type PriceScope } from './priceScope';
import { INCIDENTAL_TERMS, PAINTED_SURFACES } from './vocabulary/termRoles';
import { TRADE_PROFILES } from './vocabulary/tradeProfiles';

/** What is compared between a line and a price item. */
export interface Features {
  scope: PriceScope;
  /** The terms that say what the name is, without those that the trade implies. */
  coreTerms: Term[];
  objectIds: string[];
  /** Ids that the other name must provide. */
  requiredIds: string[];
  /** Ids that this name states or implies. */
  providedIds: Set<string>;
  /** Ids that make one compatible item a better match than another. */
  rankedIds: string[];
  negatedIds: string[];
  sizes: Size[];
}

const PAINT: Term = { id: 'paint', type: 'process' };

function isVerb({ type }: Term): boolean {
  return type === 'action' || type === 'process';
}

/** The terms that name the thing: its objects, or else its material, or else whatever is left. */
function findSubjectTerms(name: ParsedName, terms: Term[], isWork: boolean): Term[] {
  const isNoun = (term: Term): boolean =>
    term.type === 'object' || (term.type === 'process' && !isWork);
  const nouns = terms.filter(isNoun);
  if (nouns.length > 0) {
    // The last noun of a compound is its head: a "gutter wedge" is a wedge, an "Acme gutter" a gutter.
    const head = name.segments
      .find((segment) => segment.some(isNoun))
      ?.filter((term) => isNoun(term) || term.type === 'unknown')
      .at(-1);
    return head?.type === 'unknown' && head.id.length > 3 ? [...nouns, head] : nouns;
  }
  const materials = terms.filter(({ group }) => group === 'material');
  const genericNouns = terms.filter(
    ({ type, group }) => type === 'genericNoun' || group === 'room',
  );
  return [
    ...(materials.length > 0 ? materials : genericNouns),
    ...terms.filter(({ type }) => type === 'unknown'),
  ];
}

/** Adds the verb or noun that the name leaves to its category or its trade. */
function listStatedTerms(name: ParsedName, trade: Trade, unit: string, isWork: boolean): Term[] {
  const terms = name.segments.flat();
  if (terms.some(isVerb)) return terms;
  if (isWork) return [...terms, ...name.categoryTerms.filter(isVerb)];
  const isPaint = trade === 'painting' && 'liquid' in parseUnit(unit).sizes;
  const hasOtherSubject = terms.some(
    ({ type, id }) => type === 'object' && !PAINTED_SURFACES.includes(id),
  );
  return isPaint && !hasOtherSubject ? [...terms, PAINT] : terms;
}

export function extractFeatures(
  name: ParsedName,
  { trade, unit, scope }: { trade: Trade; unit: string; scope: PriceScope },
): Features {
  const { impliedTerms = [], distinctiveTerms = [], defaultAction } = TRADE_PROFILES[trade];
  const isWork = isWorkScope(scope);
  const statedTerms = listStatedTerms(name, trade, unit, isWork);
  const hasVerb = statedTerms.some(isVerb);
  const coreTerms = statedTerms.filter(({ id }) => !impliedTerms.includes(id));
  // "Clean oven to remove grease" removes no oven.
  const contextTerms = name.contextTerms.filter(({ type }) => type !== 'action' || !hasVerb);
  const categoryTerms = name.categoryTerms.filter((term) => !isVerb(term));

  const providedIds = new Set<string>();
  for (const { id, parentIds = [] } of [...statedTerms, ...contextTerms, ...categoryTerms]) {
    providedIds.add(id);
    for (const parentId of parentIds) providedIds.add(parentId);
  }
  if (!hasVerb && scope !== 'material' && defaultAction) providedIds.add(defaultAction);
  if (!hasVerb && isWork) providedIds.add('install');

  const subjectTerms = findSubjectTerms(name, statedTerms, isWork);
  const incidentalIds = isWork
    ? statedTerms.flatMap(({ id }) => INCIDENTAL_TERMS.get(id) ?? [])
    : [];
  const isRequired = (term: Term): boolean =>
    (isVerb(term) ? term.id !== 'install' : subjectTerms.includes(term)) ||
    term.isDistinctive ||
    distinctiveTerms.includes(term.id);

  return {
    scope,
    coreTerms,
    objectIds: statedTerms.filter(({ type }) => type === 'object').map(({ id }) => id),
    requiredIds: coreTerms
      .filter((term) => isRequired(term) && !incidentalIds.includes(term.id))
      .map(({ id }) => id),
    providedIds,
    rankedIds: [...coreTerms, ...contextTerms]
      .filter(({ type }) => type !== 'genericNoun')
      .map(({ id }) => id),
    negatedIds: name.negatedTerms.map(({ id }) => id),
    sizes: name.sizes,
  };
}
