import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import { NetworkError } from '../api/client';
import { getErrorText } from '../api/error-texts/error-texts';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, SCREEN_MARGIN, useTheme } from './theme';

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
