import { getNextVersion, type OrganizationChild } from '@gablebid/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { queryProjectChildren, readQuery } from '../database';

/** Write the result in the same `transaction`, so that no two estimates share a version. */
export async function readNextVersion(
  db: Firestore,
  project: OrganizationChild,
  transaction: Transaction,
): Promise<number> {
  const estimates = await readQuery(queryProjectChildren(db, 'estimates', project), transaction);
  return getNextVersion(estimates);
}
