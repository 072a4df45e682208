import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

type SheetWindowProps = PropsWithChildren<{ title: string; onClose: () => void; isOverlay: boolean }>;

/**
 * The native window of a sheet. UIKit refuses to present a Modal while a sibling Modal is open or closing, and React
 * Native does not retry. An overlay is a view in the app's window, so it can appear at any time. Android stacks modals.
 */
export function SheetWindow({ title, onClose, isOverlay, children }: SheetWindowProps): ReactNode {
  // A link or a tapped push can open a screen while the sheet is open. The sheet returns with its own screen.
  const isFocused = useIsFocused();
  if (isOverlay && Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <Animated.View entering={FadeIn} style={{ flex: 1 }}>
          {children}
        </Animated.View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
