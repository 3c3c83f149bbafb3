import { delay, zip } from 'es-toolkit';

import {
  acknowledgeOperation,
  failOperation,
  markOperationsSent,
  type Operation,
} from '@/store/outboxSlice';
import { selectIsScopeLive, selectIsServerReachable } from '@/store/syncSelectors';

import { sendOperation } from './sendOperation';
import { RETRY_DELAY_MS, type StopFunction, type SyncContext } from './syncContext';

// The SDK keeps this many batches in flight on one ordered stream, so they share a round trip.
const MAX_IN_FLIGHT_COUNT = 10;

/** Sends pending operations in order while the server is reachable. */
export function startOutbox({ store, firebase, user, signal }: SyncContext): StopFunction {
  let isSending = false;

  async function processOperations(operations: Operation[]): Promise<void> {
    store.dispatch(markOperationsSent(operations.map(({ id }) => id)));
    const sends = operations.map((operation) =>
      sendOperation(firebase.firestore, user.uid, operation),
    );
    for (const [operation, send] of zip(operations, sends)) {
      const result = await send;
      if (result.status === 'committed') {
        const unobservedWrites = operation.writes.filter(
          (write) => !selectIsScopeLive(store.getState(), write),
        );
        store.dispatch(acknowledgeOperation({ id: operation.id, unobservedWrites }));
      } else if (result.status === 'failed') {
        store.dispatch(failOperation({ ...operation, errorCode: result.errorCode }));
      } else {
        // The later operations stay queued too, so that the outbox empties only from its head.
        await Promise.all([...sends, delay(RETRY_DELAY_MS)]);
        return;
      }
    }
  }

  function sendNextOperations(): void {
    if (isSending || signal.aborted || !selectIsServerReachable(store.getState())) return;
    const operations = store.getState().outbox.pending.slice(0, MAX_IN_FLIGHT_COUNT);
    if (operations.length === 0) return;
    isSending = true;
    void processOperations(operations).finally(() => {
      isSending = false;
      sendNextOperations();
    });
  }

  return store.subscribe(sendNextOperations);
}
