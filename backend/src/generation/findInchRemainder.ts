const FEET = String.raw`[ -]?(?:f(?:ee|oo)?t|')`;
const SEPARATOR = ',?(?: and)?';
const INCH_VALUE = String.raw`[ -]?((?:1[01]|\d)(?:\.\d+)?)(?!\d)`;
const INCH_UNIT = String.raw` ?(?:"|in(?:ch(?:es)?)?\b)`;
const CLAUSE_END = String.raw`$|[,.;!?)\n](?!\d)`;
const WORD_AFTER_LENGTH = String.raw` (?:by|x|×|and|long|wide|high|tall|ceilings?)(?!\w)`;

/** Follows the first number of "10 foot 6", `10'6"` and "6-8". */
const POSSIBLE_REMAINDER = new RegExp(`^(?:${FEET}${SEPARATOR})?${INCH_VALUE}`);

const CERTAIN_REMAINDERS = [
  // "10 foot 6 high", but not `120 ft 6" gutter`
  new RegExp(`^${FEET}${INCH_VALUE}(?:${INCH_UNIT})?(?:${CLAUSE_END}|${WORD_AFTER_LENGTH})`),
  // "10 feet, 6 inches by 28", but not "10 feet, 6 inches deep"
  new RegExp(`^${FEET}${SEPARATOR}${INCH_VALUE}${INCH_UNIT}(?:${CLAUSE_END}| ?(?:by|x|×))`),
];

/** Finds the number at the start of `followingText` that can be the inches of the one before it. */
export function findInchRemainder(
  followingText: string,
): { inches: number; isCertain: boolean } | null {
  const digits = POSSIBLE_REMAINDER.exec(followingText)?.[1];
  if (!digits) return null;
  return {
    inches: Number(digits),
    isCertain: CERTAIN_REMAINDERS.some((pattern) => pattern.test(followingText)),
  };
}
