import { once } from 'es-toolkit';
import { toast } from 'sonner-native';

import { ActionButton } from './ActionButton';

const DURATION_MS = 8000;

export function showActionToast(
  message: string,
  label: string,
  onPress: () => void,
): string | number {
  const handlePress = once(() => {
    toast.dismiss(toastId);
    onPress();
  });
  const toastId = toast(message, {
    duration: DURATION_MS,
    // At the top it would cover Back for its whole duration.
    position: 'bottom-center',
    // The library's own action has no accessibility role.
    action: <ActionButton label={label} variant="secondary" isCompact onPress={handlePress} />,
  });
  return toastId;
}

export function showUndoToast(message: string, undo: () => void): void {
  showActionToast(message, 'Undo', undo);
}
