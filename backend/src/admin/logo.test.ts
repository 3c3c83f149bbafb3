import { readPicture } from '@gablebid/dev/seed/pictures';
import { createAdminContext, readOrganization } from '@gablebid/dev/testing/backend/adminContext';
import { parseMediaKey } from '@gablebid/domain';

import { removeLogo, uploadLogo } from './logo';
import { createDownloadUrls } from '../media/createDownloadUrls';

async function uploadPicture(context) {
  await uploadLogo(context, { imageBase64: (await readPicture('fence')).toString('base64') });
  return (await readOrganization(context)).logoKey;
}

test('stores the logo under a key that members can download', async () => {
  const context = await createAdminContext();

  const logoKey = await uploadPicture(context);

  const { urls } = await createDownloadUrls(context, { files: [parseMediaKey(logoKey)] });
  expect((await fetch(urls[0])).status).toBe(200);
});

test('replaces the previous file with one under a new key', async () => {
  const context = await createAdminContext();
  const previousKey = await uploadPicture(context);

  const logoKey = await uploadPicture(context);

  expect(await context.objectStore.hasObject(previousKey)).toBe(false);
  expect(await context.objectStore.hasObject(logoKey)).toBe(true);
});

test('keeps the logo when its replacement is refused', async () => {
  const context = await createAdminContext();
  const logoKey = await uploadPicture(context);

  await expect(uploadLogo(context, { imageBase64: 'not an image' })).rejects.toMatchObject({
    errorCode: 'logo_unreadable',
  });

  expect((await readOrganization(context)).logoKey).toBe(logoKey);
});

test('removes the key and the file', async () => {
  const context = await createAdminContext();
  const logoKey = await uploadPicture(context);

  await removeLogo(context);

  expect((await readOrganization(context)).logoKey).toBeNull();
  expect(await context.objectStore.hasObject(logoKey)).toBe(false);
});
