import { sortEstimates, tryCalculateEstimateTotals, type Estimate } from '@gablebid/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';
import { getCollection, queryProjectChildren, readQuery } from '../database';
import { queryLineItems } from './queryLineItems';

async function readTotalCents(db: Firestore, estimate: Estimate): Promise<number | null> {
  if (estimate.status === 'final') return estimate.totalCents;
  const lineItems = await readQuery(queryLineItems(db, estimate));
  if (lineItems.length === 0) return null;
  return tryCalculateEstimateTotals({ ...estimate, lineItems })?.totalCents ?? null;
}

/** Stores the total of the newest version in the project's summary. A deleted project is skipped. */
export async function updateProjectTotal(
  { db, getNow }: BackendContext,
  projectId: string,
): Promise<void> {
  const reference = getCollection(db, 'projects').doc(projectId);
  await db.runTransaction(async (transaction) => {
    const project = (await transaction.get(reference)).data();
    if (!project) return;
    // The project's lock orders concurrent triggers. The other reads take no lock, so that they
    // never delay a member's edit; that edit starts another trigger.
    const estimates = await readQuery(queryProjectChildren(db, 'estimates', project));
    const [newestEstimate] = sortEstimates(estimates);
    // A phone's clock can be ahead.
    const editedAt = Math.min(getNow(), Math.max(...estimates.map(({ updatedAt }) => updatedAt)));
    transaction.update(reference, {
      'summary.totalCents': newestEstimate ? await readTotalCents(db, newestEstimate) : null,
      updatedAt: Math.max(project.updatedAt, editedAt),
    });
  });
}
