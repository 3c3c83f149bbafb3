import { reconcileLines, type Estimate } from '@gablebid/domain';
import { orderBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, readQuery } from '../database';
import { queryLineItems } from './queryLineItems';

/** Reads without a transaction, whose locks would delay a member's next edit. */
async function hasConflicts(db: Firestore, estimate: Estimate): Promise<boolean> {
  if (estimate.status === 'final' || Object.keys(estimate.scopeItems).length === 0) return false;
  const lineItems = await readQuery(queryLineItems(db, estimate));
  const { updates, deletedLines } = reconcileLines(estimate.scopeItems, lineItems);
  return updates.length + deletedLines.length > 0;
}

/** Removes the duplicate lines and stale quantities that concurrent edits of a draft's scope leave. */
export async function mergeConcurrentEdits(db: Firestore, estimate: Estimate): Promise<void> {
  if (!(await hasConflicts(db, estimate))) return;
  await db.runTransaction(async (transaction) => {
    const draft = (await transaction.get(getCollection(db, 'estimates').doc(estimate.id))).data();
    if (draft?.status !== 'draft') return;
    const { docs } = await transaction.get(queryLineItems(db, draft));
    // The duplicate that arrived last is kept, because its phone may still be sending edits of it.
    const snapshots = orderBy(docs, [({ createTime }) => createTime.valueOf()], ['desc']);
    const { updates, deletedLines } = reconcileLines(
      draft.scopeItems,
      snapshots.map((snapshot) => snapshot.data()),
    );
    const collection = getCollection(db, 'lineItems');
    for (const { id } of deletedLines) transaction.delete(collection.doc(id));
    for (const { lineItem, changes } of updates)
      transaction.update(collection.doc(lineItem.id), changes);
  });
}
