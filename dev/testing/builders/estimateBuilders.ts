import type { Estimate, EstimateContent, LineItem, Project } from '@gablebid/domain';

import { buildChildOf, buildEstimate, buildLineItem } from './coreBuilders';

/** An estimate of `project` with one line per entry of `lines`, in that order. */
export function buildEstimateWithLines(
  project: Project,
  lines: Partial<LineItem>[],
  estimateFields: Partial<Estimate> = {},
): EstimateContent {
  const estimate = buildEstimate({ ...buildChildOf(project), ...estimateFields });
  const lineItems = lines.map((fields, sort) =>
    buildLineItem({ ...buildChildOf(project), estimateId: estimate.id, sort, ...fields }),
  );
  return { estimate, lineItems };
}

/** Lines named "Item 1", "Item 2" and so on, with varied prices, in sections of ten. */
export function buildNumberedLines(lineCount: number): Partial<LineItem>[] {
  return Array.from({ length: lineCount }, (_, index) => ({
    description: `Item ${index + 1}`,
    section: `Room ${Math.floor(index / 10) + 1}`,
    qty: 1 + (index % 37) * 2.25,
    unitPriceCents: 85 + index * 131,
    markupPct: (index % 7) * 7.5,
  }));
}
