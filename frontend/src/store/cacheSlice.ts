import type { CollectionName } from '@gablebid/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { applyWrite } from './applyWrite';
import { acknowledgeOperation } from './outboxSlice';
import type { DocumentsById, Scope } from './writes';

/** The last known server state, by collection and scope id. */
export type CacheState = Partial<Record<CollectionName, Record<string, DocumentsById>>>;

const initialState: CacheState = {};

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    replaceScope(state, { payload }: PayloadAction<Scope & { documents: DocumentsById }>) {
      const scopes = (state[payload.collection] ??= {});
      scopes[payload.scopeId] = payload.documents;
    },
  },
  extraReducers(builder) {
    builder.addCase(acknowledgeOperation, (state, { payload }) => {
      for (const write of payload.unobservedWrites) {
        const scopes = (state[write.collection] ??= {});
        const documents = (scopes[write.scopeId] ??= {});
        applyWrite(documents, write);
      }
    });
  },
});

export const { replaceScope } = cacheSlice.actions;
