import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../src/services/mapTypes';
import type { DateTimePickerProps } from '../src/services/types';
import type { Coordinates } from '../src/utils/distance';
import type { MapRegion } from '../src/utils/mapRegion';

type TestMapProps = MapViewProps & { region: MapRegion };

/** Holds props for a test to read and call. */
function PropsProbe<Props>({ testID, probe }: { testID: string; probe: Props }) {
  return <View testID={testID} {...{ probe }} />;
}

/** Also finds a probe that is behind a dialog or sheet. */
function getProbe(testID: string) {
  return screen.getByTestId(testID, { includeHiddenElements: true }).props.probe;
}

export function TestMapView({ ref, ...props }: MapViewProps) {
  const [region, setRegion] = useState(props.initialRegion);
  useImperativeHandle(ref, () => ({ animateToRegion: setRegion }), []);
  return (
    <View>
      <PropsProbe testID="map" probe={{ ...props, region }} />
      {props.markers?.map(({ key, accessibilityLabel, onPress, content }) => (
        <Pressable
          key={key}
          testID="map-marker"
          role={onPress ? 'button' : 'img'}
          aria-label={accessibilityLabel}
          onPress={onPress}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export function TestDateTimePicker(props: DateTimePickerProps) {
  return <PropsProbe testID="date-time-picker" probe={props} />;
}

/** Returns the map's props, and in `region` the last one that it was moved to. */
export function getMapProps(): TestMapProps {
  return getProbe('map');
}

export function tapMap(position: Coordinates) {
  act(() => getMapProps().onPress?.(position));
}

export function getPickerProps(): DateTimePickerProps {
  return getProbe('date-time-picker');
}

/** Confirms the open picker with a `YYYY-MM-DD` or `HH:MM` value. */
export function confirmPicker(value: string) {
  act(() => getPickerProps().onConfirm(value));
}
