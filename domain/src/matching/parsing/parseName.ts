import { memoize } from 'es-toolkit';

import { correctWord, listStems } from './correctWord';
import { extractSizes, type Size } from './extractSizes';
import { getRewriteTable, getTermTable, type Term } from './lexicon';
import { replacePhrases } from './phraseTable';
import { splitWords } from './splitWords';
import type { Trade } from '../../core';

export interface ParsedName {
  /** The terms that say what the name is, in its punctuation-separated segments. */
  segments: Term[][];
  /** The terms of a "Category:" prefix. */
  categoryTerms: Term[];
  /** The terms after a preposition: "for the north slope". */
  contextTerms: Term[];
  /** The terms after "without". */
  negatedTerms: Term[];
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
  const [term] = stems.flatMap((stem) => getTermTable().children.get(stem)?.values ?? []);
  return term ?? { id: (stems.at(-1) ?? word).replace(/e$/, ''), type: 'unknown' };
}

function hasObject(terms: Term[]): boolean {
  return terms.some(({ type }) => type === 'object');
}

function groupTerms(terms: Term[], sizes: Size[]): ParsedName {
  let segment: Term[] = [];
  const name: ParsedName = {
    segments: [segment],
    categoryTerms: [],
    contextTerms: [],
    negatedTerms: [],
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
      if (name.segments.some(hasObject)) destination = name.contextTerms;
    } else if (term.type !== 'separator') {
      destination.push(term);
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
