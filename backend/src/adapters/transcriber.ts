import { AppError, type TranscriptSegment } from '@gablebid/domain';
import { toFile } from 'openai';
import { z } from 'zod';

import type { Settings } from '../settings';
import { sendModelRequest, type ModelService } from './openAiClient';

export interface Transcriber {
  transcribeAudio(request: { m4a: Buffer; signal: AbortSignal }): Promise<TranscriptSegment[]>;
}

const SERVICE: ModelService = {
  settingPrefix: 'TRANSCRIBER',
  notConfiguredErrorCode: 'transcriber_not_configured',
  rejectedErrorCode: 'model_unavailable',
};

const segmentSchema = z.object({
  start: z.number(),
  end: z.number(),
  text: z.string(),
  no_speech_prob: z.number().nullish(),
  avg_logprob: z.number().nullish(),
});

const responseSchema = z.object({ text: z.string(), segments: z.array(segmentSchema) });

/** Whisper invents text for silence. These are its own thresholds for detecting that. */
function isSilence(segment: z.infer<typeof segmentSchema>): boolean {
  return (segment.no_speech_prob ?? 0) > 0.6 && (segment.avg_logprob ?? 0) < -1;
}

export function createOpenAiTranscriber(settings: Settings): Transcriber {
  return {
    async transcribeAudio({ m4a, signal }) {
      const file = await toFile(m4a, 'audio.m4a', { type: 'audio/mp4' });
      const body = await sendModelRequest(settings, SERVICE, signal, (client, model) =>
        client.audio.transcriptions.create(
          { file, model, response_format: 'verbose_json', timestamp_granularities: ['segment'] },
          { signal },
        ),
      );
      // whisper.cpp reports some errors with status 200.
      const response = responseSchema.safeParse(body);
      if (!response.success) {
        throw new AppError('model_output_invalid', z.prettifyError(response.error));
      }
      return response.data.segments
        .filter((segment) => !isSilence(segment))
        .map(({ start, end, text }) => ({ startSeconds: start, endSeconds: end, text }));
    },
  };
}
