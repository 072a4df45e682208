import type { Coordinates } from '@streetball/core/rules/geography';
import type { ComponentType, ReactNode, Ref } from 'react';

export interface MapRegion extends Coordinates {
  /** The visible width, in degrees of longitude. */
  lngDelta: number;
}

export interface MapHandle {
  moveToRegion: (region: MapRegion) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  userPosition: Coordinates | null;
  /** The heights of the overlays. The region's centre is the centre of the area between them. */
  insets: { top: number; bottom: number };
  isOnline: boolean;
  /** Called when a gesture or animation ends. */
  onRegionChange: (region: MapRegion) => void;
  /** Called when the tiles cannot load. */
  onUnavailable: () => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Coordinates;
  accessibilityLabel: string;
  zIndex: number;
  onPress: () => void;
  /** A bitmap is much cheaper than a view. A view needs a fixed size, and is redrawn when `version` changes. */
  content: { image: number } | { view: ReactNode; version: string };
}

export interface MapAdapter {
  /** False when mounting the map would fail, as on Android without a Maps key. */
  isSupported: boolean;
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  getDirectionsUrl: (destination: Coordinates) => string;
}
