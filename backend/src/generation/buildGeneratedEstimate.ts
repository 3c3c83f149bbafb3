import {
  ADJUSTMENT_FIELDS,
  AppError,
  buildDraftEstimate,
  LIMITS,
  tryCalculateEstimateTotals,
  type Estimate,
  type EstimateContent,
} from '@gablebid/domain';
import { pick } from 'es-toolkit';

import type { PricedScope } from './priceScope';
import { createProjectChild } from '../ai/createProjectChild';
import type { AiContext } from '../ai/runAiRequest';

/** The Admin SDK bypasses firestore.rules, so the limits are checked here. */
function validateLimits({ scopeItems, lines }: PricedScope): void {
  const itemCount = Math.max(lines.length, Object.keys(scopeItems).length);
  if (itemCount === 0) {
    throw new AppError('no_work_identified', 'The answer has no scope item or custom line.');
  }
  if (itemCount > LIMITS.maxLineItemCount) {
    throw new AppError(
      'too_many_generated_lines',
      `itemCount ${itemCount} exceeds ${LIMITS.maxLineItemCount}.`,
    );
  }
  const oversizedLine = lines.find(({ qty }) => qty > LIMITS.maxQty);
  if (oversizedLine) {
    throw new AppError(
      'generated_qty_too_large',
      `qty ${oversizedLine.qty} exceeds ${LIMITS.maxQty}.`,
    );
  }
}

/** Builds the documents of a draft with stored totals. Its version is assigned when it is written. */
export function buildGeneratedEstimate(
  context: AiContext,
  pricedScope: PricedScope,
  carriedEstimate: Estimate | undefined,
): EstimateContent {
  validateLimits(pricedScope);
  const estimate = {
    ...buildDraftEstimate(createProjectChild(context), context.organization.taxPct),
    ...(carriedEstimate && pick(carriedEstimate, ADJUSTMENT_FIELDS)),
    scopeItems: pricedScope.scopeItems,
    generatedWork: { ...pricedScope.generatedWork, isCarriedOver: Boolean(carriedEstimate) },
  };
  const lineItems = pricedScope.lines.map((line, sort) => ({
    ...line,
    ...createProjectChild(context),
    estimateId: estimate.id,
    sort,
  }));
  const totals = tryCalculateEstimateTotals({ ...estimate, lineItems });
  if (!totals) throw new AppError('total_too_large', 'totalCents exceeds Number.MAX_SAFE_INTEGER.');
  return { estimate: { ...estimate, ...pick(totals, ['subtotalCents', 'totalCents']) }, lineItems };
}
