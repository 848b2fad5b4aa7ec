import * as Haptics from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(() => Promise.reject(new Error('no vibration motor'))),
}));

test('requests a light impact, and tolerates a device that cannot play it', () => {
  haptics.playLightImpact();

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});
