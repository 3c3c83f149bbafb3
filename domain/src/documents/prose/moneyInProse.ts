import { memoize } from 'es-toolkit';

// The lookbehind keeps the search linear in a long run of digits.
const DIGITS = String.raw`(?<!\d[.,]?)(?:\d+(?:[.,]\d+)*|\.\d+)(?:k\b)?`;
const NUMBER_WORD =
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million';
const NUMBER = String.raw`(?:${DIGITS}|\b(?:(?:${NUMBER_WORD})[ -](?:and )?){0,8}(?:${NUMBER_WORD})\b)`;
const PERCENT = String.raw` ?(?:%|percent\b)`;
const CURRENCY_NAME = 'dollars?|bucks|cents?|euros|pesos?|rupees?|quid|pounds sterling';
const PRICE_WORD =
  'price[ds]?|costs?|deposit|down payment|payment|pays?|paid|fees?|charges?|discount|mark[ -]?up|margin|profit|budget|balance|quoted?|allowance|tax|(?:sub)?totals?';
const CONNECTOR =
  'is|are|was|of|at|be|will|would|comes?|to|us|you|it|about|around|only|just|approximately|[=–-]';
const PRICED_SUBJECT = String.raw` (?:of|for) (?:the|this|your)(?: \p{L}+){1,3} (?:is|will be|comes to)`;

/** What follows a number that has no unit: "a total of 12,400." but not "a total of 12 windows". */
const NO_UNIT = String.raw`(?=$|[.,;!?)](?!\d)|\n|/\p{L}| (?:for|per|an?|each|plus|including|with|before|after|is|due|in all|in total)\b)`;

const getMoneyPattern = memoize((currency: string): RegExp => {
  const code = `(?:USD|CAD|AUD|NZD|EUR|GBP|MXN|${currency})`;
  // Elsewhere, pounds are a weight.
  const name = currency === 'GBP' ? `${CURRENCY_NAME}|pounds` : CURRENCY_NAME;
  const alternatives = [
    String.raw`(?:\p{Sc}|\b${code}) ?${DIGITS}`,
    String.raw`${NUMBER}[ -]?(?:\p{Sc}(?! ?\d)|(?:US |Canadian )?(?:${code}|${name})\b|grand${NO_UNIT})`,
    String.raw`\b(?:${PRICE_WORD})(?::|${PRICED_SUBJECT})?(?: (?:${CONNECTOR})){0,4} ${NUMBER}(?:${PERCENT}|${NO_UNIT})`,
    String.raw`${NUMBER}${PERCENT} (?:${PRICE_WORD}|down(?! toward| from| away| to the)|off|up front)\b`,
    String.raw`${DIGITS}(?:(?:/| per | an )(?:hr|hour)| (?:plus|before|including) tax)\b`,
    String.raw`@ ?\d+\.\d\d${NO_UNIT}`,
  ];
  return new RegExp(alternatives.join('|'), 'giu');
});

function normalizeSpaces(text: string): string {
  return text.replace(/[^\S\n]+/g, ' ').trim();
}

/** Detects an amount such as "$1,200", "twelve hundred dollars" or "a 30% deposit". */
export function hasMoneyAmount(text: string, currency: string): boolean {
  return normalizeSpaces(text.normalize('NFKC')).search(getMoneyPattern(currency)) >= 0;
}

export function removeMoneyAmounts(text: string, currency: string): string {
  return normalizeSpaces(normalizeSpaces(text).replace(getMoneyPattern(currency), ''));
}
