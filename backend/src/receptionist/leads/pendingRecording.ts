import { buildOrganizationMediaPrefix, type EpochMs } from '@gablebid/domain';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { BackendContext } from '../../context';

/**
 * A recording that a call server uploads outside the organization's prefix. The server-only document
 * has no `orgId` field, so that it outlives a deleted organization until the recording is deleted too.
 */
export interface PendingRecording {
  ownerOrgId: string;
  /** The upload has one of these keys. */
  sourceKeys: string[];
  /** The destination, under the organization's prefix. */
  recordingKey: string;
  createdAt: EpochMs;
  nextCheckAt: EpochMs;
}

export function getPendingRecordings(db: Firestore): CollectionReference<PendingRecording> {
  return db.collection('pendingRecordings') as CollectionReference<PendingRecording>;
}

export function getPendingRecordingReference(
  db: Firestore,
  recordingKey: string,
): DocumentReference<PendingRecording> {
  return getPendingRecordings(db).doc(encodeURIComponent(recordingKey));
}

/** Returns the lead's `recordingKey`, which is `relativeKey` under the organization's prefix. */
export async function registerRecording(
  { db, getNow }: BackendContext,
  orgId: string,
  relativeKey: string,
  sourceKeys = [relativeKey],
): Promise<string> {
  const recordingKey = `${buildOrganizationMediaPrefix(orgId)}${relativeKey}`;
  const now = getNow();
  await getPendingRecordingReference(db, recordingKey).set({
    ownerOrgId: orgId,
    sourceKeys,
    recordingKey,
    createdAt: now,
    nextCheckAt: now,
  });
  return recordingKey;
}
