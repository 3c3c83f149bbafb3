import { AppError } from '@gablebid/domain';

import type { AppStore } from '@/store/createStore';

const STALL_TIMEOUT_MS = 20_000;

/**
 * Resolves when every queued operation is committed or failed, so that a callable sees the member's
 * edits. Rejects with `offline` when the outbox stops making progress.
 */
export async function waitForOutbox(store: AppStore): Promise<void> {
  const [operation] = store.getState().outbox.pending;
  if (!operation) return;
  await waitForOperation(store, operation.id);
  // The outbox is read again, because a later update may have replaced the operation.
  await waitForOutbox(store);
}

function waitForOperation(store: AppStore, operationId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    function resolveIfSent(): void {
      if (store.getState().outbox.pending.some(({ id }) => id === operationId)) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }

    const unsubscribe = store.subscribe(resolveIfSent);
    const timer = setTimeout(() => {
      unsubscribe();
      reject(
        new AppError(
          'offline',
          `Operation ${operationId} was not sent within ${STALL_TIMEOUT_MS} ms.`,
        ),
      );
    }, STALL_TIMEOUT_MS);
    resolveIfSent();
  });
}
