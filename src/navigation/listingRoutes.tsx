import type { Schemas } from '../api/types';

export type ListingParamList = {
  ListingSection: { section: Schemas['ListingSection'] };
};

export const listingsTab = <></>;

export const listingRoutes = <></>;
