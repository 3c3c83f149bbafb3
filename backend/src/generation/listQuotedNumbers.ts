import { findInchRemainder } from './findInchRemainder';
import { isCorrected } from './isCorrected';
import { normalizeNumbers } from './normalizeNumbers';
import { STATED_UNITS } from './quantityTerms';

/** One way to read a number in a caption, transcript or finding. */
interface NumberReading {
  value: number;
  /** The units that the wording allows. */
  units: readonly string[];
  /** The 6 of "10 foot 6" when `value` is 10. */
  remainderInches?: number;
}

const INCHES_PER_FOOT = 12;
const LENGTH_UNITS = ['ft', 'in', 'm'];

/** Tried in order on the text after a number. */
const UNIT_PATTERNS: [pattern: RegExp, units: string[]][] = [
  [/^(?:sq(?:uare)?\W*f(?:ee|oo)?t|sf|ft2)\b/, ['sqft']],
  [/^sq(?:uare)?\W*y(?:ar)?ds?\b/, ['sqyd']],
  [/^(?:sq(?:uare)?\W*m(?:eters?|etres?)?|m2)\b/, ['sqm']],
  [/^sq(?:uare)?s?\b/, ['square']],
  [/^acres?\b/, ['acre']],
  [/^(?:'(?!s)|(?:(?:lin\w*\W+)?f(?:ee|oo)?t|lf)\b)/, ['ft']],
  // "In" is a preposition in "3 in the kitchen" and "6 in 12".
  [/^(?:"|inch|in\b(?! \w)|in (?:deep|wide|thick|tall|high|long|of|by|x)\b)/, ['in']],
  [/^m(?:eters?|etres?)?\b/, ['m']],
  // Square yards of carpet, or a plain number of cubic yards on a custom line.
  [/^y(?:ar)?ds?\b/, ['sqyd', 'count']],
  [/^(?:%|percent)/, ['count']],
  [/^(?:[cm]m\b|centimet|millimet)/, []],
];

const NUMBER = /\d+(?:\.\d+)?/g;
const NEXT_SIDE = /^ ?(?:by|x|×) ?\d+(?:\.\d+)?/;
const PREVIOUS_SIDE = /\d ?(?:by|x|×) ?$/;
/** Precedes the 12 of "6 12", "6/12" and "6 in 12". */
const PITCH_RISE = /\d(?:[ /:-]| (?:in|on|over) )$/;
/** Follows the first number of "14 30" and "19 oh 5". */
const HUNDREDS_REMAINDER = /^[ -](?:(\d\d)|oh[ -](\d))\b/;

function findUnits(followingText: string): string[] | undefined {
  const unitText = followingText.replace(NEXT_SIDE, '').replace(/^[ -]+/, '');
  return UNIT_PATTERNS.find(([pattern]) => pattern.test(unitText))?.[1];
}

function listReadings(
  value: number,
  precedingText: string,
  followingText: string,
): NumberReading[] {
  if (isCorrected(value, followingText)) return [{ value, units: [] }];
  const isSide = NEXT_SIDE.test(followingText) || PREVIOUS_SIDE.test(precedingText);
  const units = findUnits(followingText) ?? (isSide ? LENGTH_UNITS : null);
  if (!units && value === INCHES_PER_FOOT && PITCH_RISE.test(precedingText)) return [];

  const inchRemainder = findInchRemainder(followingText);
  const remainderInches = inchRemainder?.isCertain ? inchRemainder.inches : undefined;
  const readings: NumberReading[] = [{ value, units: units ?? STATED_UNITS, remainderInches }];
  const remainder = HUNDREDS_REMAINDER.exec(followingText);
  if (remainder) {
    readings.push({
      value: value * 100 + Number(remainder[1] ?? remainder[2]),
      units: findUnits(followingText.slice(remainder[0].length)) ?? STATED_UNITS,
    });
  }
  if (inchRemainder) {
    readings.push({ value: value + inchRemainder.inches / INCHES_PER_FOOT, units: ['ft'] });
  }
  return readings;
}

function removeSeparators(text: string): string {
  return text.replace(/[^a-z\d]/g, '');
}

/**
 * Returns null when `sourceText` lacks `quote`, whatever their case, spacing and punctuation. The
 * numbers are read from `sourceText`, because a quote can omit part of a number or its unit.
 */
export function listQuotedNumbers(sourceText: string, quote: string): NumberReading[] | null {
  const text = normalizeNumbers(sourceText);
  const compactText = removeSeparators(text);
  const compactQuote = removeSeparators(normalizeNumbers(quote));
  if (!compactQuote || !compactText.includes(compactQuote)) return null;

  const readings: NumberReading[] = [];
  let endOffset = 0;
  for (const { 0: digits, index } of text.matchAll(NUMBER)) {
    const compactDigits = removeSeparators(digits);
    const startOffset = compactText.indexOf(compactDigits, endOffset);
    endOffset = startOffset + compactDigits.length;
    // A quote fits in this range of `compactText` only if it overlaps the number.
    const margin = compactQuote.length - 1;
    if (!compactText.substring(startOffset - margin, endOffset + margin).includes(compactQuote)) {
      continue;
    }
    readings.push(
      ...listReadings(Number(digits), text.slice(0, index), text.slice(index + digits.length)),
    );
  }
  return readings;
}
