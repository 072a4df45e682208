import type { Coordinates } from '@streetball/core/rules/geography';
import { router } from 'expo-router';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useLocation } from '../location/location-provider';

/** The buttons that float over the map or the list. */
export function MapActions({
  bottom,
  onLocate,
}: {
  bottom: number;
  onLocate: (position: Coordinates) => void;
}): ReactNode {
  const { requestPosition } = useLocation();
  return (
    <Row
      justify="space-between"
      pointerEvents="box-none"
      style={{ position: 'absolute', bottom, left: SCREEN_MARGIN, right: SCREEN_MARGIN }}
    >
      <Button label="Host a run" size="small" icon={PlusIcon} onPress={() => router.push('/runs/new')} />
      <IconButton
        label="Show my location"
        variant="floating"
        icon={NavigationArrowIcon}
        isFilled
        onPress={() => void requestPosition('It centres the map on the courts around you.', onLocate)}
      />
    </Row>
  );
}
