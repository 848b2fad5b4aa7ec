import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticsService } from '../types';

export const haptics: HapticsService = {
  playLightImpact() {
    // On Android `impactAsync` drives the vibrator itself, which needs the VIBRATE permission.
    const request =
      Platform.OS === 'android'
        ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
        : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    // The action needs no substitute on a device that cannot play it.
    request.catch(() => undefined);
  },
};
