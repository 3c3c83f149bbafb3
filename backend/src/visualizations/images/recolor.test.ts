import { buildSquareShape } from '@gablebid/dev/testing/builders/visualizationBuilders';
import { differenceCiede2000, formatHex, lab65 } from 'culori';
import { clamp, medianBy, range } from 'es-toolkit';
import fc from 'fast-check';

import { rasterizeMask } from './maskCompositing';
import { measureShading } from './measureShading';
import { recolorArea } from './recolor';

const SIZE = { width: 48, height: 48 };
const MARKED_INDICES = range(6, 42).flatMap((y) => range(6, 42).map((x) => y * SIZE.width + x));

/** A wall that is lit from the right, with a shadow line on every eighth row. */
function createWall(color) {
  const pixels = range(SIZE.width * SIZE.height).flatMap((index) => {
    const [x, y] = [index % SIZE.width, Math.floor(index / SIZE.width)];
    const light = (0.7 + (0.5 * x) / SIZE.width) * (y % 8 === 0 ? 0.5 : 1);
    return color.map((value) => clamp(value * light, 0, 255));
  });
  return { ...SIZE, channels: 3, data: Buffer.from(pixels) };
}

async function paintWall(color, hex, sheen = 0) {
  const mask = await rasterizeMask([buildSquareShape(0.125, 0.875)], SIZE);
  return recolorArea(await measureShading(createWall(color), mask), { hex, sheen });
}

const formatColor = (bytes) => formatHex(`rgb(${bytes.join(' ')})`);
const readLab = ({ data }, index) =>
  lab65(formatColor([...data.subarray(index * 3, index * 3 + 3)]));
const readLightness = (image, x, y) => readLab(image, y * SIZE.width + x).l;

test('keeps the median within CIEDE2000 2 of any swatch on any wall', async () => {
  const colorArbitrary = fc.array(fc.nat(255), { minLength: 3, maxLength: 3 });
  const [black, white] = [
    [12, 10, 14],
    [255, 255, 255],
  ];

  await fc.assert(
    fc.asyncProperty(
      colorArbitrary,
      colorArbitrary,
      fc.constantFrom(0, 1),
      async (wallColor, paintColor, sheen) => {
        const hex = formatColor(paintColor);
        const result = await paintWall(wallColor, hex, sheen);
        const colors = MARKED_INDICES.map((index) => readLab(result, index));
        const [l, a, b] = ['l', 'a', 'b'].map((channel) =>
          medianBy(colors, (color) => color[channel]),
        );

        expect(differenceCiede2000()({ mode: 'lab65', l, a, b }, hex)).toBeLessThan(2);
      },
    ),
    {
      seed: 5,
      numRuns: 60,
      examples: [
        [black, white, 0],
        [white, black, 0],
      ],
    },
  );
});

test.each([
  ['dark to light', [45, 20, 30], '#EAE3D6'],
  ['light to dark', [210, 205, 195], '#2C3A52'],
])('keeps a shadow line from %s', async (_title, wallColor, hex) => {
  const result = await paintWall(wallColor, hex);

  expect(readLightness(result, 24, 25) - readLightness(result, 24, 24)).toBeGreaterThan(8);
});

test('gives gloss paint brighter highlights than matte', async () => {
  const [matte, gloss] = await Promise.all(
    [0, 1].map((sheen) => paintWall([150, 150, 150], '#2C3A52', sheen)),
  );

  expect(readLightness(gloss, 38, 25)).toBeGreaterThan(readLightness(matte, 38, 25) + 2);
});
