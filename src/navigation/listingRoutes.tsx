import type { ListingSection } from '../api/listings';
import { ListingSectionScreen } from '../screens/listings/ListingSectionScreen';
import { ListingsScreen } from '../screens/listings/ListingsScreen';

import { Stack, Tab } from './navigators';

export type ListingParamList = {
  ListingSection: { section: ListingSection };
};

export const listingsTab = <Tab.Screen name="Listings" component={ListingsScreen} />;

export const listingRoutes = (
  <Stack.Screen name="ListingSection" component={ListingSectionScreen} />
);
