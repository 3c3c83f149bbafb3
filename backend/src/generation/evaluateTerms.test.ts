import { buildCapture } from '@gablebid/dev/testing/builders/coreBuilders';
import {
  buildEvidence,
  buildTerm,
  citeQuote,
} from '@gablebid/dev/testing/builders/modelAnswerBuilders';

import { evaluateTerms } from './evaluateTerms';

function sumLengths(transcript, ...lengths) {
  const terms = lengths.map(([value, unit]) => buildTerm([citeQuote(transcript, value, unit)]));
  return evaluateTerms(terms, buildEvidence({ media: [buildCapture({ transcript })] }));
}

describe.each([
  'The wall is ten foot six.',
  'ten foot six by twelve',
  'ten-foot-six ceilings',
  `10'6" x 12'`,
  `10'6"x12'`,
  `10' 6"`,
  '10 ft 6 in wide',
  '10 feet, 6 inches by 28 feet',
  'ten feet and six inches',
])('the length in "%s"', (transcript) => {
  test('is refused without its inches', () => {
    expect(sumLengths(transcript, [10, 'ft'])).toBeNull();
  });

  test('is the sum of a term for the feet and one for the inches', () => {
    expect(sumLengths(transcript, [10, 'ft'], [6, 'in'])).toMatchObject({ values: [10, 0.5] });
  });

  test('is accepted as one decimal', () => {
    expect(sumLengths(transcript, [10.5, 'ft'])).toMatchObject({ values: [10.5] });
  });
});

test.each([
  '10 ft 6" gutter',
  '10 feet 6 inch K-style',
  'ten feet and four downspouts',
  'a trench of ten feet, six inches deep',
  'sides of ten feet and eight.',
  'walls ten feet, 9 by 12 room',
  `10' 4x4 posts`,
  '10 feet 6 feet high',
  `10'0"`,
  '10 feet 2.5 gallons',
])('the length in "%s" has no inches', (transcript) => {
  expect(sumLengths(transcript, [10, 'ft'])).toMatchObject({ values: [10] });
});
