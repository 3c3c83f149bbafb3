import {
  buildCapture,
  buildFinding,
  buildMeasurement,
} from '@gablebid/dev/testing/builders/coreBuilders';
import {
  buildEvidence,
  buildScopeItemAnswer,
  buildTerm,
  citeMeasurement,
  citeQuote,
} from '@gablebid/dev/testing/builders/modelAnswerBuilders';
import { calculateTakeoff, findAssembly } from '@gablebid/domain';

import { resolveScopeItem } from './resolveScopeItem';

const transcript =
  "Roof's twenty-eight square. The shed is 12 by 14. Reseal the kitchen and bath vents. Figure 15 percent waste.";

const evidence = buildEvidence(
  {
    media: [
      buildCapture({ id: 'voice', kind: 'voice', transcript }),
      buildCapture({ id: 'photo' }),
    ],
    measurements: [
      buildMeasurement({ captureId: 'area', value: 20, unit: 'sqm' }),
      buildMeasurement({ captureId: 'length', value: 0.6096, unit: 'm' }),
    ],
    findings: [
      buildFinding({ text: 'The roof is 3,000 sqft.', sourceCaptureIds: ['voice'] }),
      buildFinding({ text: 'About 900 sqft of porch roof.', aiGenerated: true }),
    ],
  },
  ['c2'],
);

const ROOF_CITATION = citeQuote('twenty-eight square', 28, 'square');
const SHED_SIDES = [citeQuote('12 by 14', 12, 'ft'), citeQuote('12 by 14', 14, 'ft')];

function resolveAnswer(termsByName, fields = {}) {
  const answer = buildScopeItemAnswer(termsByName, fields);
  return resolveScopeItem(findAssembly(answer.assemblyId), answer, evidence);
}

test.each([
  ['converts a metric measurement', [buildTerm([citeMeasurement('m1')])], 215.278208334194],
  [
    'takes a measurement from the record, not the answer',
    [buildTerm([citeQuote(null, 20, 'sqft', 'm1')])],
    215.278208334194,
  ],
  ['converts quoted squares', [buildTerm([ROOF_CITATION])], 2800],
  [
    'matches a quote despite case and punctuation',
    [buildTerm([citeQuote('roof’s Twenty eight', 28, 'square')])],
    2800,
  ],
  ['multiplies length by width', [buildTerm(SHED_SIDES)], 168],
  ['sums terms', [buildTerm([ROOF_CITATION]), buildTerm(SHED_SIDES)], 2968],
  ['subtracts a term', [buildTerm([ROOF_CITATION]), buildTerm(SHED_SIDES, 'subtract')], 2632],
  ['doubles a term', [buildTerm(SHED_SIDES, 'add_twice')], 336],
  ['halves a triangle', [buildTerm(SHED_SIDES, 'add_half')], 84],
  [
    "accepts a quote from a member's finding",
    [buildTerm([citeQuote('3,000 sqft', 3000, 'sqft', 'f1')])],
    3000,
  ],
])('%s', (_name, terms, roofArea) => {
  expect(resolveAnswer({ roofArea: terms })).toMatchObject({
    inputs: { roofArea },
    inputSources: { roofArea: { isEstimated: false } },
  });
});

test.each([
  ['an unknown id', [buildTerm([citeMeasurement('m9')])]],
  ['a quote that is not in its capture', [buildTerm([citeQuote('thirty square', 30, 'square')])]],
  ['a quote from another source', [buildTerm([citeQuote('3,000 sqft', 3000, 'sqft', 'c2')])]],
  ['a quote that is part of a number', [buildTerm([citeQuote('000 sqft', 0, 'sqft', 'f1')])]],
  ['a size that its quote does not state', [buildTerm([citeQuote('The shed', 500, 'sqft')])]],
  [
    'an unquoted value from a capture without an image',
    [buildTerm([citeQuote(null, 2000, 'sqft')])],
  ],
  ['square feet taken for squares', [buildTerm([citeQuote('3,000 sqft', 3000, 'square', 'f1')])]],
  ['a length given for an area', [buildTerm([citeMeasurement('m2')])]],
  [
    'a sum of an area and a length',
    [buildTerm([ROOF_CITATION]), buildTerm([citeMeasurement('m2')])],
  ],
  [
    'a sum with one unsupported term',
    [buildTerm([ROOF_CITATION]), buildTerm([citeMeasurement('m9')])],
  ],
  ['a term without factors', [buildTerm([])]],
])('drops an input with %s', (_name, terms) => {
  expect(resolveAnswer({ roofArea: terms }).inputs).toEqual({});
});

test.each([
  ['judged from a photo', 'roofArea', citeQuote(null, 2000, 'sqft', 'c2')],
  ['quoted from an unconfirmed AI finding', 'roofArea', citeQuote('900 sqft', 900, 'sqft', 'f2')],
  ['counted from names', 'pipeCount', citeQuote('kitchen and bath vents', 2, 'count')],
])('marks a value %s as estimated', (_name, inputName, citation) => {
  expect(resolveAnswer({ [inputName]: [buildTerm([citation])] })).toMatchObject({
    inputs: { [inputName]: citation.value },
    inputSources: { [inputName]: { isEstimated: true } },
  });
});

test('links an input to the captures behind its measurements and findings', () => {
  const roofArea = [
    buildTerm([citeMeasurement('m1')]),
    buildTerm([citeQuote('3,000', 3000, 'sqft', 'f1')]),
  ];

  expect(resolveAnswer({ roofArea }).inputSources.roofArea.captureIds).toEqual(['area', 'voice']);
});

test('keeps one value per stump, in inches', () => {
  const diameterInches = [
    buildTerm([citeMeasurement('m2')]),
    buildTerm([citeQuote('14', 14, 'in')]),
  ];

  expect(resolveAnswer({ diameterInches }, { assemblyId: 'stump_grinding' }).inputs).toEqual({
    diameterInches: [24, 14],
  });
});

test('applies a stated waste percentage', () => {
  expect(
    resolveAnswer({ wastePct: [buildTerm([citeQuote('15 percent', 15, 'count')])] }).wastePct,
  ).toBe(15);
});

test('keeps only the options and values that the assembly defines', () => {
  const options = [
    { name: 'roofShape', value: 'Hip' },
    { name: 'hasIceBarrier', value: 'false' },
    { name: 'includesRemoval', value: 'maybe' },
    { name: 'roofArea', value: '2400' },
    { name: 'unitPriceCents', value: '1' },
  ];

  expect(resolveAnswer({}, { options }).inputs).toEqual({ roofShape: 'hip', hasIceBarrier: false });
});

test.each([
  ['layerCount', { layerCount: [buildTerm([citeQuote('two layers', 2, 'count')])] }, []],
  ['layerCount', {}, [{ name: 'layerCount', value: '2' }]],
  ['wastePct', { wastePct: [buildTerm([citeMeasurement('m9')])] }, []],
  ['roofShape', {}, [{ name: 'roofShape', value: 'mansard' }]],
])('asks for an unsupported %s instead of using its default', (inputName, quantities, options) => {
  const roofArea = [buildTerm([ROOF_CITATION])];

  expect(calculateTakeoff([resolveAnswer({ roofArea, ...quantities }, { options })])).toMatchObject(
    {
      lines: [],
      missingInputs: [{ inputName }],
    },
  );
});

test('uses the default of an input that the model left empty', () => {
  const scopeItem = resolveAnswer(
    { roofArea: [buildTerm([ROOF_CITATION])], layerCount: [] },
    { options: [{ name: 'roofShape', value: '' }] },
  );

  expect(calculateTakeoff([scopeItem]).missingInputs).toEqual([]);
});

describe('an input that is given several times', () => {
  const repeatedEvidence = buildEvidence({
    media: [
      buildCapture({ transcript: '24 square, six twelve. Sides of 16 feet 8 inches and 30 feet.' }),
    ],
    measurements: [
      buildMeasurement(),
      buildMeasurement(),
      buildMeasurement({ value: 6, unit: 'count' }),
    ],
  });
  const SIXTEEN_FEET = citeQuote('16 feet', 16, 'ft');

  function resolveEntries(name, ...entries) {
    const quantities = entries.map((citations) => ({
      name,
      terms: citations.map((citation) => buildTerm([citation])),
    }));
    const answer = buildScopeItemAnswer({}, { quantities });
    return resolveScopeItem(findAssembly(answer.assemblyId), answer, repeatedEvidence);
  }

  test.each([
    ['two equal measurements', 'roofArea', [citeMeasurement('m1'), citeMeasurement('m2')], 4800],
    [
      'one pitch from two sources',
      'pitch',
      [citeMeasurement('m3'), citeQuote('six twelve', 6, 'count')],
      6,
    ],
    ['feet and inches', 'footprintLength', [SIXTEEN_FEET, citeQuote('8 inches', 8, 'in')], 50 / 3],
  ])('is calculated from %s', (_title, name, citations, expected) => {
    expect(resolveEntries(name, citations).inputs[name]).toBeCloseTo(expected, 12);
  });

  test.each([
    [
      'one area that is measured and spoken',
      'roofArea',
      [[citeMeasurement('m1'), citeQuote('24 square', 24, 'square')]],
    ],
    [
      'the sides of two buildings',
      'footprintLength',
      [[SIXTEEN_FEET, citeQuote('30 feet', 30, 'ft')]],
    ],
    ['two different entries', 'eaveLength', [[SIXTEEN_FEET], [citeQuote('30 feet', 30, 'ft')]]],
  ])('is asked for when it has %s', (_title, name, entries) => {
    expect(resolveEntries(name, ...entries).unverifiedInputNames).toEqual([name]);
  });

  test('is asked for when it is an option with two values', () => {
    const options = ['gable', 'hip'].map((value) => ({ name: 'roofShape', value }));

    expect(resolveAnswer({}, { options }).unverifiedInputNames).toEqual(['roofShape']);
  });
});
