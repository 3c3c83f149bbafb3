import { deburr } from 'es-toolkit';

import { collapseWhitespace } from '../callTranscript';

const MAX_REMARK_LENGTH = 160;

const NUMBER_WORDS =
  'zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundreds?|thousands?|millions?|dozens?|grand|half|couple';
const PRICE_WORDS =
  'dollars?|bucks?|cents?|euros?|pounds?|pesos?|quid|percent|free|complimentary|on the house|on us|pric[a-z]+|cost[a-z]*|charg[a-z]+|fees?|rates?|discount[a-z]*|cheap[a-z]*|(?:in)?expensive|afford[a-z]*|waiv[a-z]+|deposit|pay[a-z]*|owe|bill you|covered|warranty|quotes?';
const TIME_WORDS =
  "now|today|tonight|tomorrow|overnight|noon|midnight|morning|afternoon|evening|o'clock|(?:mon|tues|wednes|thurs|fri|satur|sun|week)days?|weekends?|minutes?|hours?|days?|weeks?|months?|january|february|march|april|(?:in|by) may|june|july|august|september|october|november|december|spring|summer|winter|soon[a-z]*|shortly|promptly|quick[a-z]*|fast|immediate[a-z]*|momentarily|asap|(?:right|straight) (?:away|over|out|back)|first thing|no time|on (?:the|their|his|her|our) way|en route|within|before|by the";
const COMMITMENT_WORDS =
  "will|won't|shall|[a-z]+'ll|going to|gonna|expect|guarantee[a-z]*|promise[a-z]*|book[a-z]*|schedul[a-z]+|appointment|dispatch[a-z]*|arriv[a-z]+|sending|coming (?:out|over)|head(?:ed|ing)|be there";

const PRICE_OR_TIME_PATTERN = new RegExp(
  String.raw`\b(?:${NUMBER_WORDS}|${PRICE_WORDS}|${TIME_WORDS}|${COMMITMENT_WORDS})\b`,
  'i',
);

/** Statements in plain words: no digit, question, markup, link or other script. */
const PLAIN_STATEMENT_PATTERN = /^(?:[a-z ,'–—-]+[.!](?: |$))+$/i;

/**
 * Returns what may be spoken of a remark by the language model. The script works without remarks, so
 * the check is deliberately broad: any number, price word, time word or future commitment drops it.
 */
export function sanitizeRemark(remark: string | null): string | null {
  const text = collapseWhitespace(remark ?? '');
  if (text.length > MAX_REMARK_LENGTH) return null;
  const asciiText = deburr(text).replaceAll('’', "'");
  return PLAIN_STATEMENT_PATTERN.test(asciiText) && !PRICE_OR_TIME_PATTERN.test(asciiText)
    ? text
    : null;
}
