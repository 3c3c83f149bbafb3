import { reconcileLines, type Estimate } from '@gablebid/domain';
import { isEqual, orderBy, retry } from 'es-toolkit';
import { Filter, type Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../database';

const MAX_RETRY_COUNT = 10;

async function writeReconciledLines(db: Firestore, estimateId: string): Promise<void> {
  const snapshot = await getCollection(db, 'estimates').doc(estimateId).get();
  const draft = snapshot.data();
  if (draft?.status !== 'draft') return;
  const collection = getCollection(db, 'lineItems');
  // One query, so that a concurrent merge is seen either whole or not at all.
  const filters = ['estimateId', 'mergedEstimateId'].map((field) =>
    Filter.where(field, '==', draft.id),
  );
  const { docs } = await collection
    .where('orgId', '==', draft.orgId)
    .where(Filter.or(...filters))
    .get();
  // The copy that arrived last wins a conflict, as the last edit of a single line does.
  const lineSnapshots = orderBy(docs, [({ createTime }) => createTime.valueOf()], ['desc']);
  const { lineLabels, createdLines, updates, deletedLines } = reconcileLines({
    estimate: draft,
    lineItems: lineSnapshots.map((lineSnapshot) => lineSnapshot.data()),
  });
  const hasLineChanges = [createdLines, updates, deletedLines].flat().length > 0;
  if (!hasLineChanges && isEqual(lineLabels, draft.lineLabels)) return;

  const batch = db.batch();
  for (const lineItem of createdLines) {
    const reference = collection.doc();
    batch.create(reference, { ...lineItem, id: reference.id });
  }
  // Preconditions take no locks. The lines' detect a concurrent merge, and the estimate's any edit.
  const preconditionsById = new Map(
    docs.map(({ id, updateTime }) => [id, { lastUpdateTime: updateTime }]),
  );
  for (const { id } of deletedLines) batch.delete(collection.doc(id), preconditionsById.get(id));
  for (const { lineItem, changes } of updates) {
    batch.update(collection.doc(lineItem.id), changes, preconditionsById.get(lineItem.id));
  }
  await batch
    .update(snapshot.ref, { lineLabels }, { lastUpdateTime: snapshot.updateTime })
    .commit();
}

/** Makes a draft's lines agree with its scope items after concurrent edits. */
export async function mergeConcurrentEdits(db: Firestore, estimate: Estimate): Promise<void> {
  if (Object.keys(estimate.scopeItems).length === 0 && !estimate.lineLabels) return;
  await retry(() => writeReconciledLines(db, estimate.id), MAX_RETRY_COUNT);
}
