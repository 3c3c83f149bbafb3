import type { CollectionName } from '@gablebid/domain';
import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';

import { applyWrite } from './applyWrite';
import { acknowledgeOperation } from './outboxSlice';
import type { DocumentsById, Scope } from './writes';

/** The last known server state of one collection. */
export interface CollectionCache {
  scopes: Record<string, DocumentsById>;
}

export const replaceScope = createAction<Scope & { documents: DocumentsById }>(
  'cache/replaceScope',
);

/** Drops the cached children of the projects with these ids. */
export const evictProjects = createAction<string[]>('cache/evictProjects');

export function createCollectionReducer(collection: CollectionName): Reducer<CollectionCache> {
  return createReducer<CollectionCache>({ scopes: {} }, (builder) => {
    builder.addCase(replaceScope, ({ scopes }, { payload }) => {
      if (payload.collection === collection) scopes[payload.scopeId] = payload.documents;
    });
    builder.addCase(evictProjects, ({ scopes }, { payload: projectIds }) => {
      for (const projectId of projectIds) delete scopes[projectId];
    });
    builder.addCase(acknowledgeOperation, ({ scopes }, { payload }) => {
      for (const write of payload.unobservedWrites) {
        if (write.collection === collection) applyWrite((scopes[write.scopeId] ??= {}), write);
      }
    });
  });
}
