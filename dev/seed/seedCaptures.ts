import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { buildMediaKey, type Capture, type Measurement, type ProjectChild } from '@gablebid/domain';
import { kebabCase, memoize } from 'es-toolkit';
import sharp from 'sharp';

import { readPicture, type PictureName } from './pictures';
import { DEMO_JOBSITES, type DemoJobsite } from './seedCapturesData';
import { saveDocuments, type SeedContext } from './seedContext';
import { seedFenceMedia } from './seedFenceMedia';
import { buildTranscriptFields } from './voiceNotes/buildTranscriptFields';
import { buildCapture, buildChildOf } from '../testing/builders/coreBuilders';

const THUMBNAIL_WIDTH = 480;
const CAPTURE_INTERVAL_MS = 2 * 60 * 1000;

const readThumbnail = memoize(async (name: PictureName) =>
  sharp(await readPicture(name))
    .resize(THUMBNAIL_WIDTH)
    .jpeg()
    .toBuffer(),
);

async function uploadPhoto(
  { objectStore }: SeedContext,
  base: ProjectChild,
  [pictureName, caption]: DemoJobsite['photos'][number],
): Promise<Capture> {
  const jpeg = await readPicture(pictureName);
  const { width, height } = await sharp(jpeg).metadata();
  const storageKey = buildMediaKey('captures', base, 'original.jpg');
  const thumbnailKey = buildMediaKey('captures', base, 'thumbnail.jpg');
  await objectStore.putObject(storageKey, jpeg, 'image/jpeg');
  await objectStore.putObject(thumbnailKey, await readThumbnail(pictureName), 'image/jpeg');
  return buildCapture({
    ...base,
    caption,
    storageKey,
    thumbnailKey,
    width,
    height,
    sizeBytes: jpeg.length,
  });
}

async function uploadVoiceNote(
  { objectStore }: SeedContext,
  base: ProjectChild,
  projectName: DemoJobsite['projectName'],
): Promise<Capture> {
  const audio = await readFile(path.join(__dirname, 'voiceNotes', `${projectName}.m4a`));
  const storageKey = buildMediaKey('captures', base, 'original.m4a');
  await objectStore.putObject(storageKey, audio, 'audio/mp4');
  return buildCapture({
    ...base,
    kind: 'voice',
    storageKey,
    sizeBytes: audio.length,
    ...buildTranscriptFields(projectName),
  });
}

async function seedJobsite(context: SeedContext, jobsite: DemoJobsite): Promise<void> {
  const project = context.projects[jobsite.projectName];
  let { createdAt } = project;
  function buildNextChild(id: string): ProjectChild {
    createdAt += CAPTURE_INTERVAL_MS;
    return { ...buildChildOf(project), id, createdAt };
  }

  const media = await Promise.all([
    ...jobsite.photos.map((photo) =>
      uploadPhoto(context, buildNextChild(`${project.orgId}-${photo[0]}`), photo),
    ),
    // The fence is narrated in its walkthrough.
    ...(jobsite.projectName === 'fence'
      ? []
      : [uploadVoiceNote(context, buildNextChild(`${project.id}-narration`), jobsite.projectName)]),
  ]);
  const measurements = jobsite.measurements.map(([label, value, unit]): Measurement => {
    const base = buildNextChild(`${project.id}-${kebabCase(label)}`);
    return { ...base, captureId: base.id, label, value, unit };
  });
  const measurementCaptures = measurements.map((measurement) =>
    buildCapture({
      ...buildChildOf(project),
      id: measurement.captureId,
      createdAt: measurement.createdAt,
      kind: 'measurement',
    }),
  );
  await saveDocuments(context.db, 'captures', [...media, ...measurementCaptures]);
  await saveDocuments(context.db, 'measurements', measurements);
}

export async function seedCaptures(context: SeedContext): Promise<void> {
  await Promise.all(DEMO_JOBSITES.map((jobsite) => seedJobsite(context, jobsite)));
  await seedFenceMedia(context);
}
