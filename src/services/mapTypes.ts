import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '../utils/distance';
import type { MapRegion } from '../utils/mapRegion';

export interface MapMarker {
  /** Must change whenever `content` does, because the native map draws a marker only once. */
  key: string;
  position: Coordinates;
  content: ReactNode;
  accessibilityLabel: string;
  /** The part of `content` that sits on `position`. The default is `center`. */
  anchor?: 'center' | 'bottom';
  zIndex?: number;
  onPress?: () => void;
}

export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapHandle {
  /** Fits `region` into the area that `padding` leaves visible. */
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  markers?: MapMarker[];
  circle?: { center: Coordinates; radiusMeters: number };
  polyline?: Coordinates[];
  /** The edges that other views cover, in points. */
  padding?: MapPadding;
  /** Set only once the location permission is granted; iOS prompts for it otherwise. */
  showsUserLocation?: boolean;
  /** The map fills its parent by default. */
  style?: StyleProp<ViewStyle>;
  onPress?: (position: Coordinates) => void;
  /** Called with the visible region after each camera movement ends. */
  onRegionChange?: (region: MapRegion) => void;
}
