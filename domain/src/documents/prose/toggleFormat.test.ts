import { toggleFormat } from './toggleFormat';

/** Square brackets in `markedText` delimit the selection. */
function parseValue(markedText) {
  const selection = { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 };
  return { text: markedText.replace(/[[\]]/g, ''), selection };
}

test.each([
  ['bold', 'two [coats ]of paint', 'two **coats** of paint'],
  ['bold', 'two co[]ats', 'two **coats**'],
  ['bold', 'two **[coats]**.', 'two coats.'],
  ['bold', '**12*[]14**', '12*14'],
  ['bold', 'two **[]**', 'two '],
  ['bold', '[- Sand\n\n- Prime]', '- **Sand**\n\n- **Prime**'],
  ['bold', '[sand **and** prime]', '**sand and prime**'],
  ['bold', '**sand a[]nd prime** it', 'sand and prime it'],
  ['bold', '**sand** a[]nd **prime**', '**sand** **and** **prime**'],
  ['italic', '**[coats]**', '***coats***'],
  ['italic', '***[coats]***', '**coats**'],
  ['heading', 'Intro\nSco[]pe\nSand', 'Intro\n## Scope\nSand'],
  ['heading', '### Sco[]pe', 'Scope'],
  ['bullets', '[Sand\n\nPrime\n]Paint', '- Sand\n\n- Prime\nPaint'],
  ['bullets', '[]', '- '],
  ['numbers', '- S[and\n- Pr]ime', '1. Sand\n2. Prime'],
])('%s turns %j into %j', (format, markedText, expected) => {
  expect(toggleFormat(parseValue(markedText), format).text).toBe(expected);
});

test.each([
  ['bold', '**two coats[]** of', '**two coats**[] of'],
  ['bold', '**two coats []**', '**two coats** []'],
  ['italic', '*satin []*', '*satin* []'],
])('%s before the closing marker of %j ends the emphasis', (format, markedText, expected) => {
  expect(toggleFormat(parseValue(markedText), format)).toEqual(parseValue(expected));
});

test('puts the cursor between new markers when no word is selected', () => {
  expect(toggleFormat(parseValue('two []'), 'bold')).toEqual(parseValue('two **[]**'));
});
