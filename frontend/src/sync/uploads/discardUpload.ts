import type { Capture } from '@gablebid/domain';

import { discardOperations, listCreatedIds } from '@/store/outboxSlice';
import { dequeueUpload } from '@/store/uploadsSlice';

import type { SyncContext } from '../syncContext';
import { deleteLocalMedia } from './localMedia';

/** Drops a capture's queue entry and local files. Resolves with true if the server never received it. */
export async function discardUpload(
  { store, fileStorage }: Pick<SyncContext, 'store' | 'fileStorage'>,
  capture: Capture,
): Promise<boolean> {
  const { pending, failed, sentOperationIds } = store.getState().outbox;
  const uncommittedOperations = [
    ...failed,
    ...pending.filter(({ id }) => !sentOperationIds.includes(id)),
  ];
  const creation = uncommittedOperations.find((operation) =>
    listCreatedIds(operation).includes(capture.id),
  );
  if (creation) {
    // A measurement is created with its capture, and either may have been edited since.
    const createdIds = listCreatedIds(creation);
    const relatedOperations = uncommittedOperations.filter(({ writes }) =>
      writes.some(({ id }) => createdIds.includes(id)),
    );
    store.dispatch(discardOperations(relatedOperations.map(({ id }) => id)));
  }
  store.dispatch(dequeueUpload(capture.id));
  await deleteLocalMedia(fileStorage, [capture]);
  return creation !== undefined;
}
