import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Bits per second. Five minutes of 720p video are then about 100 MB. */
export const VIDEO_BITRATE = 2_500_000;

const VIDEO_MAX_SIDE = 1280;

export interface VideoCompressor {
  /** Returns the URI of a temporary file. */
  compressVideo(uri: string): Promise<string>;
}

export const deviceVideoCompressor: VideoCompressor = {
  async compressVideo(uri) {
    // The package binds its native module when it is evaluated, so it is loaded on first use.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { Video }: typeof import('react-native-compressor') = require('react-native-compressor');
    // Compression can outlast the screen timeout, and iOS stops encoding in the background.
    await activateKeepAwakeAsync(uri);
    return Video.compress(uri, {
      compressionMethod: 'manual',
      bitrate: VIDEO_BITRATE,
      maxSize: VIDEO_MAX_SIDE,
    }).finally(() => deactivateKeepAwake(uri));
  },
};
