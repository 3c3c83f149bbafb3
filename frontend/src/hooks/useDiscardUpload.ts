import type { Capture } from '@gablebid/domain';

import { discardUpload } from '@/sync/uploads/discardUpload';

import { useServices } from './useServices';
import { useAppStore } from './useStore';

/** The function drops a capture's queue entry and local files, and resolves with true if the server never received it. */
export function useDiscardUpload(): (capture: Capture) => Promise<boolean> {
  const store = useAppStore();
  const { fileStorage } = useServices();
  return (capture) => discardUpload({ store, fileStorage }, capture);
}
