import type { TranscriptSegment } from '@gablebid/domain';
import { toFile } from 'openai';

import type { Settings } from '../settings';
import { createOpenAiClient, throwModelUnavailable } from './openAiClient';

export interface Transcriber {
  transcribeAudio(request: { m4a: Buffer; signal: AbortSignal }): Promise<TranscriptSegment[]>;
}

export function createOpenAiTranscriber(settings: Settings): Transcriber {
  return {
    async transcribeAudio({ m4a, signal }) {
      const { client, model } = createOpenAiClient(
        settings,
        'TRANSCRIBER',
        'transcriber_not_configured',
      );
      const file = await toFile(m4a, 'audio.m4a', { type: 'audio/mp4' });
      const { segments = [] } = await client.audio.transcriptions
        .create(
          { file, model, response_format: 'verbose_json', timestamp_granularities: ['segment'] },
          { signal },
        )
        .catch(throwModelUnavailable);
      return segments.map(({ start, end, text }) => ({
        startSeconds: start,
        endSeconds: end,
        text,
      }));
    },
  };
}
