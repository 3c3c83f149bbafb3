const SYMBOLS = /^(?:[A-Z]{0,2}\$|[€£¥₹])\s*|\s*[$€£¥₹%]$/g;
const FRACTION = /^(?:(\d+)[\s-]+)?(\d+)\s*\/\s*(\d+)$/;

/** Tried in order, so `1,200` has a group separator and `1.200` has a decimal point. */
const NOTATIONS: { pattern: RegExp; groupSeparator: RegExp }[] = [
  { pattern: /^(?:\d+\.?\d*|\.\d+)$/, groupSeparator: /,/g },
  { pattern: /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/, groupSeparator: /,/g },
  { pattern: /^(?:\d+,\d*|,\d+)$/, groupSeparator: /\./g },
  { pattern: /^[1-9]\d{0,2}(?:\.\d{3})+(?:,\d*)?$/, groupSeparator: /\./g },
  { pattern: /^[1-9]\d{0,2}(?:[\s'’]\d{3})+(?:[.,]\d*)?$/, groupSeparator: /[\s'’]/g },
];

function parseUnsigned(text: string): number | null {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    return Number(whole) + Number(numerator) / Number(denominator);
  }
  const notation = NOTATIONS.find(({ pattern }) => pattern.test(text));
  return notation ? Number(text.replace(notation.groupSeparator, '').replace(',', '.')) : null;
}

/** Parses a number as people type it: `2,5`, `1,200`, `$1,200.50`, `20%`, `1 1/2` or `1½`. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .replace(/[¼-¾⅐-⅞]/, ' $&')
    .normalize('NFKC')
    .replace('⁄', '/')
    .replace('−', '-')
    .trim()
    .replace(SYMBOLS, '');
  const isNegative = normalizedText.startsWith('-');
  const value = parseUnsigned(normalizedText.replace(/^[-+]\s*/, '').replace(SYMBOLS, ''));
  if (value === null || !Number.isFinite(value)) return null;
  return isNegative ? 0 - value : value;
}
