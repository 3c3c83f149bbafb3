import { DIMENSION_PREFIXES, NUMBER_WORDS, SIZE_UNITS } from '../vocabulary/sizeUnits';

/** A number in a name, such as `5/8"`, "30 yr" or "up to 55 in". `min` equals `max` unless it is a range. */
export interface Size {
  min: number;
  max: number;
  /** Null when the name states no unit, as in "4x8". */
  dimension: string | null;
  /** Base units of `dimension` in one stated unit. */
  scale: number;
}

const UNITS_BY_SPELLING = new Map(
  SIZE_UNITS.flatMap(([dimension, scale, spellings]) =>
    spellings.split(', ').map((spelling) => [spelling, { dimension, scale }] as const),
  ),
);

const NUMBER = String.raw`\d+[- ]\d{1,2}/(?:2|4|8|16|32)(?!\d)|\d+/\d+|\d*\.\d+|\d+`;
const UNIT = [...UNITS_BY_SPELLING.keys()]
  .sort((first, second) => second.length - first.length)
  .join('|');
const VALUE = String.raw`(${NUMBER})(?:st|nd|rd|th)?(\+)?(?:[- ]?(${UNIT})(?:e?s)?(?![a-wyz])\.?)?`;
const UPPER_BOUND = 'up to|under|less than|below|max|<=?|≤';
const LOWER_BOUND = 'over|above|more than|greater than|>=?|≥';
const OPEN_END = String.raw`\+| (?:and|or|&) (?:up|over|above|more|greater|larger|steeper)\b`;
const PREFIX = Object.keys(DIMENSION_PREFIXES).join('|');

const SIZE_PATTERN = new RegExp(
  String.raw`(?:(${UPPER_BOUND})|(${LOWER_BOUND})|(?:\b|(?=#))(${PREFIX})-?)? ?${VALUE}(?:(?:[-–]| to | - )${VALUE})?(${OPEN_END})?`,
  'g',
);
const NUMBER_WORD_PATTERN = new RegExp(
  String.raw`\b(${Object.keys(NUMBER_WORDS).join('|')})(?=[- ](coat|layer|stor|car\b|man\b|inch|foot))`,
  'g',
);

function parseNumber(text: string): number {
  const [first = 0, second = 1, third] = text.split(/[-/ ]/).map(Number);
  return third === undefined ? first / second : first + second / third;
}

function parseSize(groups: (string | undefined)[]): Size {
  const [
    upperBound,
    lowerBound,
    prefix = '',
    start = '',
    plus,
    startUnit,
    end,
    ,
    endUnit,
    openEnd,
  ] = groups;
  const unit = UNITS_BY_SPELLING.get(endUnit ?? startUnit ?? '');
  const isPitch = (end ?? start).endsWith('/12');
  // "7-9/12" is a range of pitches whose first denominator is left out.
  const min = parseNumber(isPitch && !start.includes('/') ? `${start}/12` : start);
  const max = end === undefined ? min : Math.max(min, parseNumber(end));
  return {
    min: upperBound ? 0 : min,
    max: lowerBound || plus || openEnd ? Infinity : max,
    dimension: isPitch ? 'pitch' : (DIMENSION_PREFIXES[prefix] ?? unit?.dimension ?? null),
    scale: unit?.scale ?? 1,
  };
}

/** Separates the sizes in lower-case `text` from its words. */
export function extractSizes(text: string): { sizes: Size[]; remainingText: string } {
  const sizes: Size[] = [];
  const numericText = text
    .replace(/\bper (?=layer|coat)/, '1 ')
    .replace(NUMBER_WORD_PATTERN, (word) => String(NUMBER_WORDS[word]));
  if (!/\d/.test(numericText)) return { sizes, remainingText: text };
  const remainingText = numericText
    .replace(/\bno\.? ?(?=\d)/, '#')
    .replace(/\b3[- ]?tab/, 'three tab')
    .replace(/\b1\/4 (round|rnd)/, 'quarter round')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(SIZE_PATTERN, (_match, ...groups: (string | undefined)[]) => {
      sizes.push(parseSize(groups));
      return ' ';
    });
  return { sizes, remainingText };
}
