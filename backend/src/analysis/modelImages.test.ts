import { buildCapture } from '@gablebid/dev/testing/builders/coreBuilders';
import { buildMediaKey } from '@gablebid/domain';
import { range } from 'es-toolkit';

import { listImageReferences } from './modelImages';

function buildPhoto(fields = {}) {
  const capture = buildCapture(fields);
  return { ...capture, storageKey: buildMediaKey('captures', capture, 'photo.jpg') };
}

function buildVideo(fields = {}) {
  const capture = buildCapture({ kind: 'walkthrough', ...fields });
  const frames = range(0, 80, 10).map((atSeconds) => ({
    atSeconds,
    storageKey: buildMediaKey('captures', capture, `frame-${atSeconds}.jpg`),
  }));
  return { ...capture, frames };
}

test('lists one image of each capture, newest first, before further frames', () => {
  const references = listImageReferences([buildPhoto(), buildVideo()]);

  expect(references.map(({ sourceId }) => sourceId)).toEqual(['c2', 'c1', 'c2', 'c2', 'c2']);
});

test("starts a walkthrough with the frame nearest to the member's marker", () => {
  expect(listImageReferences([buildVideo({ markerSeconds: [62] })])[0].label).toBe(
    'Frame of c1 at 1:00:',
  );
});

test('lists the original of an edited photo last', () => {
  const references = listImageReferences([
    buildPhoto(),
    buildPhoto({ id: 'original' }),
    buildPhoto({ parentCaptureId: 'original' }),
  ]);

  expect(references.map(({ sourceId }) => sourceId)).toEqual(['c3', 'c1', 'c2']);
});
