import { uniq, uniqBy } from 'es-toolkit';

import type { Features } from './features';
import type { LineFeatures } from './lineFeatures';
import { isNoun, isVerb, type Term } from './parsing/lexicon';
import { COMPATIBLE_SCOPES, isWorkScope } from './priceScope';
import { hasWordsOf, providesTerm } from './termLookup';
import { NEAR_SYNONYMS } from './vocabulary/termRelations';
import { BROAD_OBJECTS, COMMON_VERBS, PARTS, SELF_CONTAINED_WORK } from './vocabulary/termRoles';

function negatesTermOf(name: Features, other: Features): boolean {
  return name.negatedIds.some((id) => other.providedIds.has(id));
}

/** Whether the item has several terms that satisfy `predicate`, and the line has them all. */
function repeatsItemTerms(
  line: LineFeatures,
  item: Features,
  predicate: (term: Term) => boolean,
): boolean {
  const terms = uniqBy(item.coreTerms.filter(predicate), ({ id }) => id);
  return terms.length > 1 && terms.every((term) => providesTerm(line, term));
}

/** A task that starts with an unknown word is taken to start with its verb: "Undercut jambs". */
function sharesSpecificVerb(line: LineFeatures, item: Features): boolean {
  const verb = line.coreTerms.find(isVerb) ?? line.coreTerms[0];
  if (!verb || !item.providedIds.has(verb.id)) return false;
  return verb.type === 'unknown' || (isVerb(verb) && !COMMON_VERBS.has(verb.id));
}

/** True for work that needs no object to be understood, and states none. */
function coversAnyObject(terms: Term[]): boolean {
  return (
    terms.some(({ id }) => SELF_CONTAINED_WORK.has(id)) &&
    terms.every((term) => isVerb(term) || (term.type === 'qualifier' && term.group !== 'material'))
  );
}

/** "Tuckpointing" covers any wall, "Shrub removal" a boxwood, "Scrape glue" the "glue residue". */
function coversWorkOn(term: Term, line: LineFeatures, item: Features): boolean {
  if (!isWorkScope(line.scope) || item.scope === 'installed') return false;
  return (
    coversAnyObject(item.statedTerms) ||
    Boolean(term.parentIds?.some((id) => item.objectIds.includes(id))) ||
    (sharesSpecificVerb(line, item) &&
      repeatsItemTerms(line, item, ({ type }) => type !== 'qualifier'))
  );
}

/** A book may name a product by its attributes alone: "Subway 3x6 white", "Silicone, clear". */
function impliesNoun(term: Term, line: LineFeatures, item: Features): boolean {
  const isWork = isWorkScope(line.scope);
  const lineNounIds = uniq(
    line.requiredTerms.filter((other) => isNoun(other, isWork)).map(({ id }) => id),
  );
  const hasItemNoun =
    item.objectIds.length > 0 || item.coreTerms.some((other) => isNoun(other, isWork));
  if (hasItemNoun || lineNounIds.length > 1 || PARTS.has(term.id)) return false;
  const attributes = item.coreTerms.filter(({ id }) => !COMMON_VERBS.has(id));
  const sizeCount = Math.min(line.sizes.length, item.sizes.length);
  return (
    attributes.filter(({ group }) => group !== 'sizeClass' && group !== 'side').length + sizeCount >
      1 && attributes.every((attribute) => providesTerm(line, attribute))
  );
}

/** A "P-trap" is the "sink P-trap", but a plain "Door" is not the "shower door". */
function canOmitModifiers(line: LineFeatures, item: Features): boolean {
  const isBroad = line.objectIds.length > 0 && item.objectIds.every((id) => BROAD_OBJECTS.has(id));
  return !isBroad || repeatsItemTerms(line, item, (term) => !isVerb(term));
}

/** Whether the item may leave out `term`, which the line requires. */
function canOmitTerm(term: Term, line: LineFeatures, item: Features): boolean {
  const isWorkStep = isVerb(term) && !isNoun(term, isWorkScope(line.scope));
  if (isWorkStep || line.distinctiveTerms.includes(term)) return false;
  return (
    coversWorkOn(term, line, item) ||
    impliesNoun(term, line, item) ||
    (line.modifierIds.includes(term.id) && canOmitModifiers(line, item))
  );
}

function repeatsCompound(name: Features, other: Features): boolean {
  return other.coreTerms.some(
    (term) => term.type === 'object' && term.words.length > 1 && hasWordsOf(name, term),
  );
}

/** Guards against names that agree only because everything in them is optional or context. */
function sharesSubject(line: LineFeatures, item: Features): boolean {
  if (line.objectIds.length === 0 || item.objectIds.length === 0)
    return (
      line.requiredTerms.length > 0 ||
      (line.scope !== 'material' && item.providedIds.has('install'))
    );
  const lineIds = [
    ...line.objectIds.flatMap((id) => NEAR_SYNONYMS.get(id) ?? id),
    ...line.coreTerms.flatMap(({ parentIds = [] }) => parentIds),
  ];
  return (
    lineIds.some((id) => item.objectIds.includes(id)) ||
    repeatsCompound(line, item) ||
    repeatsCompound(item, line)
  );
}

/** Whether both name the same work or product, whatever their sizes and optional qualifiers. */
export function haveSameMeaning(line: LineFeatures, item: Features): boolean {
  if (!COMPATIBLE_SCOPES[line.scope].includes(item.scope)) return false;
  if (!item.requiredTerms.every((term) => providesTerm(line, term))) return false;
  if (negatesTermOf(line, item) || negatesTermOf(item, line)) return false;

  return (
    line.requiredTerms.every((term) => providesTerm(item, term) || canOmitTerm(term, line, item)) &&
    sharesSubject(line, item)
  );
}
