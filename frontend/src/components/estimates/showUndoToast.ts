import { once } from 'es-toolkit';
import { toast } from 'sonner-native';

const UNDO_DURATION_MS = 8000;

export function showUndoToast(message: string, undo: () => void): void {
  const toastId = toast(message, {
    duration: UNDO_DURATION_MS,
    action: {
      label: 'Undo',
      onClick: once(() => {
        toast.dismiss(toastId);
        undo();
      }),
    },
  });
}
