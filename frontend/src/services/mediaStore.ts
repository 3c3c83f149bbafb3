import { AppError, parseMediaKey } from '@gablebid/domain';
import type { Functions } from 'firebase/functions';

import { callFunction } from '@/api/callFunction';

import type { FileStorage } from './fileStorage';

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
      await fileStorage.uploadFile(uri, url, { contentType, onProgress });
    },
    async getUrl(key) {
      const { urls } = await callFunction(functions, 'createDownloadUrls', {
        files: [parseMediaKey(key)],
      });
      if (!urls[0]) throw new AppError('not_found', `No document owns key ${key}.`);
      return urls[0];
    },
    async remove(key) {
      await callFunction(functions, 'removeUpload', parseMediaKey(key));
    },
  };
}
