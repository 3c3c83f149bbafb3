import { capitalize, difference, groupBy, orderBy, uniqBy, without } from 'es-toolkit';

import { VARIANT_ATTRIBUTES } from './presets';
import { listChoiceNames, listVaryingAttributes } from './variant';
import type { Visualization } from './visualization';

/** The remaining variants of one request. */
export interface VariantGroup {
  requestId: string;
  baseCaptureId: string;
  /** What the variants have in common, such as "Siding · Paint · Matte". */
  title: string;
  prompt: string | null;
  variants: Visualization[];
}

/** Groups by request, newest first. */
export function groupVisualizations(visualizations: readonly Visualization[]): VariantGroup[] {
  const sortedVariants = orderBy(visualizations, ['createdAt', 'variantIndex'], ['desc', 'asc']);
  const variantsByRequestId = groupBy(sortedVariants, ({ requestId }) => requestId);
  return uniqBy(sortedVariants, ({ requestId }) => requestId).map((firstVariant) => {
    const { requestId, baseCaptureId, surface, label, prompt } = firstVariant;
    const variants = variantsByRequestId[requestId] ?? [];
    const sharedAttributes = difference(VARIANT_ATTRIBUTES, listVaryingAttributes(variants));
    const sharedNames = without(listChoiceNames(firstVariant, sharedAttributes), label);
    const title = [capitalize(surface), ...sharedNames].join(' · ');
    return { requestId, baseCaptureId, title, prompt, variants };
  });
}
