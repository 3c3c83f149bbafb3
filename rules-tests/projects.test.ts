import { buildProject } from '@gablebid/dev/testing/builders/coreBuilders';
import { LIMITS, PROJECT_STATUSES, TRADES } from '@gablebid/domain';

import { attemptCreate, attemptUpdate } from './environment';
import { ALL_MEMBERS, testOwnership } from './testOwnership';

const summary = { totalCents: 100, captureCount: 1, coverKey: null };

testOwnership('projects', {
  buildDocument: buildProject,
  changes: { title: 'Renamed' },
  creators: ALL_MEMBERS,
  editors: ALL_MEMBERS,
  deleters: [],
});

test.each(TRADES)('allows trade %s', async (trade) => {
  expect(await attemptCreate('owner', 'projects', buildProject({ trade }))).toBe('allowed');
});

test.each(PROJECT_STATUSES)('allows status %s', async (status) => {
  expect(await attemptCreate('owner', 'projects', buildProject({ status }))).toBe('allowed');
});

test.each([
  [0, 'denied'],
  [LIMITS.maxNameLength, 'allowed'],
  [LIMITS.maxNameLength + 1, 'denied'],
])('a title of %i characters is %s', async (length, expected) => {
  expect(
    await attemptCreate('owner', 'projects', buildProject({ title: 'a'.repeat(length) })),
  ).toBe(expected);
});

test('denies a create in the name of a teammate', async () => {
  expect(await attemptCreate('owner', 'projects', buildProject({ createdBy: 'teammate' }))).toBe(
    'denied',
  );
});

test('denies a create with a summary', async () => {
  expect(await attemptCreate('owner', 'projects', buildProject({ summary }))).toBe('denied');
});

test('denies a change of the summary', async () => {
  expect(await attemptUpdate('owner', 'projects', buildProject(), { summary })).toBe('denied');
});
