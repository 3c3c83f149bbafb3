import type { User } from 'firebase/auth';

import type { Services } from '@/services/services';
import type { AppStore } from '@/store/createStore';

export interface SyncContext extends Pick<
  Services,
  'firebase' | 'mediaStore' | 'fileStorage' | 'networkMonitor'
> {
  store: AppStore;
  user: User;
  createId: () => string;
}

export type StopFunction = () => void;

export const RETRY_DELAY_MS = 3000;
