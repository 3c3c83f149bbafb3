import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore, RootState } from '@/store/createStore';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}
