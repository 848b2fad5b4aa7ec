import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { linking } from './linking';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), addEventListener: jest.fn() }));

test('asks the platform’s maps app for walking directions, with no origin', async () => {
  await linking.openWalkingDirections({ lat: 51.4966, lon: -0.1722 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=51.4966,-0.1722&dirflg=w',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=51.4966%2C-0.1722&travelmode=walking',
    }),
  );
});

test('passes on the URL of a link received while running', () => {
  const listener = jest.fn();
  linking.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'hereabouts://saved' });

  expect(listener).toHaveBeenCalledWith('hereabouts://saved');
});
