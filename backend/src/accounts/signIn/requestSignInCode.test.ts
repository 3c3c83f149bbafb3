import { readSignInCode } from '@gablebid/dev/testing/accountCodes';
import { createBackendContext } from '@gablebid/dev/testing/backend/backendContext';
import { buildEmail } from '@gablebid/dev/testing/builders/accountBuilders';
import { readMail } from '@gablebid/dev/testing/mailbox';

import { requestSignInCode } from './requestSignInCode';

test('sends six digits by SMTP without looking up the account', async () => {
  const email = buildEmail();

  await requestSignInCode(createBackendContext({ auth: null }), { email });

  expect(await readSignInCode(email)).toMatch(/^\d{6}$/);
});

test('sends no sixth code within the rate limit window', async () => {
  const context = createBackendContext();
  const email = buildEmail();
  for (let index = 0; index < 5; index += 1) await requestSignInCode(context, { email });

  await expect(requestSignInCode(context, { email })).rejects.toMatchObject({
    errorCode: 'rate_limited',
  });
  expect(await readMail(email)).toHaveLength(5);
});

test('names the cause when the secret is not set', async () => {
  await expect(
    requestSignInCode(createBackendContext({ settings: {} }), { email: buildEmail() }),
  ).rejects.toMatchObject({
    errorCode: 'sign_in_code_not_configured',
  });
});
