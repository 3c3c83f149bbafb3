import { FirebaseError } from 'firebase/app';
import {
  deleteField,
  doc,
  FieldPath,
  getDocFromServer,
  writeBatch,
  type Firestore,
  type WriteBatch,
} from 'firebase/firestore';

import type { Operation } from '@/store/outboxSlice';
import type { Write } from '@/store/writes';

const IDEMPOTENCY_RECORD_TTL_MS = 90 * 24 * 60 * 60 * 1000;

export type SendResult =
  { status: 'committed' } | { status: 'failed'; errorCode: string } | { status: 'unknown' };

function addToBatch(firestore: Firestore, batch: WriteBatch, write: Write): void {
  const reference = doc(firestore, write.collection, write.id);
  if (write.type === 'create') batch.set(reference, write.document);
  else if (write.type === 'update') batch.update(reference, write.fields);
  else if (write.type === 'delete') batch.delete(reference);
  else batch.update(reference, new FieldPath(write.field, write.key), write.value ?? deleteField());
}

/** Commits the operation with its idempotency record. It has no timeout: the SDK resends by itself. */
export async function sendOperation(
  firestore: Firestore,
  userId: string,
  operation: Operation,
): Promise<SendResult> {
  const record = doc(firestore, 'members', userId, 'operations', operation.id);
  try {
    const batch = writeBatch(firestore);
    batch.set(record, { expiresAt: new Date(Date.now() + IDEMPOTENCY_RECORD_TTL_MS) });
    for (const write of operation.writes) addToBatch(firestore, batch, write);
    await batch.commit();
    return { status: 'committed' };
  } catch (error) {
    // A batch that is resent after a lost acknowledgement is refused too; only the record tells.
    const errorCode = error instanceof FirebaseError ? error.code : 'invalid-argument';
    return getDocFromServer(record).then(
      (snapshot): SendResult =>
        snapshot.exists() ? { status: 'committed' } : { status: 'failed', errorCode },
      (): SendResult => ({ status: 'unknown' }),
    );
  }
}
