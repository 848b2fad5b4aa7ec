export const listings = {
  sections: {
    endingSoon: 'Last chance',
    tonight: 'Tonight',
    evening: 'In the evening',
    opening: 'Opening this week',
    openingLater: 'Opening soon',
    sites: 'Must-see sites',
    all: 'Everything on',
  },
  ranges: { tomorrow: 'Tomorrow', weekend: 'This weekend', week: 'Next 7 days' },
  nearby: { pin: 'Near the pin', postcode: 'Near {{postcode}}', user: 'Near me' },
  emptyTitle: 'Nothing on',
  empty: 'Nothing is listed for these dates yet.',
  emptyFiltered: 'Nothing on these dates matches your filters.',
  allLondon: 'Show all of London',
  wholeWeek: 'Show the next 7 days',
} as const;
