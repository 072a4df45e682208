import type { Coordinates } from '@streetball/core/rules/geography';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useLocation } from '../location/location-provider';

interface MapActionsProps {
  style?: ViewStyle;
  /** Null in an area without courts. */
  onHostRun: (() => void) | null;
  onLocate: (position: Coordinates) => void;
}

/** The buttons that float over the map, or stand below the list. */
export function MapActions({ style, onHostRun, onLocate }: MapActionsProps): ReactNode {
  const { requestPosition } = useLocation();
  return (
    <Row
      justify={onHostRun ? 'space-between' : 'flex-end'}
      pointerEvents="box-none"
      style={[{ paddingHorizontal: SCREEN_MARGIN }, style]}
    >
      {onHostRun && <Button label="Host a run" size="small" icon={PlusIcon} onPress={onHostRun} />}
      <IconButton
        label="Show my location"
        variant="floating"
        icon={NavigationArrowIcon}
        isFilled
        onPress={() => void requestPosition('Your location centres the map on the courts around you.', onLocate)}
      />
    </Row>
  );
}
