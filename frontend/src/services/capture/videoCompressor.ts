import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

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
    // Method 'manual' can produce odd dimensions, which H.264 encoders refuse, and enlarges small files.
    return Video.compress(uri, { compressionMethod: 'auto', maxSize: VIDEO_MAX_SIDE }).finally(() =>
      deactivateKeepAwake(uri),
    );
  },
};
