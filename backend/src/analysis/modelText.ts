/** Splits text into lowercase words and numbers. `2,400.5` is one token. */
export function tokenizeText(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/\d+(?:[.,]\d+)*|[\p{L}\p{M}]+/gu) ?? []
  );
}

/** A form of `text` for comparisons that ignore case, spacing and punctuation. */
export function normalizeText(text: string): string {
  return tokenizeText(text).join(' ');
}

/** Fits text from the model into a single-line field of `maxLength` UTF-16 code units. */
export function fitText(text: string | null, maxLength: number): string {
  const line = (text ?? '').replace(/\s+/g, ' ').trim();
  if (line.length <= maxLength) return line;
  return `${line.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}
