import type { Transcriber } from '@gablebid/backend/src/adapters/transcriber';

export function createFakeTranscriber(): Transcriber {
  return {
    transcribeAudio: async ({ m4a }) => [
      {
        startSeconds: 0,
        endSeconds: 1,
        text: `Sample transcript of ${m4a.length} bytes of audio.`,
      },
    ],
  };
}
