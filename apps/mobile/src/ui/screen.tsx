import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { OfflineBanner } from './offline-banner';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { SCREEN_MARGIN, useTheme } from './theme';
import { useRefreshControl } from './use-refresh-control';

const FOOTER_PADDING = 12;

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Holds the primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind the header and the content. */
  backdrop?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Turn it off for a virtualised list, which then provides its own margins. */
  isScrollable?: boolean;
  gap?: number;
}

export function Screen({
  footer,
  backdrop,
  onRefresh,
  isScrollable = true,
  gap = 16,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already covers the bottom inset.
  const bottomInset = headerProps.kind === 'tab' ? 0 : insets.bottom;

  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
      {backdrop}
      <ScreenHeader {...headerProps} />
      <OfflineBanner style={{ marginBottom: 8 }} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + SCREEN_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <Column
            gap={gap}
            style={{
              flexGrow: 1,
              padding: SCREEN_MARGIN,
              paddingTop: 4,
              paddingBottom: (footer ? 0 : bottomInset) + 24,
            }}
          >
            {children}
          </Column>
        </KeyboardAwareScrollView>
      ) : (
        <View style={{ flex: 1 }}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Column
            gap={8}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={{
              paddingHorizontal: SCREEN_MARGIN,
              paddingTop: FOOTER_PADDING,
              paddingBottom: bottomInset + FOOTER_PADDING,
              borderTopWidth: 1,
              borderColor: colors.border,
              backgroundColor: colors.background,
            }}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
