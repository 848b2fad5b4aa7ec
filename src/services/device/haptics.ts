import * as Haptics from 'expo-haptics';

import type { HapticsService } from '../types';

export const haptics: HapticsService = {
  playLightImpact() {
    // A device without a vibration motor rejects, and the action needs no substitute.
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
