import { MAX_DOWNLOAD_URL_COUNT, SIGNED_URL_LIFETIME_SECONDS } from '@gablebid/domain';
import { range } from 'es-toolkit';

import { createDownloadUrlCache } from './downloadUrlCache';

const buildKey = (index) => `org-1/projects/project-1/captures/capture-${index}/photo.jpg`;

function setUpCache() {
  const signUrls = jest.fn(async (files) =>
    files.map(({ documentId }) => `https://files.example/${documentId}`),
  );
  return { signUrls, getUrl: createDownloadUrlCache(signUrls) };
}

afterEach(() => jest.restoreAllMocks());

test('gives each concurrent request its own URL', async () => {
  const { getUrl } = setUpCache();

  const urls = await Promise.all([getUrl(buildKey(1)), getUrl(buildKey(2))]);

  expect(urls).toEqual(['https://files.example/capture-1', 'https://files.example/capture-2']);
});

test('fills each call up to the limit of the contract', async () => {
  const { getUrl, signUrls } = setUpCache();

  await Promise.all(range(MAX_DOWNLOAD_URL_COUNT + 1).map((index) => getUrl(buildKey(index))));

  expect(signUrls.mock.calls.map(([files]) => files.length)).toEqual([MAX_DOWNLOAD_URL_COUNT, 1]);
});

test('reuses a recent URL', async () => {
  const { getUrl, signUrls } = setUpCache();
  await getUrl(buildKey(1));

  await getUrl(buildKey(1));

  expect(signUrls).toHaveBeenCalledTimes(1);
});

test('signs again before a URL expires', async () => {
  const { getUrl, signUrls } = setUpCache();
  await getUrl(buildKey(1));
  const almostExpiredAt = Date.now() + (SIGNED_URL_LIFETIME_SECONDS - 60) * 1000;
  jest.spyOn(Date, 'now').mockReturnValue(almostExpiredAt);

  await getUrl(buildKey(1));

  expect(signUrls).toHaveBeenCalledTimes(2);
});

test('does not cache a failure', async () => {
  const { getUrl, signUrls } = setUpCache();
  signUrls.mockRejectedValueOnce(new Error('offline'));
  await expect(getUrl(buildKey(1))).rejects.toThrow('offline');

  expect(await getUrl(buildKey(1))).toBe('https://files.example/capture-1');
});
