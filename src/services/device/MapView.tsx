import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Circle, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Details, EdgePadding, LatLng, MapPressEvent, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getMapPalette } from '../../styles/mapPalette';
import { useTheme } from '../../styles/theme';
import type { Coordinates } from '../../utils/distance';
import type { MapRegion } from '../../utils/mapRegion';
import type { MapPadding, MapViewProps } from '../mapTypes';

import { MapMarkerView } from './MapMarkerView';
import { createMapStyle } from './mapStyle';

const CAMERA_ANIMATION_MS = 400;
/** On Android a change of padding cancels a camera animation, so the padding must land first. */
const CAMERA_DELAY_MS = 50;
/** Google Maps throws when it must fit a region into a map that padding covers entirely. */
const MIN_VISIBLE_HEIGHT = 60;
const CIRCLE_FILL_ALPHA = '1F';

/** An iOS build without a key lacks the Google Maps SDK, and falls back to Apple Maps. */
function getProvider() {
  const hasGoogleMaps = Platform.OS === 'android' || Constants.expoConfig?.extra?.hasIosMapsKey;
  return hasGoogleMaps ? PROVIDER_GOOGLE : undefined;
}

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lonDelta };
}

function toNativePadding({ top, bottom }: MapPadding, mapHeight: number): EdgePadding {
  const maxTop = Math.max(mapHeight - bottom - MIN_VISIBLE_HEIGHT, 0);
  return { top: Math.min(top, maxTop), bottom, left: 0, right: 0 };
}

export function MapView({
  ref,
  accessibilityLabel,
  initialRegion,
  markers = [],
  circle,
  polyline,
  padding,
  showsUserLocation = false,
  style,
  onPress,
  onRegionChange,
}: MapViewProps) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapStyle = useMemo(() => createMapStyle(getMapPalette(theme.isDark)), [theme.isDark]);
  const nativeMapRef = useRef<NativeMapView>(null);
  // Android detaches the map under another screen, and reports it ready again on each return.
  const [readyCount, setReadyCount] = useState(0);
  const isReady = readyCount > 0;
  const [height, setHeight] = useState(0);
  const [targetRegion, setTargetRegion] = useState<MapRegion>();

  // The native map drops a camera command while it is not ready, so the command stays in state, and
  // is repeated at each `onMapReady`, until the user moves the map.
  useImperativeHandle(ref, () => ({ animateToRegion: (next) => setTargetRegion({ ...next }) }), []);
  useEffect(() => {
    if (readyCount === 0 || !targetRegion) {
      return undefined;
    }
    const timer = setTimeout(() => {
      const durationMs = isMotionReduced ? 0 : CAMERA_ANIMATION_MS;
      nativeMapRef.current?.animateToRegion(toNativeRegion(targetRegion), durationMs);
    }, CAMERA_DELAY_MS);
    return () => clearTimeout(timer);
  }, [readyCount, targetRegion, isMotionReduced]);

  function reportPress({ latitude, longitude }: LatLng) {
    onPress?.({ lat: latitude, lon: longitude });
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    // A marker press can also arrive as a map press.
    if (action !== 'marker-press') {
      reportPress(coordinate);
    }
  }

  function handleRegionChange(region: Region, details?: Details) {
    if (details?.isGesture) {
      setTargetRegion(undefined);
    }
    onRegionChange?.({
      lat: region.latitude,
      lon: region.longitude,
      latDelta: region.latitudeDelta,
      lonDelta: region.longitudeDelta,
    });
  }

  return (
    <NativeMapView
      ref={nativeMapRef}
      accessibilityLabel={accessibilityLabel}
      style={[styles.map, style]}
      provider={getProvider()}
      customMapStyle={mapStyle}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      initialRegion={toNativeRegion(initialRegion)}
      // Android throws when padding is set before the map is ready.
      mapPadding={isReady && padding ? toNativePadding(padding, height) : undefined}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onPress={handlePress}
      // A press on a park's or station's label arrives here and not in `onPress`.
      onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
      onRegionChangeComplete={handleRegionChange}
    >
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusMeters}
          strokeColor={theme.colors.primary}
          strokeWidth={1.5}
          fillColor={theme.colors.primary + CIRCLE_FILL_ALPHA}
        />
      )}
      {polyline && (
        <Polyline
          coordinates={polyline.map(toLatLng)}
          strokeColor={theme.colors.primary}
          strokeWidth={4}
        />
      )}
      {markers.map((marker) => (
        // The key includes the scheme so that frozen markers are redrawn in its colours.
        <MapMarkerView key={`${marker.key}:${theme.isDark}`} marker={marker} />
      ))}
    </NativeMapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
