export const map = {
  tabs: { Map: 'Map', Listings: 'What’s on', Saved: 'Saved' },
  label: 'Map of London',
} as const;
