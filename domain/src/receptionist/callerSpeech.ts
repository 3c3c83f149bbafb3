import { collapseWhitespace } from './callTranscript';

const HESITATION_PATTERN =
  /(?:^|,? )(?:u+h+|u+m+|erm?)(?:[,.]|(?= |$))|, (?:like|you know),|\.{3}|…/gi;

const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(' ');

const DIGIT_WORD_PATTERN = new RegExp(String.raw`\b(?:${DIGIT_WORDS.join('|')})\b`, 'gi');

export function removeHesitations(speech: string): string {
  return collapseWhitespace(speech.replace(HESITATION_PATTERN, ' '));
}

/** Converts "three oh three, double five" to "3 0 3 55". Recognizers write a pause as a comma. */
export function convertSpokenDigits(speech: string): string {
  return removeHesitations(speech)
    .replace(DIGIT_WORD_PATTERN, (word) => String(DIGIT_WORDS.indexOf(word.toLowerCase())))
    .replace(/(?:\d|\bdouble|\btriple)(?:[ ,-]+oh?\b)+/gi, (run) => run.replace(/\boh?\b/gi, '0'))
    .replace(/\bdouble (\d)/gi, '$1$1')
    .replace(/\btriple (\d)/gi, '$1$1$1')
    .replace(/(\d), (?=\d)/g, '$1 ');
}
