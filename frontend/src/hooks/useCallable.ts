import type { CallableName, CallableOutput, CallableRequestData } from '@gablebid/domain';
import { useCallback } from 'react';

import { callFunction } from '@/api/callFunction';

import { useServices } from './useServices';

/** The returned function rejects with an AppError. */
export function useCallable<Name extends CallableName>(
  name: Name,
): (data: CallableRequestData<Name>) => Promise<CallableOutput<Name>> {
  const { functions } = useServices().firebase;
  return useCallback((data) => callFunction(functions, name, data), [functions, name]);
}
