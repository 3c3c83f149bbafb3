import type { EpochMs, ProjectChild } from '../core';
import type { VisualizationRequest } from './contracts';
import { PAINT_MATERIAL, SURFACE_PRESETS, type Surface, type VisualizationScope } from './presets';
import { buildVariantLabel, type Variant } from './variant';

export const PREVIEW_NOTICE = 'AI preview. Real colors and materials may differ.';

export interface Visualization extends ProjectChild, Variant {
  /** Shared by the variants that were requested together. */
  requestId: string;
  variantIndex: number;
  baseCaptureId: string;
  maskId: string | null;
  scope: VisualizationScope;
  surface: Surface;
  /** Names the variant's choice, such as "Slate blue". */
  label: string;
  prompt: string | null;
  resultKey: string | null;
  thumbnailKey: string | null;
  state: 'pending' | 'done' | 'failed';
  errorCode: string | null;
  /** A variant that is still `pending` at this time counts as failed. */
  deadlineAt: EpochMs;
  /** Only the attempt with this number may record a result. */
  attemptNumber: number;
  isSaved: boolean;
  /** The customer's choice, shown in proposals. At most one per base photo. */
  isChosen: boolean;
}

export function buildPendingVisualizations(
  { variants, ...sharedFields }: VisualizationRequest,
  createProjectChild: (variantIndex: number) => ProjectChild,
  deadlineAt: EpochMs,
): Visualization[] {
  return variants.map((variant, variantIndex) => ({
    ...createProjectChild(variantIndex),
    ...sharedFields,
    ...variant,
    variantIndex,
    label: buildVariantLabel(variant, variants),
    resultKey: null,
    thumbnailKey: null,
    state: 'pending',
    errorCode: null,
    deadlineAt,
    attemptNumber: 1,
    isSaved: false,
    isChosen: false,
  }));
}

/** The color of a variant that only repaints its surface, which on a marked area needs no model. */
export function findPaintHex({
  surface,
  colorHex,
  material,
  style,
  prompt,
}: Visualization): string | null {
  const isPaint = material
    ? material === PAINT_MATERIAL.name
    : SURFACE_PRESETS[surface].material.includes(PAINT_MATERIAL);
  return isPaint && !style && !prompt ? colorHex : null;
}
