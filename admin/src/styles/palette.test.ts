import { readFileSync } from 'node:fs';
import path from 'node:path';

import { camelCase } from 'es-toolkit';

import { PALETTES } from '@/theme/palettes';

const [darkCss, daylightCss] = readFileSync(path.join(__dirname, 'palette.css'), 'utf8').split(
  '@media',
);

test.each([
  ['dark', darkCss],
  ['daylight', daylightCss],
])('the %s colors equal those of the app', (appearance, css) => {
  const colors = Object.fromEntries(
    [...css.matchAll(/--([\w-]+): (.+);/g)].map(([, name, value]) => [
      camelCase(name),
      value.startsWith('#') ? value.toUpperCase() : value,
    ]),
  );

  expect(colors).toHaveProperty('background');
  expect(PALETTES[appearance]).toMatchObject(colors);
});
