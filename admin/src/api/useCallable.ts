import type { CallableName, CallableOutput, CallableRequestData } from '@gablebid/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { callFunction } from './callFunction';
import { useFirebase } from './useFirebase';
import { OVERVIEW_QUERY_KEY } from './useOverview';

/**
 * Calls a function, then `onSuccess`, and stays pending until the overview is refreshed. A refusal
 * refreshes it too, because its usual cause is a change by another admin.
 */
export function useCallable<Name extends CallableName>(
  name: Name,
  onSuccess?: (input: CallableRequestData<Name>) => void,
): UseMutationResult<CallableOutput<Name>, Error, CallableRequestData<Name>> {
  const { functions } = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callFunction(functions, name, input),
    onSuccess: (_output, input) => onSuccess?.(input),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [OVERVIEW_QUERY_KEY] }),
  });
}
