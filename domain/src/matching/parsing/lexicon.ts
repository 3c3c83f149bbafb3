import { memoize, once, uniq } from 'es-toolkit';

import { buildPhraseTable, parsePhrases, type Phrase } from './phraseTable';
import { splitWords } from './splitWords';
import type { Trade } from '../../core';
import { ABBREVIATIONS } from '../vocabulary/abbreviations';
import { ACTIONS, PROCESSES } from '../vocabulary/actions';
import { PRODUCT_NAMES } from '../vocabulary/brands';
import { COMPOUNDS } from '../vocabulary/compounds';
import { NEGATIONS, PREPOSITIONS, SCOPE_MARKERS, STOP_WORDS } from '../vocabulary/functionWords';
import { GENERIC_NOUNS, OBJECTS } from '../vocabulary/objects';
import { QUALIFIER_GROUPS } from '../vocabulary/qualifiers';
import { TRADE_PROFILES } from '../vocabulary/tradeProfiles';

const VOCABULARY_BY_TYPE = {
  stopWord: STOP_WORDS,
  preposition: PREPOSITIONS,
  negation: NEGATIONS,
  scopeMarker: SCOPE_MARKERS,
  genericNoun: GENERIC_NOUNS,
  object: OBJECTS,
  process: PROCESSES,
  action: ACTIONS,
};

type ListedTermType = keyof typeof VOCABULARY_BY_TYPE;

/** One concept, whichever of its synonyms a name uses. */
export interface Term {
  /** The first synonym of the vocabulary entry, or the word itself when it is unknown. */
  id: string;
  type: ListedTermType | 'qualifier' | 'separator' | 'unknown';
  group?: string;
  parentIds?: string[];
  isDistinctive?: boolean;
}

/** Reads entries of the form `!synonym, synonym > parent, parent`, separated by semicolons. */
function parseTerms(entries: string, type: Term['type'], group?: string): Phrase<Term>[] {
  return entries.split(';').flatMap((entry) => {
    const [synonyms = '', parents] = entry.replace('!', '').trim().split(' > ');
    const [id = ''] = synonyms.split(',');
    const parentIds = parents?.split(', ');
    return parsePhrases(synonyms, [
      { id, type, group, parentIds, isDistinctive: entry.includes('!') },
    ]);
  });
}

/** Reads entries of the form `spelling, spelling => words`, separated by semicolons. */
function parseRewrites(entries: string): Phrase<string>[] {
  return entries.split(';').flatMap((entry) => {
    const [spellings = '', replacement = ''] = entry.split('=>');
    return parsePhrases(spellings, splitWords(replacement));
  });
}

const listTermPhrases = once(() => [
  ...(Object.keys(VOCABULARY_BY_TYPE) as ListedTermType[]).flatMap((type) =>
    parseTerms(VOCABULARY_BY_TYPE[type], type),
  ),
  ...Object.entries(QUALIFIER_GROUPS).flatMap(([group, entries]) =>
    parseTerms(entries, 'qualifier', group),
  ),
]);

const listSharedRewrites = once((): Phrase<string>[] => [
  // Rewriting a phrase to itself protects its words: "base shoe" must not become "baseboard shoe".
  ...listTermPhrases()
    .filter(({ words }) => words.length > 1)
    .map(({ words }) => ({ words, values: words })),
  ...[ABBREVIATIONS, PRODUCT_NAMES, COMPOUNDS].flatMap(parseRewrites),
]);

export const getTermTable = once(() => buildPhraseTable(listTermPhrases()));

export function findTerm(word: string): Term | undefined {
  return getTermTable().children.get(word)?.values?.[0];
}

export const getRewriteTable = memoize((trade: Trade) =>
  buildPhraseTable([
    ...listSharedRewrites(),
    ...parseRewrites(TRADE_PROFILES[trade].rewrites ?? ''),
  ]),
);

const listAllPhrases = once(() => [
  ...listTermPhrases(),
  ...listSharedRewrites(),
  ...Object.values(TRADE_PROFILES).flatMap(({ rewrites = '' }) => parseRewrites(rewrites)),
]);

export const getKnownWords = once(() => new Set(listAllPhrases().flatMap(({ words }) => words)));

/** The known words without the generated spellings that join two words. */
export const listSimpleWords = once(() =>
  uniq(listAllPhrases().flatMap(({ words, isJoined }) => (isJoined ? [] : words))),
);
