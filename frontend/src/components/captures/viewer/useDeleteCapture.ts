import { AppError, type Capture } from '@gablebid/domain';

import { useCallable } from '@/hooks/useCallable';
import { useDiscardUpload } from '@/hooks/useDiscardUpload';
import { useAppStore } from '@/hooks/useStore';
import { selectCachedScope } from '@/store/documentSelectors';

/** Returns a function that deletes a capture. One that never left this phone needs no connection. */
export function useDeleteCapture(): (capture: Capture) => Promise<void> {
  const store = useAppStore();
  const deleteOnServer = useCallable('deleteCapture');
  const discardUpload = useDiscardUpload();

  return async function deleteCapture(capture) {
    const captureId = capture.id;
    const state = store.getState();
    const isOnServer = selectCachedScope(state, {
      collection: 'captures',
      scopeId: capture.projectId,
    })?.[captureId];
    if (isOnServer) {
      if (!state.connection.isOnline) {
        throw new AppError('offline', `captureId ${captureId} is on the server.`);
      }
      // The server goes first, so that a failed request leaves an unsent file on the phone.
      await deleteOnServer({ captureId });
      await discardUpload(capture);
    } else if (!(await discardUpload(capture))) {
      await deleteOnServer({ captureId });
    }
  };
}
