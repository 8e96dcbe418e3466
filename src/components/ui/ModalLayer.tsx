import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

interface Props {
  accessibilityLabel: string;
  /** Called for Android's Back. */
  onRequestClose(): void;
  /** Omit it where a stray tap outside would lose something. */
  onScrimPress?(): void;
  children: ReactNode;
}

/** Absorbs the second tap of a double tap, which would close the window or press what is under it. */
function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  // A view that draws nothing is otherwise left out of the native hierarchy.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/** A dimmed window above the whole app, whose content stays clear of the keyboard. */
export function ModalLayer({
  accessibilityLabel,
  onRequestClose,
  onScrimPress,
  children,
}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onScrimPress}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'box-none' } });
