import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useIsOnline } from '../api/connectivity';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

export function OfflineBanner({ style }: { style?: ViewStyle }): ReactNode {
  const backgroundColor = useTheme().colors.text;
  if (useIsOnline()) return null;
  return (
    <Row role="status" aria-live="polite" justify="center" gap={6} style={[{ padding: 8, backgroundColor }, style]}>
      <Icon icon={WifiSlashIcon} color="background" size={15} />
      <Text variant="captionStrong" color="background">
        Offline
      </Text>
    </Row>
  );
}
