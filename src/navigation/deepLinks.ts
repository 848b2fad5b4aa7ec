import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { LinkingService } from '../services/types';

import type { RootStackParamList } from './types';

const URL_PREFIX = 'hereabouts://';

const config: LinkingOptions<RootStackParamList>['config'] = {
  // Puts the tabs under a linked screen, so that Back has a destination after a cold start.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Map: '', Listings: 'whats-on', Saved: 'saved' } },
    Event: 'events/:eventId',
    Venue: 'venues/:venueId',
    Directions: 'venues/:venueId/directions',
    SignInLink: 'sign-in/:token',
  },
};

/** Reports whether `url` names a particular screen. */
export function isDeepLink(url: string | null): boolean {
  const path = url?.startsWith(URL_PREFIX) ? url.slice(URL_PREFIX.length) : '';
  return path !== '' && getStateFromPath(path, config) !== undefined;
}

export function createLinkingOptions(linking: LinkingService): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [URL_PREFIX],
    config,
    getInitialURL: () => linking.getInitialUrl(),
    subscribe: (listener) => linking.subscribe(listener),
  };
}
