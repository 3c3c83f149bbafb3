import { randomUUID } from 'node:crypto';

import { runAiRequest } from '@gablebid/backend/src/ai/runAiRequest';
import type { BackendContext, MemberContext } from '@gablebid/backend/src/context';
import { queryProjectChildren, readQuery } from '@gablebid/backend/src/database';
import { generateVisualizations } from '@gablebid/backend/src/visualizations/generateVisualizations';
import { retryVisualization } from '@gablebid/backend/src/visualizations/retryVisualization';
import {
  buildMediaKey,
  COLOR_PRESETS,
  type Capture,
  type Mask,
  type Visualization,
  type VisualizationRequest,
} from '@gablebid/domain';
import { sortBy } from 'es-toolkit';
import sharp from 'sharp';

import { createProjectContext } from './backendContext';
import { saveDocuments } from '../../seed/seedContext';
import { buildCapture, buildChildOf } from '../builders/coreBuilders';
import {
  buildMask,
  buildPaintVariant,
  buildVisualizationRequest,
} from '../builders/visualizationBuilders';

interface VisualizationFixture {
  context: MemberContext;
  photo: Capture;
  mask: Mask;
  /** Requests `variantCount` siding colors, and resolves with the project's variants afterwards. */
  generateVariants: (
    variantCount: number,
    fields?: Partial<VisualizationRequest>,
  ) => Promise<Visualization[]>;
  retryVariant: (visualizationId: string) => Promise<unknown>;
  listVariants: () => Promise<Visualization[]>;
}

export function createSolidImage(background: string, width = 160, height = 120): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

/** A project with one uploaded photo and a mask on it. */
export async function createVisualizationFixture({
  photoFile,
  ...overrides
}: Partial<BackendContext> & { photoFile?: Buffer } = {}): Promise<VisualizationFixture> {
  const context = await createProjectContext(overrides);
  const { db, project } = context;
  const owner = buildChildOf(project);
  const storageKey = buildMediaKey('captures', owner, 'photo.jpg');
  const photo = buildCapture({ ...owner, storageKey });
  const mask = buildMask({ ...buildChildOf(project), captureId: photo.id });
  await context.objectStore.putObject(
    storageKey,
    photoFile ?? (await createSolidImage('tan')),
    'image/jpeg',
  );
  await Promise.all([saveDocuments(db, 'captures', [photo]), saveDocuments(db, 'masks', [mask])]);

  async function listVariants(): Promise<Visualization[]> {
    return sortBy(await readQuery(queryProjectChildren(db, 'visualizations', project)), [
      'createdAt',
      'variantIndex',
    ]);
  }

  return {
    context,
    photo,
    mask,
    listVariants,
    async generateVariants(variantCount, fields) {
      const variants = COLOR_PRESETS.siding.slice(0, variantCount).map(buildPaintVariant);
      const request = buildVisualizationRequest({
        projectId: project.id,
        baseCaptureId: photo.id,
        variants,
        ...fields,
      });
      await runAiRequest(context, 'generateVisualizations', request, generateVisualizations);
      return listVariants();
    },
    retryVariant(visualizationId) {
      const input = { requestId: randomUUID(), projectId: project.id, visualizationId };
      return runAiRequest(context, 'retryVisualization', input, retryVisualization);
    },
  };
}
