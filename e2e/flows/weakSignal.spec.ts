import { PORTS } from '@gablebid/dev/stackConfig';

import { expect, test } from '../fixtures';

test('opens the stored projects while Firebase Auth gets no response', async ({
  app,
  company,
  page,
}) => {
  await app.signIn(company.member.email);
  await expect(app.getText('Maple Street roof')).toBeVisible();
  await page.waitForFunction(
    (texts) => texts.every((text) => JSON.stringify(localStorage).includes(text)),
    ['planStatus', 'Maple Street roof'],
  );
  await page.route(
    (url) => url.port === String(PORTS.auth),
    () => {},
  );

  await page.reload();

  // In a browser, Firebase Auth abandons its request after 30 s.
  await expect(app.getText('Maple Street roof')).toBeVisible({ timeout: 20_000 });
});
