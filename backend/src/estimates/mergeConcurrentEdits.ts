import { reconcileLines, type Estimate } from '@gablebid/domain';
import { orderBy, retry } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../database';
import { queryLineItems } from './queryLineItems';

const MAX_RETRY_COUNT = 10;

async function writeReconciledLines(db: Firestore, estimateId: string): Promise<void> {
  const snapshot = await getCollection(db, 'estimates').doc(estimateId).get();
  const draft = snapshot.data();
  if (draft?.status !== 'draft') return;
  const { docs } = await queryLineItems(db, draft).get();
  // The duplicate that arrived last is kept, because its phone may still be sending edits of it.
  const lineSnapshots = orderBy(docs, [({ createTime }) => createTime.valueOf()], ['desc']);
  const { updates, deletedLines } = reconcileLines(
    draft.scopeItems,
    lineSnapshots.map((lineSnapshot) => lineSnapshot.data()),
  );
  if (updates.length + deletedLines.length === 0) return;

  const batch = db.batch();
  const collection = getCollection(db, 'lineItems');
  for (const { id } of deletedLines) batch.delete(collection.doc(id));
  for (const { lineItem, changes } of updates) batch.update(collection.doc(lineItem.id), changes);
  // Every edit writes the estimate, so this precondition detects one without a transaction's locks.
  const precondition = { lastUpdateTime: snapshot.updateTime };
  await batch.update(snapshot.ref, { updatedAt: draft.updatedAt }, precondition).commit();
}

/** Removes the duplicate lines and stale quantities that concurrent edits of a draft's scope leave. */
export async function mergeConcurrentEdits(db: Firestore, estimate: Estimate): Promise<void> {
  if (Object.keys(estimate.scopeItems).length === 0) return;
  await retry(() => writeReconciledLines(db, estimate.id), MAX_RETRY_COUNT);
}
