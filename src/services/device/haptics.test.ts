import { Platform } from 'react-native';

import { haptics } from './haptics';

const mockPlayHaptic = jest.fn((_type: string) => Promise.reject(new Error('no vibration motor')));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: (style: string) => mockPlayHaptic(style),
  performAndroidHapticsAsync: (type: string) => mockPlayHaptic(type),
}));

test('requests the platform’s light haptic, even on a device that cannot play it', () => {
  haptics.playLightImpact();

  expect(mockPlayHaptic.mock.calls).toEqual([
    [Platform.OS === 'android' ? 'context-click' : 'light'],
  ]);
});
