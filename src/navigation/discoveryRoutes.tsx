export type DiscoveryParamList = {
  News: undefined;
  Search: undefined;
  Venue: { venueId: string };
  Event: { eventId: string };
  Directions: { venueId: string };
  About: undefined;
};

export const discoveryRoutes = <></>;
