/** A word, or punctuation that ends a part of the name. */
const TOKEN_PATTERN = /[\p{L}\d]+|[,;:()|]| [-–—>] /gu;

function singularize(word: string): string {
  if (word.length < 4 || !word.endsWith('s') || /(ss|us|is)$/.test(word)) return word;
  if (word.length > 4 && word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(ch|sh|x|ss)es$/.test(word) ? -2 : -1);
}

/** Splits lower-case `text` into singular words and separators. */
export function splitWords(text: string): string[] {
  const spelledOut = text
    .replace(/\bw\/(?![hs]\b)(o(ut)?\b)?/g, (_match, negation) =>
      negation ? ' without ' : ' with ',
    )
    .replace(/[&+]/g, ' and ')
    .replace(/ \/ /g, ' or ')
    .replace(/'/g, '');
  return (spelledOut.match(TOKEN_PATTERN) ?? []).map(singularize);
}
