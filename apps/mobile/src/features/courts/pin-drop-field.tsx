import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { Coordinates } from '@streetball/core/rules/geography';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import type { MapHandle, MapRegion } from '../../platform/map';
import { usePlatform } from '../../platform/platform';
import { Button, IconButton } from '../../ui/button';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { RADII, useTheme } from '../../ui/theme';
import { useLocation } from '../location/location-provider';

const STREET_LNG_DELTA = 0.004;
/** Above this width, a pin is too imprecise to accept. */
const MAX_PRECISE_LNG_DELTA = 0.03;
const WORLD_REGION = { lat: 30, lng: -40, lngDelta: 120 };
const PIN_SIZE = 44;

interface PinDropFieldProps {
  initialCenter: Coordinates | null;
  /** True after a submission without a precise position. */
  isMissing?: boolean;
  /** Receives null while the pin has no precise position. */
  onChange: (position: Coordinates | null) => void;
}

/** The map moves under a fixed pin. Without a map, the pin is the device's position. */
export function PinDropField({ initialCenter, isMissing = false, onChange }: PinDropFieldProps): ReactNode {
  const { MapView, isSupported } = usePlatform().map;
  const { colors } = useTheme();
  const { position, requestPosition } = useLocation();
  const isOnline = useIsOnline();
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(initialCenter ? { ...initialCenter, lngDelta: STREET_LNG_DELTA } : WORLD_REGION);
  const [isMapShown, setIsMapShown] = useState(isSupported);
  const [isAtDevice, setIsAtDevice] = useState(false);

  function moveToDevice(): void {
    void requestPosition('Your location drops the pin where you are standing.', (devicePosition) => {
      mapRef.current?.moveToRegion({ ...devicePosition, lngDelta: STREET_LNG_DELTA });
      setIsAtDevice(true);
      onChange(devicePosition);
    });
  }

  function hideMap(): void {
    setIsMapShown(false);
    onChange(null);
  }

  if (!isMapShown) {
    return (
      <Field label="Location" error={isMissing ? 'Use your location to drop the pin' : undefined}>
        <Notice
          icon={MapPinIcon}
          tone={isAtDevice ? 'success' : 'neutral'}
          title={isAtDevice ? 'Pin dropped where you are' : 'The map isn’t available'}
          message="Stand at the court and drop the pin there."
        >
          <Button label="Use my location" icon={NavigationArrowIcon} onPress={moveToDevice} />
        </Notice>
      </Field>
    );
  }
  return (
    <Field
      label="Location"
      hint="Move the map until the pin is on the court."
      error={isMissing ? 'Zoom in and drop the pin on the court' : undefined}
    >
      <View
        style={{
          height: 230,
          borderRadius: RADII.card,
          borderWidth: 1,
          borderColor: colors.border,
          overflow: 'hidden',
        }}
      >
        <MapView
          ref={mapRef}
          initialRegion={initialRegion}
          userPosition={position}
          insets={{ top: 0, bottom: 0 }}
          isOnline={isOnline}
          onRegionChange={({ lat, lng, lngDelta }: MapRegion) =>
            onChange(lngDelta <= MAX_PRECISE_LNG_DELTA ? { lat, lng } : null)
          }
          onUnavailable={hideMap}
        />
        {/* The padding puts the tip of the pin, not its centre, on the centre of the map. */}
        <Column
          align="center"
          justify="center"
          pointerEvents="none"
          style={[StyleSheet.absoluteFill, { paddingBottom: PIN_SIZE * 0.85 }]}
        >
          <Icon icon={MapPinIcon} color="accent" size={PIN_SIZE} weight="fill" />
        </Column>
        <View style={{ position: 'absolute', right: 10, top: 10 }}>
          <IconButton
            label="Use my location"
            variant="floating"
            icon={NavigationArrowIcon}
            isFilled
            onPress={moveToDevice}
          />
        </View>
      </View>
    </Field>
  );
}
