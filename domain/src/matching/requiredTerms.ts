import type { Trade } from '../core';
import type { Term } from './parsing/lexicon';
import type { ParsedName } from './parsing/parseName';
import { isWorkScope, type PriceScope } from './priceScope';
import { ACCESSORIES, HOST_OBJECTS, INCIDENTAL_STEPS } from './vocabulary/termRelations';
import { TRADE_PROFILES } from './vocabulary/tradeProfiles';

/** A shorter unknown word is a model or color code, not a noun. */
const MIN_NOUN_LENGTH = 4;

export function isVerb({ type }: Term): boolean {
  return type === 'action' || type === 'process';
}

function isNoun({ type }: Term, isWork: boolean): boolean {
  return type === 'object' || (type === 'process' && !isWork);
}

/** The last noun of a compound is its head: a "gutter wedge" is a wedge, an "Acme gutter" a gutter. */
export function findHeadTerm({ segments }: ParsedName, isWork: boolean): Term | undefined {
  return segments
    .find((segment) => segment.some((term) => isNoun(term, isWork)))
    ?.filter(
      (term) =>
        isNoun(term, isWork) || (term.type === 'unknown' && term.id.length >= MIN_NOUN_LENGTH),
    )
    .at(-1);
}

/** The terms that name the thing: its nouns, or else its material, or else whatever is left. */
function listSubjectTerms(name: ParsedName, terms: Term[], isWork: boolean): Term[] {
  if (terms.some((term) => isNoun(term, isWork))) {
    const head = findHeadTerm(name, isWork);
    return terms.filter((term) => isNoun(term, isWork) || term === head);
  }
  const hasMaterial = terms.some(({ group }) => group === 'material');
  return terms.filter(
    ({ type, group }) =>
      type === 'unknown' ||
      (hasMaterial ? group === 'material' : type === 'genericNoun' || group === 'room'),
  );
}

/** Whether the term `mainId` makes the term `id` of the same name optional. */
function isIncidental(id: string, mainId: string, scope: PriceScope): boolean {
  if (HOST_OBJECTS.get(mainId)?.includes(id)) return true;
  if (!isWorkScope(scope)) return false;
  if (INCIDENTAL_STEPS.get(mainId)?.includes(id)) return true;
  // An installed "Carpet and pad" must not price "Install carpet", or the pad is charged twice.
  return scope !== 'installed' && Boolean(ACCESSORIES.get(mainId)?.includes(id));
}

/** Those of `terms` that a name with the same meaning must also have. */
export function listRequiredTerms(
  name: ParsedName,
  terms: Term[],
  trade: Trade,
  scope: PriceScope,
): Term[] {
  const { impliedTerms = [], distinctiveTerms = [] } = TRADE_PROFILES[trade];
  const subjectTerms = listSubjectTerms(name, terms, isWorkScope(scope));
  return terms
    .filter((term) =>
      isVerb(term)
        ? term.id !== 'install'
        : subjectTerms.includes(term) || term.isDistinctive || distinctiveTerms.includes(term.id),
    )
    .filter(
      ({ id }) =>
        !impliedTerms.includes(id) && !terms.some((main) => isIncidental(id, main.id, scope)),
    );
}
