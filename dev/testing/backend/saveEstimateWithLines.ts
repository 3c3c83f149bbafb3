import type { Estimate, EstimateContent, LineItem, Project } from '@gablebid/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { saveDocuments } from '../../seed/seedContext';
import { buildEstimateWithLines } from '../builders/estimateBuilders';

/** For handler tests and benchmarks; screen tests use `renderEstimate`. */
export async function saveEstimateWithLines(
  { db, project }: { db: Firestore; project: Project },
  lines: Partial<LineItem>[],
  estimateFields: Partial<Estimate> = {},
): Promise<EstimateContent> {
  const content = buildEstimateWithLines(project, lines, estimateFields);
  await saveDocuments(db, 'lineItems', content.lineItems);
  await saveDocuments(db, 'estimates', [content.estimate]);
  return content;
}
