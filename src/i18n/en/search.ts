export const search = {
  label: 'Name or postcode',
  introTitle: 'Where to?',
  introMessage: 'Look up a venue or an event by name, or a postcode such as SW7\u00A02DD.',
  recent: 'Recent searches',
  clearRecent: 'Clear',
  venues: 'Venues',
  events: 'Events',
  showOnMap: 'See what’s on nearby',
  notFoundTitle: 'Postcode not found',
  notFoundMessage: 'No venue or event matches “{{text}}” either.',
  suggestVenue: 'Tell us about a missing venue',
} as const;
