import { memoize } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';

import { getKnownWords, listSimpleWords } from './lexicon';

const MIN_SHORTHAND_LENGTH = 4;
const MIN_CORRECTED_LENGTH = 5;

/** Shorter words that differ by one consonant are usually both real: "batten" and "batter". */
const MIN_SUBSTITUTION_LENGTH = 8;

/** A typo rarely changes the first letter, so each initial has its own small index. */
const getWordIndex = memoize((initial: string) =>
  SearchableMap.from(
    listSimpleWords()
      .filter((word) => word.startsWith(initial))
      .map((word) => [word, true]),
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

function extractConsonants(word: string): string {
  return word.replace(/(.)\1/g, '$1').replace(/[aeiouy]/g, '');
}

/** Accepts a dropped or added letter, swapped letters and wrong vowels. */
function isLikelyTypo(word: string, knownWord: string, editDistance: number): boolean {
  if (Math.min(word.length, knownWord.length) < MIN_CORRECTED_LENGTH) return false;
  // A final letter makes another word: a "shaker" is not a "shake".
  if (word.startsWith(knownWord)) return false;
  if (sortLetters(word) === sortLetters(knownWord)) return true;
  const isLong = word.length >= MIN_SUBSTITUTION_LENGTH;
  const hasSameConsonants = extractConsonants(word) === extractConsonants(knownWord);
  if (editDistance > 1) return isLong && hasSameConsonants;
  const hasOtherLength = word.length !== knownWord.length && word.length > MIN_CORRECTED_LENGTH;
  return hasOtherLength || hasSameConsonants || isLong;
}

/** Expands shorthand that fits one vocabulary word only: "dishw" by truncation, "brckt" by vowel dropping. */
function expandShorthand(word: string): string | undefined {
  const isTruncation = /[aeiouy]/.test(word.slice(1));
  const expansions = isTruncation
    ? [...getWordIndex(word.charAt(0)).atPrefix(word).keys()].filter(
        (known) => known.length > word.length + 2,
      )
    : [...getWordIndex(word.charAt(0)).keys()].filter(
        (known) => extractConsonants(known) === extractConsonants(word),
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

  const [correction] = forms.flatMap((form) =>
    [...getWordIndex(word.charAt(0)).fuzzyGet(form, 2)]
      .filter(([knownWord, [, editDistance]]) => isLikelyTypo(form, knownWord, editDistance))
      .map(([knownWord]) => knownWord)
      // A dropped letter is the most common typo, so the longest candidate is the most likely.
      .sort((first, second) => second.length - first.length),
  );
  return correction ?? expandShorthand(word) ?? word;
}
