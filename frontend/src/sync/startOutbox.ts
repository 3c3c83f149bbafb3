import { delay } from 'es-toolkit';

import {
  acknowledgeOperation,
  failOperation,
  markOperationSent,
  type Operation,
} from '@/store/outboxSlice';
import { selectIsScopeLive, selectIsServerReachable } from '@/store/syncSelectors';

import { sendOperation } from './sendOperation';
import { RETRY_DELAY_MS, type StopFunction, type SyncContext } from './syncContext';

/** Sends pending operations one at a time, in order, while the server is reachable. */
export function startOutbox({ store, firebase, user, signal }: SyncContext): StopFunction {
  let isSending = false;

  async function processOperation(operation: Operation): Promise<void> {
    store.dispatch(markOperationSent(operation.id));
    const result = await sendOperation(firebase.firestore, user.uid, operation);
    if (result.status === 'committed') {
      const unobservedWrites = operation.writes.filter(
        (write) => !selectIsScopeLive(store.getState(), write),
      );
      store.dispatch(acknowledgeOperation({ id: operation.id, unobservedWrites }));
    } else if (result.status === 'failed') {
      store.dispatch(failOperation({ ...operation, errorCode: result.errorCode }));
    } else {
      await delay(RETRY_DELAY_MS);
    }
  }

  function sendNextOperation(): void {
    const [operation] = store.getState().outbox.pending;
    if (!operation || isSending || signal.aborted || !selectIsServerReachable(store.getState())) {
      return;
    }
    isSending = true;
    void processOperation(operation).finally(() => {
      isSending = false;
      sendNextOperation();
    });
  }

  return store.subscribe(sendNextOperation);
}
