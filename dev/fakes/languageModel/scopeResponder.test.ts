import { identifyScope } from '@gablebid/backend/src/generation/identifyScope';

import { createFakeLanguageModel } from './fakeLanguageModel';
import { buildFinding, buildMeasurement } from '../../testing/builders/coreBuilders';

async function listInputs(trade, sources) {
  const jobsite = { project: { title: 'Job', trade }, media: [], measurements: [], findings: [] };
  const { scopeItems } = await identifyScope(
    { languageModel: createFakeLanguageModel() },
    { jobsite: { ...jobsite, ...sources }, images: [], previous: null },
  );
  return scopeItems.map(({ inputs }) => inputs);
}

test.each([
  [
    'exteriors',
    'lf',
    { 'Siding perimeter': 140, 'Gutter length': 80 },
    [{ perimeter: 140 }, { gutterLength: 80 }],
  ],
  [
    'landscaping',
    'sqft',
    { 'Lawn area': 900, 'Bed area': 200 },
    [{ bedArea: 200 }, { lawnArea: 900 }],
  ],
  [
    'cleaning',
    'sqft',
    { 'Floor area': 900, 'Surface area': 200 },
    [{ floorArea: 900 }, { surfaceArea: 200 }],
  ],
  [
    'remodeling',
    'sqft',
    { 'Floor area': 90, 'Wall area': 300 },
    [{ surfaceArea: 300 }, { floorArea: 90 }],
  ],
])('gives each %s measurement to one assembly', async (trade, unit, valuesByLabel, expected) => {
  const measurements = Object.entries(valuesByLabel).map(([label, value]) =>
    buildMeasurement({ label, value, unit }),
  );

  expect(await listInputs(trade, { measurements })).toEqual(expected);
});

test.each([
  [
    'roofing',
    'Roof is 22 squares, pitch is 8/12, two layers',
    { roofArea: 2200, pitch: 8, layerCount: 2 },
  ],
  ['painting', '12x14 room with 9 ft ceilings', { roomLength: 12, roomWidth: 14, wallHeight: 9 }],
  ['painting', "Deck is 16' x 20'", { deckArea: 320 }],
  ['windows_doors', 'Six windows, 36x48', { openingCount: 6, widthInches: 36, heightInches: 48 }],
  ['flooring', 'Remove carpet and install LVP, 450 sq. ft.', { floorArea: 450 }],
  ['landscaping', 'Install 120 ft of fence, 4 ft tall', { fenceLength: 120, fenceHeight: 4 }],
  ['handyman', 'Replace 2 faucets', { fixtureName: 'faucet', fixtureCount: 2 }],
])('reads the %s finding "%s"', async (trade, text, expected) => {
  expect(await listInputs(trade, { findings: [buildFinding({ text })] })).toEqual([expected]);
});
