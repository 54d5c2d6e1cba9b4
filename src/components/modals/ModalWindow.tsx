import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

interface ModalWindowProps {
  accessibilityLabel: string;
  /** Called for Android's back and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent window above the navigator. It is hidden while another screen covers its own. */
export function ModalWindow({
  accessibilityLabel,
  onClose,
  children,
}: ModalWindowProps): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused}
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={accessibilityLabel}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. It also covers the tab bar. */}
      <GestureHandlerRootView
        style={styles.root}
        onAccessibilityEscape={onClose}
      >
        <BottomTabBarHeightContext value={undefined}>
          {children}
        </BottomTabBarHeightContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
