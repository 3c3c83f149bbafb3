import { parseDecimal } from './parseDecimal';

test.each([
  ['40', 40],
  [' 42.50 ', 42.5],
  ['.5', 0.5],
  ['2,5', 2.5],
  ['0,125', 0.125],
  ['1,200', 1200],
  ['1,200.50', 1200.5],
  ['$1,200.50', 1200.5],
  ['1.200,50 €', 1200.5],
  ['1\u00a0200,50', 1200.5],
  ['9.975%', 9.975],
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  ['1½', 1.5],
  ['3/4', 0.75],
  ['-$5', -5],
  ['$-5', -5],
])('parses %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', 'abc', '$', '.', '1,2,3', '1.2.3', '12 34', '1/0', '1e5', '0x10', '10 ft'])(
  'returns null for %p',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
