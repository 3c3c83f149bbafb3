import type { EpochMs } from '@gablebid/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { chunk, partition } from 'es-toolkit';

import { retryUpload } from './uploadsSlice';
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
  /** The latest operations handed to Firestore. While pending, they may or may not be committed. */
  sentOperationIds: string[];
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

export function hasCreateOf(operation: Operation, documentId: string): boolean {
  return operation.writes.some(({ type, id }) => type === 'create' && id === documentId);
}

function requeueFailed(state: OutboxState, isRetried: (operation: Operation) => boolean): void {
  const [retried, remaining] = partition(state.failed, isRetried);
  state.pending.push(...retried);
  state.failed = remaining;
}

/** A refused create stays visible; deleting the document must remove it for good. */
function dropFailedWritesOfDeleted(state: OutboxState, operations: Operation[]): void {
  const deletes = operations
    .flatMap(({ writes }) => writes)
    .filter(({ type }) => type === 'delete');
  if (deletes.length === 0 || state.failed.length === 0) return;
  const deletedIds = new Set(deletes.map(({ id }) => id));
  for (const operation of state.failed) {
    operation.writes = operation.writes.filter(({ id }) => !deletedIds.has(id));
  }
  state.failed = state.failed.filter(({ writes }) => writes.length > 0);
}

const initialState: OutboxState = { pending: [], failed: [], sentOperationIds: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueOperations(state, { payload: operations }: PayloadAction<Operation[]>) {
      dropFailedWritesOfDeleted(state, operations);
      state.pending.push(...operations);
    },
    markOperationsSent(state, { payload: ids }: PayloadAction<string[]>) {
      state.sentOperationIds = ids;
    },
    /** `unobservedWrites` are those that no live listener will deliver; the cache applies them. */
    acknowledgeOperation(
      state,
      { payload }: PayloadAction<{ id: string; unobservedWrites: Write[] }>,
    ) {
      state.pending = state.pending.filter(({ id }) => id !== payload.id);
    },
    failOperation(state, { payload }: PayloadAction<FailedOperation>) {
      state.pending = state.pending.filter(({ id }) => id !== payload.id);
      state.failed.push(payload);
    },
    retryOperations(state, { payload: ids }: PayloadAction<string[]>) {
      requeueFailed(state, ({ id }) => ids.includes(id));
    },
    /** Pass only failed operations, or pending ones that were never sent. */
    discardOperations(state, { payload: ids }: PayloadAction<string[]>) {
      state.pending = state.pending.filter(({ id }) => !ids.includes(id));
      state.failed = state.failed.filter(({ id }) => !ids.includes(id));
    },
  },
  extraReducers(builder) {
    builder.addCase(retryUpload, (state, { payload: captureId }) => {
      requeueFailed(state, ({ writes }) => writes.some(({ id }) => id === captureId));
    });
  },
});

export const {
  enqueueOperations,
  markOperationsSent,
  acknowledgeOperation,
  failOperation,
  retryOperations,
  discardOperations,
} = outboxSlice.actions;
