import { parseDecimal } from '@gablebid/domain';

const SMALL_NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const VALUES_BY_WORD = new Map([
  ...SMALL_NUMBER_WORDS.split(' ').map((word, index) => [word, index] as const),
  ...TENS_WORDS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
  ...Object.entries({
    half: 0.5,
    quarter: 0.25,
    quarters: 0.25,
    dozen: 12,
    hundred: 100,
    thousand: 1000,
    k: 1000,
  }),
]);

/** "Twenty one thousand four hundred fifty five and a half" has 8 number tokens. */
const MAX_PHRASE_LENGTH = 8;

const INCHES_PER_FOOT = 12;

/** Reads [2, 1000, 4, 100, 50] as 2,450, and [18, 100] as 1,800. */
function readCardinal(values: readonly number[]): number | null {
  let thousands = 0;
  let remainder = 0;
  let addendLimit = Infinity;
  for (const value of values) {
    if (value === 1000) [thousands, remainder] = [(remainder || 1) * value, 0];
    else if (value === 100) remainder = (remainder || 1) * value;
    else if (value < addendLimit) remainder += value;
    else return null;
    addendLimit = value >= 100 ? value : value >= 20 && value % 10 === 0 ? 10 : 1;
  }
  return thousands + remainder;
}

/** Every value that a phrase can mean, such as 1,430 for "fourteen thirty" and 10.5 for "ten foot six". */
function listReadings(values: readonly number[]): number[] {
  const readings = [readCardinal(values)];
  for (let splitIndex = 1; splitIndex < values.length; splitIndex += 1) {
    const head = readCardinal(values.slice(0, splitIndex));
    const tail = readCardinal(values.slice(splitIndex));
    if (head === null || tail === null) continue;
    if (tail < 100) readings.push(head * 100 + tail);
    if (tail < INCHES_PER_FOOT) {
      readings.push(head + tail / INCHES_PER_FOOT, head * INCHES_PER_FOOT + tail, head + tail / 10);
    }
    if (tail < 1) readings.push(head * tail);
  }
  return readings.filter((reading) => reading !== null);
}

/** The numbers that `text` can be read as stating, in digits or in English words. */
export function listStatedNumbers(text: string): number[] {
  const tokens = text.toLowerCase().match(/\d+(?:[.,]\d+)*|[¼-¾]|[a-z]+/g) ?? [];
  const values = tokens.flatMap((token) => VALUES_BY_WORD.get(token) ?? parseDecimal(token) ?? []);
  const fractions = (text.match(/(?:\d+[ -])?\d+\/\d+/g) ?? []).flatMap(
    (fraction) => parseDecimal(fraction) ?? [],
  );
  const readings = values.flatMap((_value, startIndex) => {
    const phrase = values.slice(startIndex, startIndex + MAX_PHRASE_LENGTH);
    return phrase.flatMap((_phraseValue, endIndex) => listReadings(phrase.slice(0, endIndex + 1)));
  });
  return [...fractions, ...readings];
}
