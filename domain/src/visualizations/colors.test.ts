import { customColorSchema } from './colors';

test.each([
  ['#5b7186', '#5B7186'],
  [' 5B7186 ', '#5B7186'],
  ['# 5B7186', '#5B7186'],
  ['#fa0', '#FFAA00'],
])('reads hex %j as %s', (hex, expected) => {
  expect(customColorSchema.parse({ name: 'SW 7008', hex }).hex).toBe(expected);
});

test.each(['', '7008', '#5B718', '#5B7186FF', 'SW7008'])(
  'refuses hex %j with an example',
  (hex) => {
    expect(customColorSchema.safeParse({ name: 'Alabaster', hex }).error.issues).toMatchObject([
      { message: 'Enter a hex value like #5B7186.' },
    ]);
  },
);
