import { memoize } from 'es-toolkit';

import { correctWord, listStems } from './correctWord';
import { extractSizes, type Size } from './extractSizes';
import { findTerm, getRewriteTable, getTermTable, type Term } from './lexicon';
import { replacePhrases } from './phraseTable';
import { splitWords } from './splitWords';
import type { Trade } from '../../core';

export interface ParsedName {
  /** The terms that say what the name is. */
  terms: Term[];
  /** `terms`, grouped by punctuation. */
  segments: Term[][];
  /** The terms of a "Category:" prefix. */
  categoryTerms: Term[];
  /** The terms after a preposition: "for the north slope". */
  contextTerms: Term[];
  /** The terms after "without". */
  negatedTerms: Term[];
  /** Terms joined by "or", of which any one is enough: "Tub or shower". */
  alternativeIds: string[];
  /** True when "and" joins two objects: "Soffit and fascia". */
  hasObjectList: boolean;
  scopeMarkers: string[];
  sizes: Size[];
}

export type NameParser = (text: string, trade: Trade) => ParsedName;

function normalizeText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(/[™®]/g, '')
    .replace(/[“”″]/g, '"')
    .replace(/[‘’′]/g, "'")
    .replace(/(\d)(?=[¼-¾⅛-⅞])/g, '$1 ')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/⁄/g, '/')
    .replace(/×/g, 'x')
    .toLowerCase();
}

/** Handles a separator, or a word that starts no vocabulary phrase. */
function parseUnlistedWord(word: string): Term {
  if (!/[\p{L}\d]/u.test(word)) return { id: word.trim(), type: 'separator' };
  const stems = listStems(word);
  const term = stems.map(findTerm).find(Boolean);
  return term ?? { id: (stems.at(-1) ?? word).replace(/e$/, ''), type: 'unknown' };
}

function hasSubject(terms: Term[]): boolean {
  return terms.some(
    ({ type, group }) => type === 'object' || type === 'unknown' || group === 'material',
  );
}

function findJoinedTerms(terms: Term[], conjunction: 'and' | 'or'): Term[] {
  const index = terms.map(({ id }) => id).lastIndexOf(conjunction);
  if (index < 1) return [];
  const [before, after] = [terms[index - 1], terms[index + 1]];
  return before && before.type === after?.type ? [before, after] : [];
}

function groupTerms(terms: Term[], sizes: Size[]): ParsedName {
  let segment: Term[] = [];
  const name: ParsedName = {
    terms: [],
    segments: [segment],
    categoryTerms: [],
    contextTerms: [],
    negatedTerms: [],
    alternativeIds: findJoinedTerms(terms, 'or').map(({ id }) => id),
    hasObjectList: findJoinedTerms(terms, 'and')[0]?.type === 'object',
    scopeMarkers: [],
    sizes,
  };
  // In "Tree removal: small", the part before the colon is the name itself.
  const colonIndex = terms.map(({ id }) => id).lastIndexOf(':');
  const hasCategory =
    colonIndex >= 0 &&
    terms.slice(colonIndex).some(({ type }) => type === 'object' || type === 'process');

  let destination = segment;
  terms.forEach((term, index) => {
    if (term.type === 'stopWord') return;
    if (term.type === 'scopeMarker') name.scopeMarkers.push(term.id);
    else if (hasCategory && index <= colonIndex) name.categoryTerms.push(term);
    else if (term.type === 'negation') destination = name.negatedTerms;
    else if (term.type === 'preposition') {
      // In "Repair hole in drywall", the object comes after the preposition.
      if (hasSubject(name.terms)) destination = name.contextTerms;
    } else if (term.type !== 'separator') {
      destination.push(term);
      if (destination === segment) name.terms.push(term);
      if (destination === name.negatedTerms) destination = segment;
    } else if (term.id !== ',' || destination !== name.contextTerms) {
      segment = [];
      destination = segment;
      name.segments.push(segment);
    }
  });
  return name;
}

/** Returns a parser that caches its per-word work for as long as the caller keeps it. */
export function createNameParser(): NameParser {
  const getCorrectedWord = memoize(correctWord);
  const getUnlistedTerm = memoize(parseUnlistedWord);
  return (text, trade) => {
    const { sizes, remainingText } = extractSizes(normalizeText(text));
    const words = splitWords(remainingText).map(getCorrectedWord);
    const rewrittenWords = replacePhrases(words, getRewriteTable(trade), (word) => word);
    return groupTerms(replacePhrases(rewrittenWords, getTermTable(), getUnlistedTerm), sizes);
  };
}
