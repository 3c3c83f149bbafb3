import { LITERAL_TEXT } from '@gablebid/dev/testing/builders/documentBuilders';
import fc from 'fast-check';

import { escapeMarkdown, getMarkdownParser, splitMarkdownBlocks } from './markdown';

const renderMarkdown = (markdown) => getMarkdownParser().render(markdown).trim();
const buildParagraph = (text) => `<p>${getMarkdownParser().utils.escapeHtml(text)}</p>`;

test.each([
  LITERAL_TEXT,
  '(12+4)*3 and 2*(8+1)',
  '2"*4"*8\' and 1*.5 or 2*.75',
  'Start date: __/__/____',
  'color_code_a and color_code_b',
  '<script>alert(1)</script>',
  '![roof](https://example.com/roof.png)',
  '[pay here](javascript:alert(1))',
  '&copy; "quoted" -- (tm) 10\'6"...',
  '#2 pine, `as is`, ~~5 to ~~6',
])('renders %s literally', (text) => {
  expect(renderMarkdown(text)).toBe(buildParagraph(text));
});

test.each([
  ['**12*14** room', '<p><strong>12*14</strong> room</p>'],
  ['*two* coats (*satin*)', '<p><em>two</em> coats (<em>satin</em>)</p>'],
  ['the "*best*" paint', '<p>the &quot;<em>best</em>&quot; paint</p>'],
  ['__all__ _trim_', '<p><strong>all</strong> <em>trim</em></p>'],
  ['## Scope', '<h2>Scope</h2>'],
  ['Front\nBack', '<p>Front<br>\nBack</p>'],
])('formats %j', (markdown, expected) => {
  expect(renderMarkdown(markdown)).toBe(expected);
});

test('adds no backslashes to text that needs none', () => {
  expect(escapeMarkdown(LITERAL_TEXT)).toBe(LITERAL_TEXT);
});

test('renders any escaped line as its original text', () => {
  const lineArbitrary = fc
    .string({ unit: fc.constantFrom(...'*_\\#-+.)1a <>&|[`'), minLength: 1 })
    .map((text) => text.replace(/ +/g, ' ').trim())
    .filter(Boolean);

  fc.assert(
    fc.property(lineArbitrary, (line) => {
      expect(renderMarkdown(escapeMarkdown(line))).toBe(buildParagraph(line));
    }),
    { seed: 8, numRuns: 2000 },
  );
});

test('renders any document the same whole and split into blocks', () => {
  const parser = getMarkdownParser();
  const fragments = [
    '\n',
    '\n\n',
    '\r\n',
    '  ',
    '## ',
    '- ',
    '2. ',
    '---',
    '**',
    'a',
    '|a|b|\n|-|-|',
  ];

  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...fragments), maxLength: 30, size: 'max' }),
      (markdown) => {
        const blocks = splitMarkdownBlocks(markdown).map((block) => parser.render(block));

        expect(blocks.join('')).toBe(parser.render(markdown));
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});
