import { memo, useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../mapTypes';

/** Time for the content to lay out and draw before the map freezes it into a bitmap. */
const DRAW_DURATION_MS = 500;
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export const MapMarkerView = memo(function MapMarkerView({ marker }: { marker: MapMarker }) {
  const [isDrawn, setIsDrawn] = useState(false);
  const [height, setHeight] = useState(0);
  const { position, anchor = 'center', onPress } = marker;

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={ANCHORS[anchor]}
      centerOffset={{ x: 0, y: -height / 2 }}
      onLayout={
        anchor === 'bottom' ? ({ nativeEvent }) => setHeight(nativeEvent.layout.height) : undefined
      }
      zIndex={marker.zIndex}
      tracksViewChanges={!isDrawn}
      stopPropagation
      onPress={() => onPress?.()}
    >
      {marker.content}
    </Marker>
  );
});
