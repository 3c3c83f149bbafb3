import { clamp, range, uniq } from 'es-toolkit';

import { LIMITS } from '../core';
import type { Capture, TranscriptSegment } from './capture';

export const MAX_MARKER_COUNT = 20;

export const MAX_TRANSCRIPT_LENGTH = 50_000;

/** Transcription servers refuse audio over ten minutes, so the recorder stops just before that. */
export const VOICE_STOP_SECONDS = LIMITS.maxVoiceSeconds - 2;

const SECONDS_PER_FRAME = 5;
const MAX_EVENLY_SPACED_FRAME_COUNT = 6;
// A decoder has no frame at the exact end of a video.
const END_MARGIN_SECONDS = 0.2;

export function isRecordingCapture({ kind }: Pick<Capture, 'kind'>): boolean {
  return kind === 'voice' || kind === 'video' || kind === 'walkthrough';
}

/** The times of the stills that go to analysis: at the markers, or evenly spaced without any. */
export function selectFrameTimes(
  durationSeconds: number,
  markerSeconds: readonly number[],
): number[] {
  const frameCount = clamp(
    Math.ceil(durationSeconds / SECONDS_PER_FRAME),
    1,
    MAX_EVENLY_SPACED_FRAME_COUNT,
  );
  const times =
    markerSeconds.length > 0
      ? markerSeconds
      : range(frameCount).map((index) => ((index + 0.5) * durationSeconds) / frameCount);
  const lastTime = Math.max(0, durationSeconds - END_MARGIN_SECONDS);
  return uniq(times.map((time) => Math.min(time, lastTime)));
}

/** Drops blank segments and derives the full text, so that the two fields always agree. */
export function buildTranscriptFields(segments: readonly TranscriptSegment[]): {
  transcript: string;
  transcriptSegments: TranscriptSegment[];
} {
  const transcriptSegments = segments
    .map((segment) => ({ ...segment, text: segment.text.trim() }))
    .filter(({ text }) => text);
  return { transcriptSegments, transcript: transcriptSegments.map(({ text }) => text).join(' ') };
}
