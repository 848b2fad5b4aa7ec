import type { ListingSection } from '../api/listings';
import { AboutScreen } from '../screens/about/AboutScreen';
import { DirectionsScreen } from '../screens/directions/DirectionsScreen';
import { EventScreen } from '../screens/event/EventScreen';
import { ListingSectionScreen } from '../screens/listings/ListingSectionScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { VenueScreen } from '../screens/venue/VenueScreen';

import { Stack } from './navigators';

export type DiscoveryParamList = {
  News: undefined;
  Search: undefined;
  ListingSection: { section: ListingSection };
  Venue: { venueId: string };
  Event: { eventId: string };
  Directions: { venueId: string };
  About: { missingVenueName: string } | undefined;
};

export const discoveryRoutes = (
  <>
    <Stack.Screen name="News" component={NewsScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="ListingSection" component={ListingSectionScreen} />
    <Stack.Screen name="Venue" component={VenueScreen} />
    <Stack.Screen name="Event" component={EventScreen} />
    <Stack.Screen name="Directions" component={DirectionsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
