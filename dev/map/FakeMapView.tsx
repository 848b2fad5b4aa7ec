import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { PointerEvent, WheelEvent } from 'react';
import { View } from 'react-native';

import type { MapMarker, MapViewProps } from '../../src/services/mapTypes';
import { getMapPalette } from '../../src/styles/mapPalette';
import { useTheme } from '../../src/styles/theme';
import type { MapRegion } from '../../src/utils/mapRegion';

import { MapDrawing } from './MapDrawing';
import { fitRegion, getVisibleRegion, projectPosition, unprojectOffset } from './projection';
import type { Camera, Offset } from './projection';

const TAP_TOLERANCE_PX = 6;
const REGION_CHANGE_DELAY_MS = 80;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;
const MIN_VISIBLE_HEIGHT = 80;

/** Stands in for Google Maps in a browser: drag to pan, scroll to zoom, click to tap. */
export function FakeMapView({ ref, ...props }: MapViewProps) {
  const { top = 0, bottom = 0 } = props.padding ?? {};
  const palette = getMapPalette(useTheme().isDark);
  const [layout, setLayout] = useState({ width: 390, height: 600 });
  // A region is refitted when the layout changes; a camera is where the user left it.
  const [target, setTarget] = useState<MapRegion | Camera>(props.initialRegion);
  const originRef = useRef<HTMLDivElement>(null);
  const dragRef = useRef<{ start: Offset; camera: Camera; hasMoved: boolean }>(null);
  const { width } = layout;
  const height = Math.max(layout.height - top - bottom, MIN_VISIBLE_HEIGHT);
  const camera = 'scale' in target ? target : fitRegion(target, { width, height });

  useImperativeHandle(ref, () => ({ animateToRegion: setTarget }), []);

  const reportRegion = useEffectEvent(() =>
    props.onRegionChange?.(getVisibleRegion(camera, { width, height })),
  );
  useEffect(() => {
    const timer = setTimeout(reportRegion, REGION_CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [target, width, height]);

  function getOffset({ clientX, clientY }: PointerEvent): Offset {
    const { x, y } = originRef.current?.getBoundingClientRect() ?? { x: 0, y: 0 };
    return { x: clientX - x, y: clientY - y };
  }

  function handlePointerMove(event: PointerEvent) {
    const drag = dragRef.current;
    if (drag && event.buttons > 0) {
      const { x, y } = getOffset(event);
      const shift = { x: drag.start.x - x, y: drag.start.y - y };
      drag.hasMoved ||= Math.hypot(shift.x, shift.y) > TAP_TOLERANCE_PX;
      if (drag.hasMoved) {
        setTarget({ ...drag.camera, ...unprojectOffset(drag.camera, shift) });
      }
    }
  }

  function handlePointerUp(event: PointerEvent) {
    if (dragRef.current?.hasMoved === false) {
      props.onPress?.(unprojectOffset(camera, getOffset(event)));
    }
    dragRef.current = null;
  }

  function handleWheel({ deltaY }: WheelEvent) {
    setTarget({ ...camera, scale: camera.scale * 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL) });
  }

  return (
    <View
      role="region"
      aria-label={props.accessibilityLabel}
      style={[{ flex: 1, overflow: 'hidden', backgroundColor: palette.land }, props.style]}
      // A screen that is covered by another has no size in a browser.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      <div
        data-testid="map"
        data-camera={JSON.stringify(camera)}
        style={{
          position: 'absolute',
          inset: 0,
          isolation: 'isolate',
          touchAction: 'none',
          userSelect: 'none',
        }}
        onPointerDown={(event) => {
          dragRef.current = { start: getOffset(event), camera, hasMoved: false };
        }}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
        onWheel={handleWheel}
      >
        <div ref={originRef} style={{ position: 'absolute', left: '50%', top: top + height / 2 }}>
          <MapDrawing
            camera={camera}
            circle={props.circle}
            polyline={props.polyline}
            showsUserLocation={props.showsUserLocation}
          />
          {props.markers?.map((marker) => (
            <Marker key={marker.key} marker={marker} camera={camera} />
          ))}
        </div>
      </div>
    </View>
  );
}

function Marker({ marker, camera }: { marker: MapMarker; camera: Camera }) {
  const { x, y } = projectPosition(camera, marker.position);
  return (
    <div
      data-testid="map-marker"
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      onClick={marker.onPress}
      onPointerDown={(event) => event.stopPropagation()}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        width: 'max-content',
        transform: `translate(-50%, ${marker.anchor === 'bottom' ? '-100%' : '-50%'})`,
        zIndex: marker.zIndex,
        cursor: 'pointer',
        pointerEvents: marker.onPress ? undefined : 'none',
      }}
    >
      {marker.content}
    </div>
  );
}
