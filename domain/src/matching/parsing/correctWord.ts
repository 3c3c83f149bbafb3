import { memoize, orderBy } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import { findTerm, getKnownWords, isVerb, listSimpleWords } from './lexicon';

const MIN_SHORTHAND_LENGTH = 4;
const MIN_CORRECTED_LENGTH = 5;

/** Shorter words that differ by one consonant are usually both real: "batten" and "batter". */
const MIN_SUBSTITUTION_LENGTH = 8;

/** Longer words rarely differ from another real word by two letters. */
const MIN_DOUBLE_TYPO_LENGTH = 10;

/** A verb is also spelled as its gerund, so that "moiwng" finds "mow". */
function listSpellings(word: string): string[] {
  const term = findTerm(word);
  return term && isVerb(term) ? [word, `${word.replace(/e$/, '')}ing`] : [word];
}

/** Maps spellings to words. A typo rarely changes the first letter, so each has its own small index. */
const getWordIndex = memoize((initial: string): SearchableMap<string> =>
  SearchableMap.from(
    listSimpleWords()
      .filter((word) => word.startsWith(initial))
      .flatMap((word) => listSpellings(word).map((spelling): [string, string] => [spelling, word])),
  ),
);

/** The words that `word` may be an inflection of: "trimming" gives "trim", "scraped" gives "scrape". */
export function listStems(word: string): string[] {
  const stem = word.replace(/(ing|ed)$/, '');
  if (stem === word || stem.length < 3) return [];
  return /(.)\1$/.test(stem) ? [stem, stem.slice(0, -1)] : [`${stem}e`, stem];
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function collapseDoubledLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

/** True for words that differ only by swapped or doubled letters. */
export function haveSameLetters(first: string, second: string): boolean {
  return (
    sortLetters(first) === sortLetters(second) ||
    collapseDoubledLetters(first) === collapseDoubledLetters(second)
  );
}

export function extractConsonants(word: string): string {
  return collapseDoubledLetters(word).replace(/[aeiouy]/g, '');
}

/** Accepts a dropped or added letter, swapped letters and wrong vowels. */
function isLikelyTypo(word: string, knownWord: string, editDistance: number): boolean {
  if (knownWord.length < MIN_CORRECTED_LENGTH) return false;
  if (haveSameLetters(word, knownWord)) return true;
  // A final letter makes another word: a "shaker" is not a "shake".
  if (word.startsWith(knownWord)) return false;
  const isLong = word.length >= MIN_SUBSTITUTION_LENGTH;
  const hasSameConsonants = extractConsonants(word) === extractConsonants(knownWord);
  if (editDistance > 1) {
    return (
      (isLong && hasSameConsonants) ||
      (knownWord.length >= MIN_DOUBLE_TYPO_LENGTH && word.at(-1) === knownWord.at(-1))
    );
  }
  const hasOtherLength = word.length !== knownWord.length && word.length > MIN_CORRECTED_LENGTH;
  return hasOtherLength || hasSameConsonants || isLong;
}

/** Expands shorthand without vowels ("brckt") that fits one vocabulary word only. */
function expandShorthand(word: string): string | undefined {
  if (/.[aeiouy]/.test(word)) return undefined;
  const consonants = extractConsonants(word);
  const expansions = [...getWordIndex(word.charAt(0)).keys()].filter(
    (knownWord) => extractConsonants(knownWord) === consonants,
  );
  return expansions.length === 1 ? expansions[0] : undefined;
}

/** The vocabulary word that `word` inflects, misspells or abbreviates, or else `word` itself. */
export function correctWord(word: string): string {
  const knownWords = getKnownWords();
  if (word.length < MIN_SHORTHAND_LENGTH || knownWords.has(word) || /\d/.test(word)) return word;
  const forms = [word, ...listStems(word)];
  const knownStem = forms.find((form) => knownWords.has(form));
  if (knownStem) return knownStem;

  const corrections = forms
    .filter((form) => form.length >= MIN_CORRECTED_LENGTH)
    .flatMap((form) =>
      [...getWordIndex(word.charAt(0)).fuzzyGet(form, 2)]
        .filter(([spelling, [, editDistance]]) => isLikelyTypo(form, spelling, editDistance))
        .map(([spelling, [knownWord]]) => ({
          knownWord,
          hasSameLetters: haveSameLetters(spelling, form),
          length: spelling.length,
        })),
    );
  // After swapped or doubled letters, a dropped letter is the most likely typo.
  const [correction] = orderBy(corrections, ['hasSameLetters', 'length'], ['desc', 'desc']);
  return correction?.knownWord ?? expandShorthand(word) ?? word;
}
