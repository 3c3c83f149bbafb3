import { parseMediaKey } from '@gablebid/domain';
import type { Functions } from 'firebase/functions';

import { callFunction } from '@/api/callFunction';

import { createDownloadUrlCache } from './downloadUrlCache';
import type { FileStorage } from './fileStorage';
import { startStallTimeout } from './stallTimeout';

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
      const { signal, restartTimeout, cancelTimeout } = startStallTimeout();
      function handleProgress(fraction: number): void {
        restartTimeout();
        onProgress(fraction);
      }
      handleProgress(0);
      await fileStorage
        .uploadFile(uri, url, {
          contentType,
          onProgress: handleProgress,
          signal,
        })
        .finally(cancelTimeout);
    },
    getUrl: createDownloadUrlCache(
      async (files) => (await callFunction(functions, 'createDownloadUrls', { files })).urls,
    ),
    async remove(key) {
      const [, projectId = ''] = /\/projects\/([^/]+)\//.exec(key) ?? [];
      await callFunction(functions, 'removeUpload', { ...parseMediaKey(key), projectId });
    },
  };
}
