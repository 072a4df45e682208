import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CourtBackdrop } from '../../ui/court-art';
import { Column } from '../../ui/layout';
import { OfflineBanner } from '../../ui/offline-banner';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, useTheme } from '../../ui/theme';

// Keeps the error text and the button below the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 120;

export function SignInLayout({ headline, children }: PropsWithChildren<{ headline: string }>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <StatusBar style="light" />
      <View
        style={{
          flexGrow: 1,
          justifyContent: 'flex-end',
          padding: 20,
          paddingTop: insets.top + 48,
          backgroundColor: colors.brand,
          overflow: 'hidden',
        }}
      >
        <CourtBackdrop color={colors.onColor} opacity={0.45} />
        <Text variant="title" size={62} color="onColor" allowFontScaling={false} style={{ lineHeight: 64 }}>
          {headline}
        </Text>
      </View>
      <OfflineBanner />
      <Column gap={16} style={{ minHeight: 330, padding: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN }}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}
