import type { Transcriber } from '@gablebid/backend/src/adapters/transcriber';
import { formatTimestamp } from '@gablebid/domain';
import { range } from 'es-toolkit';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

const SEGMENT_SECONDS = 10;

/** Recognizes no speech: it covers the audio's duration with segments labelled as samples. */
export function createFakeTranscriber(): Transcriber {
  return {
    async transcribeAudio({ m4a }) {
      const durationSeconds = await new Input({
        source: new BufferSource(m4a),
        formats: ALL_FORMATS,
      }).computeDuration();
      return range(0, durationSeconds, SEGMENT_SECONDS).map((startSeconds) => ({
        startSeconds,
        endSeconds: Math.min(startSeconds + SEGMENT_SECONDS, durationSeconds),
        text: `Sample transcript in place of what was said at ${formatTimestamp(startSeconds)}.`,
      }));
    },
  };
}
