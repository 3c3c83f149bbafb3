import { intersection, maxBy, uniq } from 'es-toolkit';

import type { TranscriptSegment } from '../captures';

const MIN_WORD_LENGTH = 4;

function listWordStems(text: string): string[] {
  const words = text.toLowerCase().split(/[\s.,;:!?()"-]+/);
  return uniq(
    words.filter((word) => word.length >= MIN_WORD_LENGTH).map((word) => word.replace(/s$/, '')),
  );
}

/** The start of the transcript segment that shares the most words with `description`, or null. */
export function findMentionSeconds(
  segments: readonly TranscriptSegment[],
  description: string,
): number | null {
  const stems = listWordStems(description);
  const mentions = segments
    .map(({ startSeconds, text }) => ({
      startSeconds,
      wordCount: intersection(stems, listWordStems(text)).length,
    }))
    .filter(({ wordCount }) => wordCount > 0);
  return maxBy(mentions, ({ wordCount }) => wordCount)?.startSeconds ?? null;
}
