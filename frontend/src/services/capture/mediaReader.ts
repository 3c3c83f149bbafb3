import { withTimeout } from 'es-toolkit';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { compressImage } from './images';

export interface MediaReader {
  /** Accepts a video or an audio file. */
  getDurationSeconds(uri: string): Promise<number>;
  /** Returns the URI of a temporary JPEG for each of `times`, which are in seconds. */
  extractFrames(uri: string, times: number[]): Promise<string[]>;
}

const FRAME_MAX_SIDE = 1280;
const LOAD_TIMEOUT_MS = 15_000;

function waitUntilLoaded(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`Loading uri ${uri} failed: ${error?.message}`));
    });
  });
}

async function withLoadedPlayer<Result>(
  uri: string,
  readPlayer: (player: VideoPlayer) => Promise<Result>,
): Promise<Result> {
  // iOS applies the initial source asynchronously, so a null one could cancel a later replaceAsync.
  const player = createVideoPlayer(uri);
  try {
    await withTimeout(() => waitUntilLoaded(player, uri), LOAD_TIMEOUT_MS);
    return await readPlayer(player);
  } finally {
    player.release();
  }
}

export const deviceMediaReader: MediaReader = {
  getDurationSeconds: (uri) => withLoadedPlayer(uri, async (player) => player.duration),
  extractFrames: (uri, times) =>
    withLoadedPlayer(uri, async (player) => {
      const thumbnails = await player.generateThumbnailsAsync(times, {
        maxWidth: FRAME_MAX_SIDE,
        maxHeight: FRAME_MAX_SIDE,
      });
      const frameUris: string[] = [];
      for (const thumbnail of thumbnails) {
        frameUris.push((await compressImage(thumbnail, FRAME_MAX_SIDE)).uri);
        thumbnail.release();
      }
      return frameUris;
    }),
};
