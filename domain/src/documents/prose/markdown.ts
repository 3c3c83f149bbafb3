import { once } from 'es-toolkit';
import MarkdownIt, { type StateInline } from 'markdown-it';

const OPERAND_END = /(?:[\p{L}\p{N})]|\p{N}['"’”′″%])$/u;
const OPERAND_START = /^(?:[\p{L}\p{N}\p{Sc}(]|\.\d)/u;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** The length of the multiplication sign (`12*14`) or blank (`__/__`) at `index`, or 0. */
function measureLiteralMarker(source: string, index: number): number {
  if (source[index] === '*') {
    const isProduct =
      OPERAND_END.test(source.substring(index - 2, index)) &&
      OPERAND_START.test(source.slice(index + 1, index + 3));
    return isProduct ? 1 : 0;
  }
  let length = 0;
  while (source[index + length] === '_') length += 1;
  const isBlank =
    length > 1 && !WORD_CHARACTER.test(source.charAt(index - 1) + source.charAt(index + length));
  return isBlank ? length : 0;
}

/** CommonMark reads `12*14, 10*12` as emphasis and would print 1214, 1012. */
function parseLiteralMarker(state: StateInline, isSilent: boolean): boolean {
  const length = measureLiteralMarker(state.src, state.pos);
  if (!isSilent) state.pending += state.src.slice(state.pos, state.pos + length);
  state.pos += length;
  return length > 0;
}

/** The parser of both the preview and the PDF. HTML, links, images and entities stay literal text. */
export const getMarkdownParser = once((): MarkdownIt => {
  const parser = new MarkdownIt('zero', { breaks: true });
  parser.enable(['heading', 'list', 'table', 'hr', 'newline', 'emphasis', 'escape']);
  parser.inline.ruler.before('emphasis', 'literal_marker', parseLiteralMarker);
  return parser;
});

/** Converts plain text to one line of Markdown, with backslashes only if the parser needs them. */
export function escapeMarkdown(text: string): string {
  const parser = getMarkdownParser();
  const line = text.replace(/\s+/g, ' ').trim();
  if (parser.render(line) === `<p>${parser.utils.escapeHtml(line)}</p>\n`) return line;
  return line.replace(/[\\*_]|^[#+-]/g, '\\$&').replace(/^(\d+)([.)])/, '$1\\$2');
}

/** Splits `markdown` into the sources of its top-level blocks, which render the same one by one. */
export function splitMarkdownBlocks(markdown: string): string[] {
  const lines = markdown.split(/\r\n?|\n/);
  return getMarkdownParser()
    .parse(markdown, {})
    .flatMap(({ level, map }) => (level === 0 && map ? lines.slice(...map).join('\n') : []));
}
