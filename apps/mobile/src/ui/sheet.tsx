import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { SheetWindow } from './sheet-window';
import { Text } from './text';
import { SCREEN_MARGIN, useTheme } from './theme';
import { ModalToastHost } from './toast-provider';
import { useIsNarrowWindow } from './use-is-narrow-window';

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Fills the screen, for a search with a list. */
  isTall?: boolean;
  /** Turn it off when the content scrolls by itself. */
  isScrollable?: boolean;
  /** Shows the sheet above any other. Its content must not open a sheet or the system share sheet. */
  isOverlay?: boolean;
}>;

/** A modal sheet, open while mounted. iOS presents one modal at a time, so do not open another from a sibling. */
export function Sheet({
  title,
  onClose,
  isTall = false,
  isScrollable = true,
  isOverlay = false,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The longest player name must fit beside the close button.
  const titleSize = useIsNarrowWindow() ? 21 : undefined;
  const contentStyle = { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN };
  return (
    <SheetWindow title={title} onClose={onClose} isOverlay={isOverlay}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.scrim }}>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 12 }}
        >
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { flexGrow: isTall ? 1 : 0, backgroundColor: colors.surface }]}
          >
            <Row justify="space-between" style={{ padding: SCREEN_MARGIN, paddingBottom: 8 }}>
              <Text variant="heading" size={titleSize}>
                {title}
              </Text>
              <IconButton label="Close" icon={XIcon} onPress={onClose} />
            </Row>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={contentStyle}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[contentStyle, isTall && { flex: 1 }]}>{children}</View>
            )}
          </View>
        </KeyboardAvoidingView>
        {/* An Android modal is a separate window that covers the root's toasts. */}
        {Platform.OS === 'android' && <ModalToastHost />}
      </GestureHandlerRootView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 430,
    alignSelf: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
});
