import { buildFinding, buildProjectChild } from '@gablebid/dev/testing/builders/coreBuilders';
import { FINDING_CATEGORIES, LIMITS, MAX_SOURCE_CAPTURE_COUNT } from '@gablebid/domain';

import { attemptCreate, attemptDelete, attemptUpdate } from './environment';
import { ALL_MEMBERS, testOwnership, testProjectParent, testServerOnly } from './testOwnership';

testOwnership('findings', {
  buildDocument: buildFinding,
  changes: { text: 'Corrected.', category: 'area', edited: true },
  creators: ALL_MEMBERS,
  editors: ALL_MEMBERS,
  deleters: ALL_MEMBERS,
});

testProjectParent('findings', buildFinding);

test.each(FINDING_CATEGORIES)('allows a finding of category %s', async (category) => {
  expect(await attemptCreate('owner', 'findings', buildFinding({ category }))).toBe('allowed');
});

test.each([
  ['the longest text', { text: 'a'.repeat(LIMITS.maxFindingLength) }, 'allowed'],
  ['too long a text', { text: 'a'.repeat(LIMITS.maxFindingLength + 1) }, 'denied'],
  ['no text', { text: '' }, 'denied'],
  ['an unknown category', { category: 'price' }, 'denied'],
  ['the most sources', { sourceCaptureIds: Array(MAX_SOURCE_CAPTURE_COUNT).fill('c') }, 'allowed'],
  [
    'too many sources',
    { sourceCaptureIds: Array(MAX_SOURCE_CAPTURE_COUNT + 1).fill('c') },
    'denied',
  ],
  ['the provenance that Undo restores', { aiGenerated: true, generatedText: 'Worn.' }, 'allowed'],
  [
    'too long a generatedText',
    { generatedText: 'a'.repeat(LIMITS.maxFindingLength + 1) },
    'denied',
  ],
])('a finding with %s is checked', async (_name, fields, expected) => {
  expect(await attemptCreate('owner', 'findings', buildFinding(fields))).toBe(expected);
});

test.each([{ aiGenerated: true }, { generatedText: 'Other.' }, { sourceCaptureIds: ['c'] }])(
  'denies changing the provenance of a finding to %j',
  async (changes) => {
    expect(await attemptUpdate('owner', 'findings', buildFinding(), changes)).toBe('denied');
  },
);

testOwnership('aiRequests', {
  buildDocument: () => ({
    ...buildProjectChild(),
    callableName: 'generateEstimate',
    state: 'running',
  }),
  changes: { state: 'done' },
  creators: [],
  editors: [],
  deleters: [],
});

testServerOnly('aiUsage');

describe('an admin cannot reset the daily limit', () => {
  const usage = { id: 'org-1_2027-01-07', orgId: 'org-1', requestCount: 200 };

  test('by updating the counter', async () => {
    expect(await attemptUpdate('admin', 'aiUsage', usage, { requestCount: 0 })).toBe('denied');
  });

  test('by deleting the counter', async () => {
    expect(await attemptDelete('admin', 'aiUsage', usage)).toBe('denied');
  });
});
