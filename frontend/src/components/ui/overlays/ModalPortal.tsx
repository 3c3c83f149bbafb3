import { without } from 'es-toolkit';
import {
  createContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { InertView } from './InertView';
import { useBackPress } from '../useBackPress';

/** The ids of the open modals, with the topmost last. */
const ModalStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(
  null,
);

/**
 * Renders the modals of one screen. It hides what they cover from screen readers, because `View`
 * ignores `aria-modal`, and `accessibilityViewIsModal` applies only to siblings on iOS.
 */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const [modalIds, setModalIds] = useState<string[]>([]);
  return (
    <ModalStackContext value={[modalIds, setModalIds]}>
      <Portal.Host>
        <InertView isInert={modalIds.length > 0}>{children}</InertView>
      </Portal.Host>
    </ModalStackContext>
  );
}

interface ModalPortalProps {
  /** Handles Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  testID?: string;
  children: ReactNode;
}

/** Covers the screen while mounted. */
export function ModalPortal({ onRequestClose, testID, children }: ModalPortalProps): ReactNode {
  const modalId = useId();
  const [modalIds, setModalIds] = useRequiredContext(ModalStackContext, 'ModalStackContext');
  useBackPress(onRequestClose);

  // A layout effect runs before the portal mounts `children`, so it does not undo their autoFocus.
  useLayoutEffect(() => {
    // A sheet avoids only a keyboard that its own field opened, and would open behind any other.
    Keyboard.dismiss();
    setModalIds((ids) => [...ids, modalId]);
    return () => setModalIds((ids) => without(ids, modalId));
  }, [modalId, setModalIds]);

  return (
    <Portal>
      <InertView
        isInert={modalIds.slice(0, -1).includes(modalId)}
        onAccessibilityEscape={onRequestClose}
        style={styles.overlay}
        testID={testID}
      >
        {children}
      </InertView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
