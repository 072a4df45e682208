import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import SystemMap, { Marker, type Region } from 'react-native-maps';
import type { MapAdapter, MapMarkerProps, MapRegion, MapViewProps } from '../map';

const TILE_LOAD_TIMEOUT_MS = 12_000;
const MOVE_DURATION_MS = 350;
const MARKER_REDRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Google Maps only. Apple Maps has showsPointsOfInterests.
const QUIET_MAP_STYLE = [{ featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] }];

/** The map fits the larger delta, so a small latitudeDelta lets the width decide the zoom. */
function convertToSystemRegion({ lat, lng, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: lngDelta / 4, longitudeDelta: lngDelta };
}

/**
 * react-native-maps has no event for a tile failure. Google Maps reports loaded tiles, so Android uses a timeout.
 * Apple Maps reports nothing, so iOS counts as unavailable when the map mounts offline.
 */
function useTileFailure({ isOnline, onUnavailable }: MapViewProps, hasLoadedTiles: boolean): void {
  const reportTimeout = useEffectEvent(onUnavailable);
  const reportIfOffline = useEffectEvent(() => !isOnline && onUnavailable());
  // A map on a covered screen loads no tiles, as when a link or a push opens the app.
  const isAwaitingTiles = useIsFocused() && !hasLoadedTiles;
  useEffect(() => {
    if (Platform.OS === 'ios') reportIfOffline();
  }, []);
  useEffect(() => {
    if (Platform.OS === 'ios' || !isAwaitingTiles) return;
    const timer = setTimeout(() => reportTimeout(), TILE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingTiles]);
}

function MapInstance(props: MapViewProps): ReactNode {
  const { ref, initialRegion, userPosition, insets, onRegionChange, children } = props;
  const mapRef = useRef<SystemMap>(null);
  const [initialSystemRegion] = useState(() => convertToSystemRegion(initialRegion));
  const [targetRegion, setTargetRegion] = useState<MapRegion | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);
  const colorScheme = useColorScheme();
  useTileFailure(props, hasLoadedTiles);
  useImperativeHandle(ref, () => ({ moveToRegion: setTargetRegion }));
  // Google Maps ignores a move that it receives before it is ready.
  useEffect(() => {
    if (isReady && targetRegion) mapRef.current?.animateToRegion(convertToSystemRegion(targetRegion), MOVE_DURATION_MS);
  }, [isReady, targetRegion]);

  return (
    <SystemMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialSystemRegion}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={QUIET_MAP_STYLE}
      userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
      // Android cannot apply padding before the map exists.
      mapPadding={isReady ? { ...insets, right: 0, left: 0 } : undefined}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setHasLoadedTiles(true)}
      onRegionChangeComplete={({ latitude, longitude, longitudeDelta }) =>
        onRegionChange({ lat: latitude, lng: longitude, lngDelta: longitudeDelta })
      }
    >
      {children}
    </SystemMap>
  );
}

/** Google Maps reads `userInterfaceStyle` only at creation, so a theme change recreates it at the current region. */
function MapView(props: MapViewProps): ReactNode {
  const colorScheme = useColorScheme();
  const [currentRegion, setCurrentRegion] = useState(props.initialRegion);
  return (
    <MapInstance
      key={Platform.OS === 'android' ? colorScheme : undefined}
      {...props}
      initialRegion={currentRegion}
      onRegionChange={(region) => {
        setCurrentRegion(region);
        props.onRegionChange(region);
      }}
    />
  );
}

function MapMarker({ position, accessibilityLabel, zIndex, onPress, content }: MapMarkerProps): ReactNode {
  const version = 'view' in content ? content.version : null;
  const [drawnVersion, setDrawnVersion] = useState<string | null>(null);
  // Google Maps rasterises the view on every frame while tracksViewChanges is set, so it is set only briefly.
  useEffect(() => {
    if (version === null) return;
    const timer = setTimeout(() => setDrawnVersion(version), MARKER_REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [version]);

  return (
    <Marker
      // A native marker cannot switch between a bitmap and a view.
      key={'view' in content ? 'view' : 'image'}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      image={'image' in content ? content.image : undefined}
      tracksViewChanges={version !== null && version !== drawnVersion}
      onPress={onPress}
    >
      {'view' in content ? content.view : null}
    </Marker>
  );
}

export const nativeMap: MapAdapter = {
  isSupported: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true,
  MapView,
  MapMarker,
  getDirectionsUrl: ({ lat, lng }) =>
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
};
