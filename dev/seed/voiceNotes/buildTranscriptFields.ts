import type { Capture } from '@gablebid/domain';

import transcripts from './transcripts.json';

export function buildTranscriptFields(projectName: keyof typeof transcripts): Partial<Capture> {
  const segments = transcripts[projectName];
  return {
    durationSeconds: Math.max(...segments.map(({ endSeconds }) => endSeconds)),
    transcript: segments.map(({ text }) => text).join(' '),
    transcriptSegments: segments,
    transcriptState: 'done',
  };
}
