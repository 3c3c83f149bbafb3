import { buildMediaKey, type Capture, type Measurement } from '@gablebid/domain';
import sharp from 'sharp';

import type { ProjectContext } from './analysisRequests';
import { saveDocuments } from '../../seed/seedContext';
import { buildCapture, buildChildOf, buildMeasurement } from '../builders/coreBuilders';

export function createPlainJpeg(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

export async function saveCapture(
  { db, project }: ProjectContext,
  fields: Partial<Capture>,
): Promise<Capture> {
  const capture = buildCapture({ ...buildChildOf(project), ...fields });
  await saveDocuments(db, 'captures', [capture]);
  return capture;
}

export async function savePhoto(context: ProjectContext, jpeg?: Buffer): Promise<Capture> {
  const base = buildChildOf(context.project);
  const storageKey = buildMediaKey('captures', base, 'photo.jpg');
  await context.objectStore.putObject(storageKey, jpeg ?? (await createPlainJpeg()), 'image/jpeg');
  return saveCapture(context, { ...base, storageKey });
}

export function saveVoiceNote(context: ProjectContext, transcript: string): Promise<Capture> {
  return saveCapture(context, { kind: 'voice', transcript, transcriptState: 'done' });
}

export async function saveMeasurement(
  context: ProjectContext,
  fields: Partial<Measurement> = {},
): Promise<Measurement> {
  const capture = await saveCapture(context, { kind: 'measurement' });
  const measurement = buildMeasurement({
    ...buildChildOf(context.project),
    captureId: capture.id,
    ...fields,
  });
  await saveDocuments(context.db, 'measurements', [measurement]);
  return measurement;
}
