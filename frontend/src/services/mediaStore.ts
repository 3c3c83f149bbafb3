import { parseMediaKey } from '@gablebid/domain';
import { debounce } from 'es-toolkit';
import type { Functions } from 'firebase/functions';

import { callFunction } from '@/api/callFunction';

import { createDownloadUrlCache } from './downloadUrlCache';
import type { FileStorage } from './fileStorage';

const UPLOAD_STALL_TIMEOUT_MS = 60_000;

export interface LocalFile {
  uri: string;
  contentType: string;
}

export interface MediaStore {
  /** `onProgress` receives a fraction from 0 to 1. */
  put(key: string, file: LocalFile, onProgress: (fraction: number) => void): Promise<void>;
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}

export function createSignedUrlMediaStore(
  functions: Functions,
  fileStorage: FileStorage,
): MediaStore {
  return {
    async put(key, { uri, contentType }, onProgress) {
      const sizeBytes = await fileStorage.getSizeBytes(uri);
      const { url } = await callFunction(functions, 'createUploadUrl', {
        ...parseMediaKey(key),
        contentType,
        sizeBytes,
      });
      const abortController = new AbortController();
      const restartStallTimeout = debounce(() => abortController.abort(), UPLOAD_STALL_TIMEOUT_MS);
      function handleProgress(fraction: number): void {
        restartStallTimeout();
        onProgress(fraction);
      }
      handleProgress(0);
      await fileStorage
        .uploadFile(uri, url, {
          contentType,
          onProgress: handleProgress,
          signal: abortController.signal,
        })
        .finally(restartStallTimeout.cancel);
    },
    getUrl: createDownloadUrlCache(
      async (files) => (await callFunction(functions, 'createDownloadUrls', { files })).urls,
    ),
    async remove(key) {
      await callFunction(functions, 'removeUpload', parseMediaKey(key));
    },
  };
}
