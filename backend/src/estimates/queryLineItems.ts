import type { Estimate, LineItem } from '@gablebid/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { getCollection } from '../database';

export function queryLineItems(db: Firestore, estimate: Estimate): Query<LineItem> {
  return getCollection(db, 'lineItems')
    .where('orgId', '==', estimate.orgId)
    .where('estimateId', '==', estimate.id);
}
