import { randomUUID } from 'node:crypto';

import { createBackendContext } from '@gablebid/dev/testing/backend/backendContext';
import { getErrorCode } from '@gablebid/domain';

import { consumeRateLimit, MS_PER_MINUTE } from './consumeRateLimit';

const LIMITS = [
  { maxCount: 1, windowMinutes: 10 },
  { maxCount: 2, windowMinutes: 60 },
];

async function requestAtMinutes(minutes) {
  const key = randomUUID();
  const results = [];
  for (const minute of minutes) {
    const context = createBackendContext({ getNow: () => minute * MS_PER_MINUTE });
    results.push(await consumeRateLimit(context, key, LIMITS).then(() => 'allowed', getErrorCode));
  }
  return results;
}

test('does not count a refused request', async () => {
  expect(await requestAtMinutes([0, 9, 10])).toEqual(['allowed', 'rate_limited', 'allowed']);
});

test('enforces the longer window too', async () => {
  expect(await requestAtMinutes([0, 10, 30, 60])).toEqual([
    'allowed',
    'allowed',
    'rate_limited',
    'allowed',
  ]);
});
