import { calculateTakeoff } from '../calculateTakeoff';
import { ASSEMBLIES } from './index';

const CASES = [
  [
    'roof_replacement',
    {
      footprintLength: 50,
      footprintWidth: 30,
      pitch: 6,
      pipeCount: 3,
      ventLength: 40,
      flashingLength: 12,
      deckingSheetCount: 2,
    },
    {
      tearOff: '16.77 square',
      install: '16.77 square',
      replaceDecking: '2 sheet',
      permit: '1 job',
      shingles: '56 bundle',
      starter: '2 bundle',
      ridgeCap: '3 bundle',
      dripEdge: '19 piece',
      underlayment: '2 roll',
      iceBarrier: '4 roll',
      nails: '1 box',
      ridgeVent: '40 lf',
      flashing: '12 lf',
      pipeBoots: '3 each',
      decking: '2 sheet',
      dumpster: '1 each',
    },
  ],
  [
    'roof_repair',
    { repairArea: 100, pipeCount: 1 },
    { repair: '100 sqft', disposal: '1 job', shingles: '4 bundle', pipeBoots: '1 each' },
  ],
  [
    'vinyl_siding',
    { wallArea: 1430, perimeter: 140, openingCount: 12, gableCount: 2 },
    {
      removal: '14.3 square',
      disposal: '1 job',
      install: '14.3 square',
      siding: '16 square',
      houseWrap: '2 roll',
      starter: '14 piece',
      jChannel: '32 piece',
      cornerPosts: '4 piece',
    },
  ],
  [
    'gutter_replacement',
    { gutterLength: 160, storyCount: 2, cornerCount: 2, includesRemoval: false },
    {
      install: '160 lf',
      gutter: '168 lf',
      downspouts: '100 lf',
      hangers: '80 each',
      elbows: '15 each',
      endCaps: '4 each',
      corners: '2 each',
    },
  ],
  [
    'interior_painting',
    {
      roomLength: 12,
      roomWidth: 14,
      wallHeight: 9,
      doorCount: 1,
      windowCount: 2,
      primerArea: 418,
      ceilingArea: 168,
    },
    {
      preparation: '418 sqft',
      paintWalls: '418 sqft',
      paintCeiling: '168 sqft',
      wallPaint: '3 gallon',
      ceilingPaint: '1 gallon',
      primer: '2 gallon',
    },
  ],
  [
    'exterior_painting',
    { wallArea: 2000, doorCount: 2, windowCount: 10, trimLength: 400 },
    {
      wash: '1810 sqft',
      scrape: '1810 sqft',
      paintWalls: '1810 sqft',
      paintTrim: '400 lf',
      exteriorPaint: '13 gallon',
      trimPaint: '2 gallon',
    },
  ],
  [
    'deck_staining',
    { deckArea: 300, railingLength: 30, stepCount: 4 },
    { clean: '300 sqft', stainDeck: '300 sqft', stainRailing: '30 lf', stain: '3 gallon' },
  ],
  [
    'window_replacement',
    { openingCount: 8 },
    {
      removal: '8 each',
      disposal: '1 job',
      install: '8 each',
      window: '8 each',
      flashingTape: '2 roll',
      sealant: '6 tube',
      foam: '3 can',
    },
  ],
  [
    'door_replacement',
    { openingCount: 1, isExterior: true },
    {
      removal: '1 each',
      disposal: '1 job',
      install: '1 each',
      door: '1 each',
      lockset: '1 each',
      sillPan: '1 each',
      casing: '19 lf',
    },
  ],
  [
    'plank_flooring',
    { floorArea: 600, includesRemoval: false },
    {
      install: '600 sqft',
      planks: '33 box',
      underlayment: '7 roll',
      shoeMolding: '107 lf',
      transitions: '1 each',
    },
  ],
  [
    'tile_flooring',
    { floorArea: 50, toiletCount: 1, includesRemoval: false },
    {
      install: '50 sqft',
      resetToilet: '1 each',
      tile: '55 sqft',
      thinset: '1 bag',
      grout: '1 bag',
      backerBoard: '4 sheet',
      transitions: '1 each',
    },
  ],
  [
    'carpet_installation',
    { roomLength: 16, roomWidth: 14, includesRemoval: false },
    {
      install: '24.89 sqyd',
      carpet: '38 sqyd',
      pad: '27 sqyd',
      tackStrip: '60 lf',
      transitions: '1 each',
    },
  ],
  [
    'mulch_installation',
    { bedArea: 450, edgingLength: 90, fabricArea: 450 },
    { spread: '4.17 cuyd', edge: '90 lf', delivery: '1 job', mulch: '4.5 cuyd', fabric: '2 roll' },
  ],
  [
    'sod_installation',
    { lawnArea: 2000, topsoilInches: 2, includesRemoval: false },
    {
      grade: '2000 sqft',
      install: '2000 sqft',
      delivery: '1 job',
      sod: '5 pallet',
      topsoil: '14 cuyd',
    },
  ],
  [
    'paver_patio',
    { patioLength: 15, patioWidth: 10, baseInches: 6 },
    {
      excavate: '4.4 cuyd',
      install: '150 sqft',
      pavers: '165 sqft',
      baseGravel: '6 ton',
      beddingSand: '1 ton',
      jointSand: '2 bag',
      edgeRestraint: '53 lf',
    },
  ],
  [
    'wood_fence',
    { fenceLength: 100, fenceHeight: 4, gateCount: 1, includesRemoval: false },
    {
      install: '100 lf',
      posts: '15 each',
      rails: '26 each',
      pickets: '220 each',
      concrete: '30 bag',
      gates: '1 each',
    },
  ],
  [
    'tree_work',
    { treeCount: 2, treeHeight: 50, treeAction: 'remove' },
    { remove: '2 each', haul: '1 job' },
  ],
  ['stump_grinding', { diameterInches: 24 }, { grind: '24 in' }],
  [
    'house_cleaning',
    { floorArea: 1800, cleaningLevel: 'move_out', applianceCount: 2, windowCount: 14 },
    { 'move-out': '6 hour', appliances: '2 each', windows: '14 each' },
  ],
  ['pressure_washing', { surfaceArea: 1200 }, { wash: '1200 sqft', detergent: '2 gallon' }],
  [
    'drywall_patch',
    { patchCount: 16 },
    { patch: '16 each', touchUp: '16 each', drywall: '1 sheet', compound: '2 gallon' },
  ],
  [
    'fixture_replacement',
    { fixtureCount: 2, fixtureName: 'Ceiling fan', isCustomerSupplied: true },
    { replace: '2 each', serviceCall: '1 job' },
  ],
  [
    'drywall_installation',
    { surfaceArea: 1600, cornerCount: 3, includesRemoval: false },
    {
      hang: '1600 sqft',
      finish: '1600 sqft',
      drywall: '55 sheet',
      compound: '4 pail',
      tape: '2 roll',
      screws: '7 lb',
      cornerBead: '3 piece',
    },
  ],
  [
    'wall_tile',
    { wallArea: 88, isShower: true, isDiagonal: true, edgeLength: 17, includesRemoval: false },
    {
      install: '88 sqft',
      waterproof: '88 sqft',
      tile: '102 sqft',
      thinset: '2 bag',
      grout: '1 bag',
      backerBoard: '7 sheet',
      waterproofing: '2 gallon',
      edgeTrim: '3 piece',
    },
  ],
  [
    'kitchen_cabinets',
    { baseLength: 20, upperLength: 14 },
    {
      removal: '34 lf',
      disposal: '1 job',
      install: '34 lf',
      installCountertop: '42.5 sqft',
      reconnectSink: '1 each',
      baseCabinets: '20 lf',
      wallCabinets: '14 lf',
      countertop: '43 sqft',
    },
  ],
  [
    'gutter_cleaning',
    { gutterLength: 160, downspoutCount: 4 },
    { clean: '160 lf', flush: '4 each' },
  ],
  [
    'lawn_care',
    { lawnArea: 8000, visitCount: 5, seedArea: 8000 },
    { mow: '5 visit', overseed: '8000 sqft', seed: '32 lb' },
  ],
];

test.each(CASES)('calculates every line of %s', (assemblyId, inputs, expected) => {
  const { lines } = calculateTakeoff([{ assemblyId, inputs }]);

  expect(
    Object.fromEntries(lines.map(({ lineKey, qty, unit }) => [lineKey, `${qty} ${unit}`])),
  ).toEqual(expected);
});

test('has a case for every assembly', () => {
  expect(CASES.map(([assemblyId]) => assemblyId)).toEqual(ASSEMBLIES.map(({ id }) => id));
});
