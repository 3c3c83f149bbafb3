import { pick } from 'es-toolkit';

import type { ProjectChild } from '../core';
import { ADJUSTMENT_FIELDS, buildDraftEstimate, type EstimateContent } from './estimate';

/** A new draft with the same content. `createChild` supplies the id and owner of each document. */
export function copyEstimate(
  { estimate, lineItems }: EstimateContent,
  createChild: () => ProjectChild,
): EstimateContent {
  const draft = {
    ...buildDraftEstimate(createChild(), estimate.taxPct),
    ...pick(estimate, [...ADJUSTMENT_FIELDS, 'scopeItems', 'lineLabels', 'generatedWork']),
  };
  return {
    estimate: draft,
    lineItems: lineItems.map((lineItem) => ({
      ...lineItem,
      ...createChild(),
      estimateId: draft.id,
    })),
  };
}
