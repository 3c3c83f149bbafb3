import { range } from 'es-toolkit';

import { MAX_SOURCE_CAPTURE_COUNT } from '../analysis';
import { calculateTakeoff } from './calculateTakeoff';

const buildRoof = (inputs, fields = {}) => ({ assemblyId: 'roof_replacement', inputs, ...fields });
const buildRoom = (section, fields = {}) => ({
  assemblyId: 'interior_painting',
  inputs: { wallArea: 400 },
  section,
  ...fields,
});
const listLines = (lineKey, ...scopeItems) =>
  calculateTakeoff(scopeItems).lines.filter((line) => line.lineKey === lineKey);
const findLine = (lineKey, scopeItem) => listLines(lineKey, scopeItem)[0];

describe('roofs', () => {
  test('explains the shingle count', () => {
    expect(findLine('shingles', buildRoof({ roofArea: 2400 }))).toMatchObject({
      qty: 80,
      unroundedQty: expect.closeTo(79.2),
      coverage: { qty: 100 / 3, unit: 'sqft' },
      formula: '24 squares + 10% waste × 3 bundles = 79.2, rounded up to 80',
    });
  });

  test('does not round floating-point error up to another bundle', () => {
    expect(findLine('shingles', buildRoof({ roofArea: 3000 })).formula).toBe(
      '30 squares + 10% waste × 3 bundles = 99',
    );
  });

  test('counts tear-off per layer', () => {
    expect(findLine('tearOff', buildRoof({ roofArea: 2400, layerCount: 2 }))).toMatchObject({
      description: 'Tear off shingles, per layer',
      qty: 48,
    });
  });

  test('applies no pitch factor to a measured roof area', () => {
    expect(findLine('install', buildRoof({ roofArea: 2400, pitch: 12 })).qty).toBe(24);
  });

  test.each([
    [6, 0],
    [7, 1],
  ])('at pitch %d has %d steep surcharge lines', (pitch, lineCount) => {
    expect(listLines('steepSurcharge', buildRoof({ roofArea: 2400, pitch }))).toHaveLength(
      lineCount,
    );
  });

  test.each([
    [3, 6],
    [4, 3],
  ])('at pitch %d needs %d rolls of underlayment', (pitch, qty) => {
    expect(findLine('underlayment', buildRoof({ roofArea: 2400, pitch })).qty).toBe(qty);
  });

  test('caps the ridge and hips of a hip roof, whichever side is named the length', () => {
    const roof = buildRoof({ footprintLength: 30, footprintWidth: 50, pitch: 6, roofShape: 'hip' });

    expect(findLine('ridgeCap', roof)).toMatchObject({
      unroundedQty: expect.closeTo(4.84),
      isEstimated: false,
    });
  });

  test('marks only the edges as estimated when just the area is known', () => {
    const { lines } = calculateTakeoff([buildRoof({ roofArea: 2400, ridgeLength: 50 })]);

    expect(lines.filter((line) => line.isEstimated).map((line) => line.lineKey)).toEqual([
      'starter',
      'dripEdge',
      'iceBarrier',
    ]);
  });
});

describe('several scope items', () => {
  test('sums the paint of three rooms and rounds once', () => {
    expect(
      listLines('wallPaint', buildRoom('Den'), buildRoom('Hall'), buildRoom('Loft')),
    ).toMatchObject([
      {
        qty: 7,
        section: 'Whole job',
        formula: expect.stringMatching(
          /^Den: .*\nHall: .*\nLoft: .*\nTogether = 6.86, rounded up to 7$/,
        ),
      },
    ]);
  });

  test('rounds an optional room apart', () => {
    expect(
      listLines(
        'wallPaint',
        buildRoom('Den'),
        buildRoom('Hall'),
        buildRoom('Loft', { isOptional: true }),
      ),
    ).toMatchObject([
      { section: 'Loft', qty: 3, isOptional: true },
      { section: 'Whole job', qty: 5, isOptional: false },
    ]);
  });

  test('does not sum different products', () => {
    expect(
      listLines('wallPaint', buildRoom('Den'), buildRoom('Hall', { product: 'Navy eggshell' })),
    ).toHaveLength(2);
  });

  test.each([
    ['permit', buildRoof({ roofArea: 2400 }), buildRoof({ roofArea: 600 })],
    [
      'disposal',
      { assemblyId: 'tile_flooring', inputs: { floorArea: 35 } },
      { assemblyId: 'wall_tile', inputs: { wallArea: 88 } },
    ],
    [
      'delivery',
      { assemblyId: 'sod_installation', inputs: { lawnArea: 900 } },
      { assemblyId: 'mulch_installation', inputs: { bedArea: 200 }, isOptional: true },
    ],
  ])('charges %s once', (lineKey, ...scopeItems) => {
    expect(listLines(lineKey, ...scopeItems)).toMatchObject([{ qty: 1, isOptional: false }]);
  });

  test('replaces disposal with the dumpster', () => {
    expect(
      listLines('disposal', buildRoof({ roofArea: 2400 }), {
        assemblyId: 'gutter_replacement',
        inputs: { gutterLength: 100 },
      }),
    ).toEqual([]);
  });
});

describe('sources', () => {
  const roof = buildRoof(
    { roofArea: 2400, pipeCount: 3 },
    {
      inputSources: {
        roofArea: { captureIds: ['measurement'], isEstimated: false },
        pipeCount: { captureIds: ['photo'], isEstimated: true },
      },
    },
  );

  test.each([
    ['shingles', ['measurement'], false],
    ['pipeBoots', ['photo'], true],
    ['permit', [], false],
  ])('%s cites only the inputs that it used', (lineKey, sourceCaptureIds, isEstimated) => {
    expect(findLine(lineKey, roof)).toMatchObject({ sourceCaptureIds, isEstimated });
  });

  test('a shared line cites no more captures than can be stored', () => {
    const rooms = range(MAX_SOURCE_CAPTURE_COUNT + 1).map((index) =>
      buildRoom(`Room ${index}`, {
        inputSources: { wallArea: { captureIds: [`capture-${index}`] } },
      }),
    );

    expect(listLines('wallPaint', ...rooms)[0].sourceCaptureIds).toHaveLength(
      MAX_SOURCE_CAPTURE_COUNT,
    );
  });
});

describe('descriptions', () => {
  test.each([
    ['architectural', 'Architectural shingles'],
    ['Architectural shingles', 'Architectural shingles'],
    ['GAF Timberline HDZ shingle, Charcoal', 'GAF Timberline HDZ shingle, Charcoal'],
    [' ', 'Shingles'],
  ])('names the product %j as %j', (product, expected) => {
    expect(findLine('shingles', buildRoof({ roofArea: 2400 }, { product })).description).toBe(
      expected,
    );
  });

  test('uses the larger box for vinyl plank', () => {
    expect(
      findLine('planks', {
        assemblyId: 'plank_flooring',
        inputs: { floorArea: 600 },
        product: 'Oak LVP',
      }).qty,
    ).toBe(28);
  });

  test.each([
    [30, 'up to 30 ft'],
    [35, '30-60 ft'],
    [80, '60-80 ft'],
    [81, 'over 80 ft'],
  ])('puts a %d ft tree in the tier %j', (treeHeight, tier) => {
    const inputs = { treeCount: 1, treeHeight, treeAction: 'prune' };

    expect(findLine('prune', { assemblyId: 'tree_work', inputs }).description).toBe(
      `Prune tree, ${tier}`,
    );
  });

  test('states the united inches of a window', () => {
    const inputs = { openingCount: 1, widthInches: 36, heightInches: 55 };

    expect(findLine('window', { assemblyId: 'window_replacement', inputs }).description).toBe(
      'Window (91 united inches)',
    );
  });
});

test.each([
  ['drywall_patch', { patchCount: 4, yearBuilt: 1977 }, 1],
  ['drywall_patch', { patchCount: 3, yearBuilt: 1977 }, 0],
  ['drywall_patch', { patchCount: 4, yearBuilt: 1978 }, 0],
  ['exterior_painting', { wallArea: 20, yearBuilt: 1950 }, 0],
  ['exterior_painting', { wallArea: 21, yearBuilt: 1950 }, 1],
])('%s with %j has %d lead-safe lines', (assemblyId, inputs, lineCount) => {
  expect(listLines('leadSafe', { assemblyId, inputs })).toHaveLength(lineCount);
});

test.each([
  [9.9, 3.3],
  [12.6, 4.2],
])('a %d ft fence of three %d ft gates has gates and no pickets', (fenceLength, gateWidth) => {
  const fence = { assemblyId: 'wood_fence', inputs: { fenceLength, gateWidth, gateCount: 3 } };

  expect([...listLines('gates', fence), ...listLines('pickets', fence)]).toMatchObject([
    { qty: 3 },
  ]);
});

describe('questions', () => {
  test.each([undefined, null, 0, -5, NaN, Infinity, '2400', true, 9e8])(
    'asks for a roof area of %p',
    (roofArea) => {
      expect(calculateTakeoff([buildRoof({ roofArea })])).toMatchObject({
        lines: [],
        missingInputs: [{ inputName: 'roofArea', question: 'What is the roof area?' }],
      });
    },
  );

  test.each([
    ['pitch', buildRoof({ footprintArea: 1500 })],
    ['pitch', buildRoof({ roofArea: 1500, pitch: 1 })],
    ['roofShape', buildRoof({ roofArea: 1500, roofShape: 'dome' })],
    ['pipeCount', buildRoof({ roofArea: 1500, pipeCount: 1.5 })],
    ['coverage', buildRoof({ roofArea: 1500 }, { coverage: 0 })],
    ['wastePct', buildRoof({ roofArea: 1500 }, { wastePct: -1 })],
    ['wallArea', { assemblyId: 'interior_painting', inputs: { wallArea: 30, doorCount: 2 } }],
    ['wallHeight', { assemblyId: 'interior_painting', inputs: { perimeter: 52, wallHeight: 96 } }],
    [
      'widthInches',
      { assemblyId: 'window_replacement', inputs: { openingCount: 2, widthInches: 3 } },
    ],
    ['depthInches', { assemblyId: 'mulch_installation', inputs: { bedArea: 90, depthInches: 36 } }],
    ['visitCount', { assemblyId: 'lawn_care', inputs: { lawnArea: 5000 } }],
    ['assemblyId', { assemblyId: 'solar_panels', inputs: {} }],
  ])('asks about %s in %j', (inputName, scopeItem) => {
    expect(calculateTakeoff([scopeItem])).toMatchObject({
      lines: [],
      missingInputs: [{ inputName }],
    });
  });

  test('asks when only the sum of two scope items passes the quantity limit', () => {
    const floor = { assemblyId: 'tile_flooring', inputs: { floorArea: 600_000 } };

    expect(calculateTakeoff([floor, floor])).toMatchObject({
      lines: [],
      missingInputs: { length: 2 },
    });
  });

  test('still calculates the other scope items', () => {
    expect(listLines('wallPaint', buildRoof({}), buildRoom('Den'))).toHaveLength(1);
  });
});
