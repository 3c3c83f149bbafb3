import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm, type Confirmation } from './overlays/ConfirmDialog';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the user leaves a screen with unsaved input. Call the result before leaving after a save. */
export function useDiscardGuard(isDirty: boolean, confirmation = DISCARD_CONFIRMATION): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleasedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isReleasedRef.current || (await confirm(confirmation))) navigation.dispatch(data.action);
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
