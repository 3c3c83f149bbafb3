export type MarkdownFormat = 'heading' | 'bold' | 'italic' | 'bullets' | 'numbers';

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorValue {
  text: string;
  selection: TextSelection;
}

interface LineFormat {
  pattern: RegExp;
  buildPrefix: (lineNumber: number) => string;
}

const LINE_FORMATS = {
  heading: { pattern: /^ *#{1,6} /, buildPrefix: () => '## ' },
  bullets: { pattern: /^ *[-*+] /, buildPrefix: () => '- ' },
  numbers: { pattern: /^ *\d+[.)] /, buildPrefix: (lineNumber) => `${lineNumber}. ` },
} satisfies Record<string, LineFormat>;

const LINE_PREFIX = /^( *)(?:(?:#{1,6}|[-*+]|\d+[.)]) )?/;

/** Splits a line into its prefix, its content and trailing spaces. */
const LINE_PARTS = /^( *(?:(?:#{1,6}|[-*+]|\d+[.)]) +)?)(.*\S)?(\s*)$/;

const EMPHASIZED_TEXT = /^(\*{1,3})((?!\*)(?:[^*]|\b\*\b)+)\1([.,:;!?]*)$/;

const EMPHASIS_SPANS = /\B(\*{1,3})(?![\s*])((?:[^*\n]|\b\*\b)+)\1/g;

/** Grows the selection in both directions up to the nearest `boundary` character. */
function expandSelection({ text, selection }: EditorValue, boundary: RegExp): TextSelection {
  let { start, end } = selection;
  if (end > start && text[end - 1] === '\n') end -= 1;
  while (start > 0 && !boundary.test(text.charAt(start - 1))) start -= 1;
  while (end < text.length && !boundary.test(text.charAt(end))) end += 1;
  return { start, end };
}

function replaceRange(
  text: string,
  { start, end }: TextSelection,
  replacement: string,
  cursorOffset = replacement.length,
): EditorValue {
  const cursorIndex = start + cursorOffset;
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    selection: { start: cursorIndex, end: cursorIndex },
  };
}

function toggleLineFormat(value: EditorValue, { pattern, buildPrefix }: LineFormat): EditorValue {
  const range = expandSelection(value, /\n/);
  const lines = value.text.slice(range.start, range.end).split('\n');
  const isSkipped = (line: string): boolean => lines.length > 1 && line.trim() === '';
  const isApplied = lines.every((line) => isSkipped(line) || pattern.test(line));
  let lineNumber = 0;
  const formattedLines = lines.map((line) => {
    if (isSkipped(line)) return line;
    lineNumber += 1;
    const prefix = isApplied ? '' : buildPrefix(lineNumber);
    return line.replace(LINE_PREFIX, (_match, indent: string) => indent + prefix);
  });
  return replaceRange(value.text, range, formattedLines.join('\n'));
}

function toggleLineEmphasis(line: string, marker: string): string {
  const [, prefix = '', content, suffix = ''] = LINE_PARTS.exec(line) ?? [];
  if (!content) return line;
  const [, markers = '', words = content, punctuation = ''] = EMPHASIZED_TEXT.exec(content) ?? [];
  const isApplied = markers === marker || markers === '***';
  const nextMarkers = isApplied ? markers.slice(marker.length) : markers + marker;
  const plainWords = words.replace(EMPHASIS_SPANS, (span, spanMarker: string, spanText: string) =>
    spanMarker === marker ? spanText : span,
  );
  return prefix + nextMarkers + plainWords + nextMarkers + punctuation + suffix;
}

function findEnclosingEmphasis(text: string, selection: TextSelection): TextSelection | undefined {
  return [...text.matchAll(EMPHASIS_SPANS)]
    .map((match) => ({ start: match.index, end: match.index + match[0].length }))
    .find(({ start, end }) => start <= selection.start && selection.end <= end);
}

/**
 * Moves a cursor that is just before the closing `marker` past it, so that a second press ends the
 * emphasis that the first began. Trailing spaces move too, or the parser would print the markers.
 */
function exitEmphasis({ text, selection }: EditorValue, marker: string): EditorValue | null {
  const span = findEnclosingEmphasis(text, selection);
  if (!span || text.slice(selection.start, span.end) !== marker) return null;
  const start = text.slice(0, selection.start).trimEnd().length;
  return replaceRange(text, { start, end: span.end }, marker + text.slice(start, selection.start));
}

/** Emphasis covers whole words, and each line separately, or the parser would print the markers. */
function toggleEmphasis({ text, selection }: EditorValue, marker: string): EditorValue {
  const selectedText = text.slice(selection.start, selection.end);
  const end = selection.start + selectedText.trimEnd().length;
  const start = end - selectedText.trim().length;
  const target = findEnclosingEmphasis(text, { start, end }) ?? { start, end };
  const range = expandSelection({ text, selection: target }, /\s/);
  const words = text.slice(range.start, range.end);
  if (words === '') return replaceRange(text, range, marker + marker, marker.length);
  if (words === marker + marker) return replaceRange(text, range, '');
  const lines = words.split('\n').map((line) => toggleLineEmphasis(line, marker));
  return replaceRange(text, range, lines.join('\n'));
}

/** Applies `format` to the selection, or removes it when the selection already has it. */
export function toggleFormat(value: EditorValue, format: MarkdownFormat): EditorValue {
  if (format === 'bold' || format === 'italic') {
    const marker = format === 'bold' ? '**' : '*';
    return exitEmphasis(value, marker) ?? toggleEmphasis(value, marker);
  }
  return toggleLineFormat(value, LINE_FORMATS[format]);
}
