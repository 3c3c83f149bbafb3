import { delay } from 'es-toolkit';

import type { FileStorage } from '@/services/fileStorage';
import type { MediaStore } from '@/services/mediaStore';

export const MEDIA_STORE_MODES = ['normal', 'slow', 'fail', 'timeout'] as const;

type MediaStoreMode = (typeof MEDIA_STORE_MODES)[number];

const SLOW_STEP_COUNT = 10;
const SLOW_STEP_MS = 400;
const TIMEOUT_MS = 10_000;

export interface FakeMediaStore extends MediaStore {
  setMode(mode: MediaStoreMode): void;
}

interface FakeMediaStoreOptions {
  /** Also receives every file, so that functions and teammates can read it. */
  upstream?: MediaStore;
  mode?: MediaStoreMode;
}

/** Keeps files in the device's document directory. */
export function createFakeMediaStore(
  fileStorage: FileStorage,
  { upstream, mode: initialMode = 'normal' }: FakeMediaStoreOptions = {},
): FakeMediaStore {
  let mode = initialMode;
  const getPath = (key: string): string => `fake-media-store/${key}`;

  async function simulateTransfer(onProgress: (fraction: number) => void): Promise<void> {
    if (mode === 'timeout') await delay(TIMEOUT_MS);
    if (mode === 'timeout' || mode === 'fail') {
      throw new Error(`The fake media store is in mode ${mode}.`);
    }
    for (let step = 0; mode === 'slow' && step < SLOW_STEP_COUNT; step += 1) {
      onProgress(step / SLOW_STEP_COUNT);
      await delay(SLOW_STEP_MS);
    }
  }

  return {
    setMode(nextMode) {
      mode = nextMode;
    },
    async put(key, file, onProgress) {
      await simulateTransfer(onProgress);
      await upstream?.put(key, file, onProgress);
      await fileStorage.copyFile(file.uri, getPath(key));
      onProgress(1);
    },
    async getUrl(key) {
      const url = (await fileStorage.findUri(getPath(key))) ?? (await upstream?.getUrl(key));
      if (!url) throw new Error(`No file has key ${key}.`);
      return url;
    },
    async remove(key) {
      await upstream?.remove(key);
      await fileStorage.deleteFile(getPath(key));
    },
  };
}
