import { once } from 'es-toolkit';
import { toast } from 'sonner-native';

import { ActionButton } from './ActionButton';

const UNDO_DURATION_MS = 8000;

export function showUndoToast(message: string, undo: () => void): void {
  const handlePress = once(() => {
    toast.dismiss(toastId);
    undo();
  });
  const toastId = toast(message, {
    duration: UNDO_DURATION_MS,
    // At the top it would cover Back for its whole duration.
    position: 'bottom-center',
    // The library's own action has no accessibility role.
    action: <ActionButton label="Undo" variant="secondary" isCompact onPress={handlePress} />,
  });
}
