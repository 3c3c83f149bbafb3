import type { FieldPatch } from '@gablebid/domain';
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

/** Alternating paths and values. A dotted string cannot name a key that contains a slash. */
function buildUpdateArguments(patches: FieldPatch[]): [FieldPath, unknown, ...unknown[]] {
  return patches.flatMap(({ path, value = deleteField() }) => [new FieldPath(...path), value]) as [
    FieldPath,
    unknown,
  ];
}

function addToBatch(firestore: Firestore, batch: WriteBatch, write: Write): void {
  const reference = doc(firestore, write.collection, write.id);
  if (write.type === 'create') batch.set(reference, write.document);
  else if (write.type === 'update') batch.update(reference, write.fields);
  else if (write.type === 'delete') batch.delete(reference);
  else batch.update(reference, ...buildUpdateArguments(write.patches));
}

/** Commits the operation with its idempotency record. It has no timeout: the SDK resends by itself. */
export async function sendOperation(
  firestore: Firestore,
  userId: string,
  operation: Operation,
): Promise<'committed' | 'failed' | 'unknown'> {
  const record = doc(firestore, 'members', userId, 'operations', operation.id);
  try {
    const batch = writeBatch(firestore);
    batch.set(record, { expiresAt: new Date(Date.now() + IDEMPOTENCY_RECORD_TTL_MS) });
    for (const write of operation.writes) addToBatch(firestore, batch, write);
    await batch.commit();
    return 'committed';
  } catch (error) {
    console.info(`Committing operation ${operation.id} failed: ${String(error)}`);
    // A batch that is resent after a lost acknowledgement is refused too, but its record exists.
    return getDocFromServer(record).then(
      (snapshot) => (snapshot.exists() ? 'committed' : 'failed'),
      () => 'unknown',
    );
  }
}
