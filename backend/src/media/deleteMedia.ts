import type { BackendContext } from '../context';

// Exceeds the lifetime of an upload URL plus the duration of a slow transfer.
const TOMBSTONE_TTL_MS = 24 * 60 * 60 * 1000;

export interface MediaTombstone {
  /** The Firestore path of the deleted document that owned the objects. */
  ownerPath: string;
  prefix: string;
  expiresAt: Date;
}

/**
 * Deletes the objects under `prefix`, and schedules a second deletion: a signed URL cannot be revoked,
 * so a running upload can still store its object. The TTL policy deletes the tombstone, which triggers
 * `deleteLateUploads`.
 */
export async function deleteMedia(
  { db, objectStore, getNow }: BackendContext,
  ownerPath: string,
  prefix: string,
): Promise<void> {
  const tombstone: MediaTombstone = {
    ownerPath,
    prefix,
    expiresAt: new Date(getNow() + TOMBSTONE_TTL_MS),
  };
  await db.collection('mediaTombstones').add(tombstone);
  await objectStore.deleteByPrefix(prefix);
}

/** Keeps the objects if the owner exists, because its deletion was interrupted or its id was reused. */
export async function deleteLateUploads(
  { db, objectStore }: BackendContext,
  { ownerPath, prefix }: MediaTombstone,
): Promise<void> {
  if (!(await db.doc(ownerPath).get()).exists) await objectStore.deleteByPrefix(prefix);
}
