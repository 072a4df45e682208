import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { PropsWithChildren, ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { NetworkError } from '../api/client';
import { getErrorText } from '../api/error-texts/error-texts';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, SCREEN_MARGIN, useTheme } from './theme';

// Clears the tab bar and a screen's footer button.
const TOAST_BOTTOM_OFFSET = 84;

function Toast({ message, icon }: { message: string; icon: IconComponent }): ReactNode {
  const backgroundColor = useTheme().colors.text;
  return (
    <Row
      role="alert"
      gap={10}
      style={{ marginHorizontal: SCREEN_MARGIN, padding: 14, borderRadius: RADII.control, backgroundColor }}
    >
      <Icon icon={icon} color="background" />
      <Text variant="bodyStrong" color="background">
        {message}
      </Text>
    </Row>
  );
}

export function showToast(message: string, icon: IconComponent = CheckCircleIcon): void {
  toast.custom(<Toast message={message} icon={icon} />, { id: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorText(error), error instanceof NetworkError ? WifiSlashIcon : WarningCircleIcon);
}

/** The library's own iOS overlay is modal, which confines VoiceOver to the toast. */
function NonModalOverlay({ children }: PropsWithChildren): ReactNode {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

export function ToastHost(): ReactNode {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const offset = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + TOAST_BOTTOM_OFFSET;
  return (
    <Toaster
      position="bottom-center"
      offset={offset}
      visibleToasts={1}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
    />
  );
}
