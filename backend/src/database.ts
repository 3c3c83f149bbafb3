import {
  AppError,
  type CollectionName,
  type Collections,
  type ProjectCollectionName,
} from '@gablebid/domain';
import { chunk } from 'es-toolkit';
import type { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { MemberContext } from './context';

const DELETE_BATCH_SIZE = 500;

export function getCollection<Name extends CollectionName>(
  db: Firestore,
  name: Name,
): CollectionReference<Collections[Name]> {
  return db.collection(name) as CollectionReference<Collections[Name]>;
}

export function queryProjectChildren<Name extends ProjectCollectionName>(
  db: Firestore,
  name: Name,
  project: { id: string; orgId: string },
): Query<Collections[Name]> {
  return getCollection(db, name)
    .where('orgId', '==', project.orgId)
    .where('projectId', '==', project.id);
}

export async function readQuery<Document>(
  query: Query<Document>,
  transaction?: Transaction,
): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((documentSnapshot) => documentSnapshot.data());
}

/** Reads a document of the caller's organization. Another organization's is reported as absent. */
export async function readOwnedDocument<Name extends CollectionName>(
  { db, member }: MemberContext,
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<Collections[Name]> {
  const reference = getCollection(db, name).doc(id);
  const document = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!document || document.orgId !== member.orgId) {
    throw new AppError('not_found', `${name}/${id} does not exist in orgId ${member.orgId}.`);
  }
  return document;
}

/** Deletes in batches, so it can be interrupted and run again. */
export async function deleteQueryResults(query: Query<unknown>): Promise<void> {
  const { docs } = await query.select().get();
  for (const snapshots of chunk(docs, DELETE_BATCH_SIZE)) {
    const batch = query.firestore.batch();
    for (const snapshot of snapshots) batch.delete(snapshot.ref);
    await batch.commit();
  }
}
