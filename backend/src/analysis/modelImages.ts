import {
  formatTimestamp,
  getSafeCaptureKey,
  type Capture,
  type VideoFrame,
} from '@gablebid/domain';
import { compact, minBy, range, sortBy, uniq } from 'es-toolkit';

import { buildSourceId } from './modelSources';
import type { ModelImage } from '../adapters/languageModel';

const MAX_FRAME_COUNT_PER_VIDEO = 4;

export interface ImageReference {
  sourceId: string;
  label: string;
  storageKey: string;
}

export interface CaptureImage extends ModelImage {
  sourceId: string;
}

/** The frames nearest to the member's markers, then evenly spaced ones. */
function selectFrames({ frames, markerSeconds }: Capture): VideoFrame[] {
  const markedFrames = markerSeconds.map((seconds) =>
    minBy(frames, ({ atSeconds }) => Math.abs(atSeconds - seconds)),
  );
  const spacedFrames = range(MAX_FRAME_COUNT_PER_VIDEO).map(
    (index) => frames[Math.floor(((index + 0.5) * frames.length) / MAX_FRAME_COUNT_PER_VIDEO)],
  );
  return uniq(compact([...markedFrames, ...spacedFrames])).slice(0, MAX_FRAME_COUNT_PER_VIDEO);
}

function listCaptureImages(capture: Capture, sourceId: string): ImageReference[] {
  const images =
    capture.kind === 'photo'
      ? [{ label: `Photo ${sourceId}:`, key: capture.storageKey }]
      : selectFrames(capture).map((frame) => ({
          label: `Frame of ${sourceId} at ${formatTimestamp(frame.atSeconds)}:`,
          key: frame.storageKey,
        }));
  return images.flatMap(({ label, key }) => {
    const storageKey = getSafeCaptureKey(capture, key);
    return storageKey ? { sourceId, label, storageKey } : [];
  });
}

/**
 * Lists the images of `Jobsite.media` by priority: one of each capture, newest first, before further
 * video frames, and last the originals of edited photos.
 */
export function listImageReferences(media: readonly Capture[]): ImageReference[] {
  const parentIds = new Set(media.map(({ parentCaptureId }) => parentCaptureId));
  const entries = media.flatMap((capture, captureIndex) =>
    listCaptureImages(capture, buildSourceId('capture', captureIndex)).map(
      (reference, imageIndex) => ({
        reference,
        rank: parentIds.has(capture.id) ? MAX_FRAME_COUNT_PER_VIDEO : imageIndex,
      }),
    ),
  );
  return sortBy(entries.reverse(), ['rank']).map(({ reference }) => reference);
}
