import { buildCapture } from '@gablebid/dev/testing/builders/coreBuilders';
import {
  buildCustomLineAnswer,
  buildEvidence,
  buildTerm,
  citeQuote,
} from '@gablebid/dev/testing/builders/modelAnswerBuilders';
import { LIMITS } from '@gablebid/domain';

import { resolveCustomLine } from './resolveCustomLine';

const evidence = buildEvidence({
  media: [buildCapture({ transcript: 'It is 20 feet by 18 inches, 3 hours of work.' })],
});
const LENGTH = citeQuote('20 feet', 20, 'ft');

test.each([
  ['a stated length', 'linear feet', [LENGTH], { qty: 20, unit: 'lf' }],
  [
    'an area',
    'sqft',
    [LENGTH, citeQuote('18 inches', 18, 'in')],
    { qty: 30, formula: '20 ft × 18 in = 30 sqft' },
  ],
  ['a count of its own unit', 'hour', [citeQuote('3 hours', 3, 'count')], { qty: 3, unit: 'hour' }],
  [
    'the measured unit when the requested one does not fit',
    'each',
    [LENGTH],
    { qty: 20, unit: 'lf' },
  ],
  [
    'a count that is not taken for a length',
    'lf',
    [citeQuote('3', 3, 'count')],
    { qty: 3, unit: 'each' },
  ],
  [
    'an area that is not taken for cubic yards',
    'yard',
    [LENGTH, LENGTH],
    { qty: 400, unit: 'sqft' },
  ],
  [
    'one estimated job when the quantity is unsupported',
    'lf',
    [citeQuote('90 feet', 90, 'ft')],
    { qty: 1, unit: 'job', isEstimated: true },
  ],
])('gives a custom line %s', (_name, unit, factors, expected) => {
  const answer = buildCustomLineAnswer({ unit, terms: [buildTerm(factors)] });

  expect(resolveCustomLine(answer, evidence)).toMatchObject(expected);
});

test('shortens a long description without splitting a character', () => {
  const { description } = resolveCustomLine(
    buildCustomLineAnswer({ description: '🏠'.repeat(300) }),
    evidence,
  );

  expect(description).toBe(`${'🏠'.repeat(LIMITS.maxDescriptionLength / 2 - 1)}…`);
});
