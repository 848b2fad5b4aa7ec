import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { MapHandle, MapViewProps } from '../mapTypes';

import { MapView } from './MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function NativeMapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return createElement('NativeMapView', props);
    },
    Marker: 'Marker',
    Circle: View,
    Polyline: View,
  };
});

const REGION = { lat: 51.5, lon: -0.12, latDelta: 0.02, lonDelta: 0.03 };
const NATIVE_REGION = {
  latitude: 51.5,
  longitude: -0.12,
  latitudeDelta: 0.02,
  longitudeDelta: 0.03,
};
const COORDINATE = { latitude: 51.5, longitude: -0.12 };

function renderMap(props?: Partial<MapViewProps>) {
  render(<MapView accessibilityLabel="Map" initialRegion={REGION} {...props} />);
  return screen.getByLabelText('Map');
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

test('uses Google Maps on Android, and on iOS only with a key', () => {
  expect(renderMap().props.provider).toBe(Platform.OS === 'android' ? 'google' : undefined);
});

test.each(['press', 'poiClick'])('reports the position of a %s', (eventName) => {
  const onPress = jest.fn();

  fireEvent(renderMap({ onPress }), eventName, { nativeEvent: { coordinate: COORDINATE } });

  expect(onPress).toHaveBeenCalledWith({ lat: 51.5, lon: -0.12 });
});

test('does not report a marker press as a map press', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), {
    nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('reports the region after a camera movement', () => {
  const onRegionChange = jest.fn();

  fireEvent(renderMap({ onRegionChange }), 'regionChangeComplete', NATIVE_REGION);

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

test('holds a camera command until the native map is ready', () => {
  const ref = createRef<MapHandle>();
  const map = renderMap({ ref });

  act(() => ref.current?.animateToRegion(REGION));
  act(() => jest.runAllTimers());
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');
  act(() => jest.runAllTimers());
  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION, expect.any(Number));
});

test('sets no padding before the native map is ready', () => {
  expect(renderMap({ padding: { top: 100, bottom: 200 } }).props.mapPadding).toBeUndefined();
});

test('never lets padding cover the whole map', () => {
  const map = renderMap({ padding: { top: 200, bottom: 240 } });

  fireEvent(map, 'layout', { nativeEvent: { layout: { height: 400 } } });
  fireEvent(map, 'mapReady');

  expect(map.props.mapPadding).toEqual({ top: 100, bottom: 240, left: 0, right: 0 });
});

test('stops tracking a marker’s view once it is drawn', () => {
  renderMap({
    markers: [{ key: 'a', position: REGION, accessibilityLabel: 'Museum', content: null }],
  });
  expect(screen.getByLabelText('Museum').props.tracksViewChanges).toBe(true);

  act(() => jest.runAllTimers());

  expect(screen.getByLabelText('Museum').props.tracksViewChanges).toBe(false);
});

test.each([
  [false, 2],
  [true, 1],
])(
  'with isGesture=%s, a reattached map has had the camera command %d times',
  (isGesture, count) => {
    const ref = createRef<MapHandle>();
    const map = renderMap({ ref });
    fireEvent(map, 'mapReady');
    act(() => ref.current?.animateToRegion(REGION));
    act(() => jest.runOnlyPendingTimers());
    fireEvent(map, 'regionChangeComplete', NATIVE_REGION, { isGesture });

    fireEvent(map, 'mapReady');
    act(() => jest.runOnlyPendingTimers());

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(count);
  },
);
