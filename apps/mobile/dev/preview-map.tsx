import { convertToRadians, wrapLongitude, type Coordinates } from '@streetball/core/rules/geography';
import { createContext, use, useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import type { MapAdapter, MapMarkerProps, MapRegion, MapViewProps } from '../src/platform/map';
import { getPreviewSettings } from './preview-settings';
import { StreetPattern } from './street-pattern';

const IDLE_DELAY_MS = 200;
const MIN_LNG_DELTA = 0.0005;
const MAX_LNG_DELTA = 2;
const IMAGE_MARKER_SIZE = 44;

type Projection = (position: Coordinates) => { left: number; top: number };

const ProjectionContext = createContext<Projection>(() => ({ left: 0, top: 0 }));

/** An equirectangular projection around the centre of the region. Drag to pan, and scroll to zoom. */
function MapView({ ref, initialRegion, userPosition, insets, children, ...props }: MapViewProps): ReactNode {
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState({ width: 0, height: 0 });
  useImperativeHandle(ref, () => ({ moveToRegion: setRegion }));

  const reportRegion = useEffectEvent(props.onRegionChange);
  const reportUnavailable = useEffectEvent(props.onUnavailable);
  useEffect(() => {
    if (!getPreviewSettings().isMapReachable) reportUnavailable();
    const timer = setTimeout(() => reportRegion(region), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [region]);

  const pixelsPerLng = size.width / region.lngDelta;
  const pixelsPerLat = pixelsPerLng / Math.cos(convertToRadians(region.lat));
  const projectPosition: Projection = ({ lat, lng }) => ({
    left: size.width / 2 + wrapLongitude(lng - region.lng) * pixelsPerLng,
    top: (size.height + insets.top - insets.bottom) / 2 - (lat - region.lat) * pixelsPerLat,
  });

  function panRegion(current: MapRegion, deltaX: number, deltaY: number): MapRegion {
    const lat = Math.max(-85, Math.min(85, current.lat + deltaY / pixelsPerLat));
    return { ...current, lat, lng: wrapLongitude(current.lng - deltaX / pixelsPerLng) };
  }

  function zoomRegion(current: MapRegion, wheelDelta: number): MapRegion {
    const lngDelta = Math.max(MIN_LNG_DELTA, Math.min(MAX_LNG_DELTA, current.lngDelta * 1.002 ** wheelDelta));
    return { ...current, lngDelta };
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <div
        data-testid="map"
        style={{ position: 'absolute', inset: 0, overflow: 'hidden', touchAction: 'none', userSelect: 'none' }}
        onWheel={({ deltaY }) => setRegion((current) => zoomRegion(current, deltaY))}
        onPointerMove={({ buttons, movementX, movementY, currentTarget, pointerId }) => {
          if (buttons !== 1) return;
          // Captured on the first move and not on the press, so that a tap still reaches a marker.
          currentTarget.setPointerCapture(pointerId);
          setRegion((current) => panRegion(current, movementX, movementY));
        }}
      >
        {size.width > 0 && (
          <ProjectionContext value={projectPosition}>
            <StreetPattern
              origin={projectPosition(initialRegion)}
              scale={pixelsPerLng / 14_000}
              userPoint={userPosition && projectPosition(userPosition)}
            />
            {children}
          </ProjectionContext>
        )}
      </div>
    </View>
  );
}

function MapMarker({ position, accessibilityLabel, zIndex, onPress, content }: MapMarkerProps): ReactNode {
  const point = use(ProjectionContext)(position);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={{ position: 'absolute', ...point, zIndex, transform: 'translate(-50%, -50%)' }}
    >
      {'view' in content ? (
        content.view
      ) : (
        <Image source={content.image} style={{ width: IMAGE_MARKER_SIZE, height: IMAGE_MARKER_SIZE }} />
      )}
    </Pressable>
  );
}

export const previewMap: MapAdapter = {
  isSupported: true,
  MapView,
  MapMarker,
  getDirectionsUrl: ({ lat, lng }) => `https://www.openstreetmap.org/directions?to=${lat},${lng}`,
};
