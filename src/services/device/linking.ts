import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkingService } from '../types';

export const linking: LinkingService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),

  // With no origin in the URL, the maps app uses its own location permission.
  async openWalkingDirections({ lat, lon }) {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=w`
        : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}&travelmode=walking`,
    );
  },

  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
