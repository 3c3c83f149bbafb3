import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  buildMediaKey,
  CAPTURE_FILE_TYPES,
  type Capture,
  type CaptureFileExtension,
  type ProjectChild,
} from '@gablebid/domain';

import { readPicture } from './pictures';
import { saveDocuments, type SeedContext } from './seedContext';
import { buildTranscriptFields } from './voiceNotes/buildTranscriptFields';
import { buildCapture, buildChildOf } from '../testing/builders/coreBuilders';

async function uploadOriginal(
  { objectStore }: SeedContext,
  base: ProjectChild,
  name: string,
  extension: CaptureFileExtension,
): Promise<Partial<Capture>> {
  const content = await readFile(path.join(__dirname, 'media', `${name}.${extension}`));
  const storageKey = buildMediaKey('captures', base, `original.${extension}`);
  await objectStore.putObject(storageKey, content, CAPTURE_FILE_TYPES[extension].contentType);
  return { ...base, storageKey, sizeBytes: content.length };
}

/** The fence project has the demo's walkthrough and 3D scan. */
export async function seedFenceMedia(context: SeedContext): Promise<void> {
  const project = context.projects.fence;
  const buildBase = (name: string): ProjectChild => ({
    ...buildChildOf(project),
    id: `${project.id}-${name}`,
    createdAt: project.createdAt,
  });
  const walkthroughBase = buildBase('narration');
  const thumbnailKey = buildMediaKey('captures', walkthroughBase, 'thumbnail.jpg');
  await context.objectStore.putObject(thumbnailKey, await readPicture('fence'), 'image/jpeg');

  const walkthrough = buildCapture({
    ...(await uploadOriginal(context, walkthroughBase, 'fenceWalkthrough', 'mp4')),
    ...buildTranscriptFields('fence'),
    kind: 'walkthrough',
    caption: 'Along the back fence',
    thumbnailKey,
    width: 640,
    height: 480,
    markerSeconds: [5, 9],
  });
  const scan = buildCapture({
    ...(await uploadOriginal(context, buildBase('scan'), 'fenceLine', 'obj')),
    kind: 'scan3d',
    fileName: 'Fence line.obj',
  });
  await saveDocuments(context.db, 'captures', [walkthrough, scan]);
}
