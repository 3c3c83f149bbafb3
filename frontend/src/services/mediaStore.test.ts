import { noop } from 'es-toolkit';

import { createSignedUrlMediaStore } from './mediaStore';

jest.mock('@/api/callFunction', () => ({
  callFunction: async () => ({ url: 'https://files.example/upload' }),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts two uploads that never end, and returns the options of their `uploadFile` calls. */
async function startTwoUploads() {
  const uploadFile = jest.fn(() => new Promise(noop));
  const mediaStore = createSignedUrlMediaStore({}, { getSizeBytes: async () => 1000, uploadFile });
  for (const fileName of ['original.jpg', 'thumbnail.jpg']) {
    const key = `org-1/projects/project-1/captures/capture-1/${fileName}`;
    void mediaStore.put(key, { uri: `file:///${fileName}`, contentType: 'image/jpeg' }, noop);
  }
  await jest.advanceTimersByTimeAsync(0);
  return uploadFile.mock.calls.map(([, , options]) => options);
}

test('does not abort an upload that waits for a connection while another makes progress', async () => {
  const [runningUpload, waitingUpload] = await startTwoUploads();

  jest.advanceTimersByTime(50_000);
  runningUpload.onProgress(0.5);
  jest.advanceTimersByTime(50_000);

  expect(waitingUpload.signal.aborted).toBe(false);
});

test('aborts every upload after a minute without any progress', async () => {
  const uploads = await startTwoUploads();

  jest.advanceTimersByTime(60_000);

  expect(uploads.map(({ signal }) => signal.aborted)).toEqual([true, true]);
});
