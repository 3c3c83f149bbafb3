import { buildProject } from '@gablebid/dev/testing/builders/coreBuilders';
import { buildEstimateWithLines } from '@gablebid/dev/testing/builders/estimateBuilders';

import { findRepeatedWork } from './findRepeatedWork';

const den = { assemblyId: 'interior_painting', section: 'Den', inputs: { wallArea: 400 } };

function listRepeatedIds(secondFields, billedIds = ['first', 'second']) {
  const scopeItems = {
    first: { ...den, id: 'first', addedBy: 'ana' },
    second: { ...den, id: 'second', addedBy: 'ben', ...secondFields },
  };
  const lines = billedIds.map((scopeItemId) => ({ scopeItemId }));
  return findRepeatedWork(buildEstimateWithLines(buildProject(), lines, { scopeItems })).map(
    ({ scopeItem }) => scopeItem.id,
  );
}

test.each([
  ['another member’s copy', {}],
  ['a copy with other measurements and capitals', { section: 'den', inputs: { wallArea: 410 } }],
  ['the AI’s copy of a template', { addedBy: undefined }],
])('finds %s', (_name, secondFields) => {
  expect(listRepeatedIds(secondFields)).toEqual(['first', 'second']);
});

test.each([
  ['a second copy by the same member', { addedBy: 'ana' }],
  ['the same work in another section', { section: 'Hall' }],
  ['other work in the same section', { assemblyId: 'plank_flooring' }],
  ['an optional alternative', { isOptional: true }],
])('ignores %s', (_name, secondFields) => {
  expect(listRepeatedIds(secondFields)).toEqual([]);
});

test('ignores a copy whose lines were deleted', () => {
  expect(listRepeatedIds({}, ['first'])).toEqual([]);
});
