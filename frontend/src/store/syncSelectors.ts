import type { Capture, CollectionName, UploadState } from '@gablebid/domain';
import { createSelector } from '@reduxjs/toolkit';
import { partition } from 'es-toolkit';

import type { RootState } from './createStore';
import { selectCachedScope } from './documentSelectors';
import { hasUploadFailed } from './uploadsSlice';
import { getScopeKey, ORGANIZATION_SCOPE, type Scope } from './writes';

export function selectIsScopeLive(state: RootState, scope: Scope): boolean {
  return state.connection.liveScopes[getScopeKey(scope)] ?? false;
}

/** True while a server snapshot is current, which is a stronger condition than being online. */
export function selectIsServerReachable(state: RootState): boolean {
  return (
    state.connection.isOnline &&
    selectIsScopeLive(state, { collection: 'organizations', scopeId: ORGANIZATION_SCOPE })
  );
}

export function selectIsScopeLoading(state: RootState, scope: Scope): boolean {
  return state.connection.isOnline && !selectCachedScope(state, scope);
}

const selectFailedDocumentPaths = createSelector(
  (state: RootState) => state.outbox.failed,
  (operations) =>
    new Set(
      operations.flatMap(({ writes }) => writes.map(({ collection, id }) => `${collection}/${id}`)),
    ),
);

export function selectHasFailedWrite(
  state: RootState,
  collection: CollectionName,
  id: string,
): boolean {
  return selectFailedDocumentPaths(state).has(`${collection}/${id}`);
}

/** Combines the stored state with this device's upload queue. */
export function selectUploadState(state: RootState, capture: Capture): UploadState {
  const upload = state.uploads.queue[capture.id];
  if (!upload) return capture.uploadState;
  if (hasUploadFailed(upload)) return 'failed';
  return capture.id in state.uploads.progress ? 'uploading' : 'queued';
}

export const selectSyncCounts = createSelector(
  [(state: RootState) => state.outbox, (state: RootState) => state.uploads.queue],
  (outbox, queue) => {
    const [failedUploads, pendingUploads] = partition(Object.values(queue), hasUploadFailed);
    return {
      pendingCount: outbox.pending.length + pendingUploads.length,
      failedCount: outbox.failed.length + failedUploads.length,
    };
  },
);
