import { once } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { spacing } from '@/theme';

import { ActionButton } from '../ActionButton';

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
    styles,
    // The library's own action has no accessibility role.
    action: <ActionButton label={label} variant="secondary" isCompact onPress={handlePress} />,
  });
  return toastId;
}

export function showUndoToast(message: string, undo: () => void): void {
  showActionToast(message, 'Undo', undo);
}

const styles = StyleSheet.create({
  toast: { paddingVertical: spacing.sm },
  textContainer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  buttons: { marginTop: 0 },
});
