import { delay, sumBy } from 'es-toolkit';

import { buildOperations, enqueueOperations } from '@/store/outboxSlice';
import { selectIsServerReachable } from '@/store/syncSelectors';
import {
  clearUploadProgress,
  countFailedAttempt,
  dequeueUpload,
  getLocalMediaPath,
  hasUploadFailed,
  MAX_UPLOAD_RETRY_COUNT,
  setUploadProgress,
  type Upload,
} from '@/store/uploadsSlice';
import { buildUpdate } from '@/store/writes';

import type { StopFunction, SyncContext } from './syncContext';

const UPLOAD_CONCURRENCY = 4;
const FIRST_BACKOFF_MS = 1000;

export function startUploads({
  store,
  mediaStore,
  fileStorage,
  createId,
}: SyncContext): StopFunction {
  const runningCaptureIds = new Set<string>();
  let isStopped = false;

  async function sendFiles({ capture, files }: Upload): Promise<void> {
    const totalBytes = sumBy(files, (file) => file.sizeBytes);
    let sentBytes = 0;
    for (const { key, contentType, sizeBytes } of files) {
      const uri = await fileStorage.findUri(getLocalMediaPath(key));
      if (!uri) throw new Error(`The local file of key ${key} is missing.`);
      await mediaStore.put(key, { uri, contentType }, (fileFraction) => {
        const fraction = (sentBytes + fileFraction * sizeBytes) / totalBytes;
        store.dispatch(setUploadProgress({ captureId: capture.id, fraction }));
      });
      sentBytes += sizeBytes;
    }
  }

  async function attemptUpload(upload: Upload): Promise<void> {
    const { capture, failedAttemptCount } = upload;
    try {
      await sendFiles(upload);
      const write = buildUpdate('captures', capture, { uploadState: 'done' });
      store.dispatch(enqueueOperations(buildOperations('Finish upload', [write], createId)));
      store.dispatch(dequeueUpload(capture.id));
    } catch (error) {
      console.info(`The upload of capture ${capture.id} failed: ${String(error)}`);
      if (selectIsServerReachable(store.getState())) store.dispatch(countFailedAttempt(capture.id));
      if (failedAttemptCount < MAX_UPLOAD_RETRY_COUNT)
        await delay(FIRST_BACKOFF_MS * 2 ** failedAttemptCount);
    }
  }

  function startReadyUploads(): void {
    const state = store.getState();
    if (isStopped || !selectIsServerReachable(state)) return;
    const unsentOperations = [...state.outbox.pending, ...state.outbox.failed];
    for (const [captureId, upload] of Object.entries(state.uploads.queue)) {
      if (runningCaptureIds.size >= UPLOAD_CONCURRENCY) return;
      if (runningCaptureIds.has(captureId) || hasUploadFailed(upload)) continue;
      // The server signs an upload only for a capture document that exists.
      if (
        unsentOperations.some(({ writes }) =>
          writes.some(({ type, id }) => type === 'create' && id === captureId),
        )
      )
        continue;
      runningCaptureIds.add(captureId);
      void attemptUpload(upload).finally(() => {
        runningCaptureIds.delete(captureId);
        store.dispatch(clearUploadProgress(captureId));
      });
    }
  }

  const unsubscribe = store.subscribe(startReadyUploads);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
