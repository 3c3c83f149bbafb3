import type { EpochMs } from '@gablebid/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { chunk, remove } from 'es-toolkit';

import { hasEffect, type Write } from './writes';

const MAX_BATCH_WRITE_COUNT = 200;

/** One atomic batch of writes. `id` also names its idempotency record. */
export interface Operation {
  id: string;
  /** Describes the change to the user, such as "Edit Maple Street roof". */
  label: string;
  createdAt: EpochMs;
  writes: Write[];
}

export interface FailedOperation extends Operation {
  /** A Firestore error code. */
  errorCode: string;
}

export interface OutboxState {
  pending: Operation[];
  failed: FailedOperation[];
}

export function buildOperations(
  label: string,
  writes: Write[],
  createId: () => string,
): Operation[] {
  return chunk(writes.filter(hasEffect), MAX_BATCH_WRITE_COUNT).map((batchWrites) => ({
    id: createId(),
    label,
    createdAt: Date.now(),
    writes: batchWrites,
  }));
}

const initialState: OutboxState = { pending: [], failed: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueOperations(state, { payload }: PayloadAction<Operation[]>) {
      state.pending.push(...payload);
    },
    /** `unobservedWrites` are those that no live listener will deliver; the cache applies them. */
    acknowledgeOperation(
      state,
      { payload }: PayloadAction<{ id: string; unobservedWrites: Write[] }>,
    ) {
      remove(state.pending, ({ id }) => id === payload.id);
    },
    failOperation(state, { payload }: PayloadAction<FailedOperation>) {
      remove(state.pending, ({ id }) => id === payload.id);
      state.failed.push(payload);
    },
    retryOperations(state, { payload: ids }: PayloadAction<string[]>) {
      state.pending.push(...remove(state.failed, ({ id }) => ids.includes(id)));
    },
    discardOperations(state, { payload: ids }: PayloadAction<string[]>) {
      remove(state.failed, ({ id }) => ids.includes(id));
    },
  },
});

export const {
  enqueueOperations,
  acknowledgeOperation,
  failOperation,
  retryOperations,
  discardOperations,
} = outboxSlice.actions;
