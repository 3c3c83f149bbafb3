import { createBackendContext } from '@gablebid/dev/testing/backend/backendContext';
import { buildEmail } from '@gablebid/dev/testing/builders/accountBuilders';
import { getErrorCode, SIGN_IN_LIMITS } from '@gablebid/domain';
import { countBy, identity } from 'es-toolkit';

import { MS_PER_MINUTE } from '../consumeRateLimit';
import { consumeCode, hashValues, storeCode } from './codeRecord';

const CODE = '048213';
const WRONG_CODE = '999999';

async function setUpCode() {
  let now = Date.now();
  const context = createBackendContext({ getNow: () => now });
  const email = buildEmail();
  await storeCode(context, email, CODE);
  const submitCode = (code) =>
    consumeCode(context, email, code).then(() => 'accepted', getErrorCode);
  return {
    context,
    email,
    submitCode,
    async submitWrongCodes(count) {
      for (let index = 0; index < count; index += 1) await submitCode(WRONG_CODE);
    },
    advanceMinutes: (minutes) => (now += minutes * MS_PER_MINUTE),
  };
}

test('stores neither the code nor the address', async () => {
  const { context, email } = await setUpCode();

  const record = (await context.db.doc(`signInCodes/${hashValues(context, email)}`).get()).data();

  expect(Object.values(record).filter((value) => typeof value === 'string')).toEqual([
    expect.stringMatching(/^[0-9a-f]{64}$/),
  ]);
});

test('derives the hash from the secret', () => {
  const hashWithSecret = (secret) =>
    hashValues({ settings: { SIGN_IN_CODE_SECRET: secret } }, CODE);

  expect(hashWithSecret('first')).not.toBe(hashWithSecret('second'));
});

test('refuses an expired code', async () => {
  const { submitCode, advanceMinutes } = await setUpCode();

  advanceMinutes(SIGN_IN_LIMITS.codeLifetimeMinutes);

  expect(await submitCode(CODE)).toBe('sign_in_code_expired');
});

test('refuses a code that a newer one replaced', async () => {
  const { context, email, submitCode } = await setUpCode();

  await storeCode(context, email, '111111');

  expect(await submitCode(CODE)).toBe('sign_in_code_wrong');
});

test.each([
  [4, 'accepted'],
  [5, 'sign_in_locked'],
])('after %i failures the right code is %s', async (failureCount, expected) => {
  const { submitCode, submitWrongCodes } = await setUpCode();

  await submitWrongCodes(failureCount);

  expect(await submitCode(CODE)).toBe(expected);
});

test('keeps counting failures across a new code', async () => {
  const { context, email, submitCode, submitWrongCodes } = await setUpCode();
  await submitWrongCodes(4);

  await storeCode(context, email, '111111');

  expect(await submitCode(WRONG_CODE)).toBe('sign_in_locked');
});

test('refuses a new code for a locked address', async () => {
  const { context, email, submitWrongCodes } = await setUpCode();

  await submitWrongCodes(5);

  await expect(storeCode(context, email, '111111')).rejects.toMatchObject({
    errorCode: 'sign_in_locked',
  });
});

test('accepts a new code after the lock ends', async () => {
  const { context, email, submitCode, submitWrongCodes, advanceMinutes } = await setUpCode();
  await submitWrongCodes(5);

  advanceMinutes(SIGN_IN_LIMITS.lockMinutes);
  await storeCode(context, email, '111111');

  expect(await submitCode('111111')).toBe('accepted');
});

test('accepts a code once when it is submitted twice at the same time', async () => {
  const { submitCode } = await setUpCode();

  const results = await Promise.all([submitCode(CODE), submitCode(CODE)]);

  expect(countBy(results, identity)).toEqual({ accepted: 1, sign_in_code_expired: 1 });
});
