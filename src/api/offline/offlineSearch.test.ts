import { buildEvent, buildVenue, TODAY } from '../../../test/factories';
import { buildOfflineListings } from '../../../test/offlineListings';

import { indexListings } from './offlineCopy';
import { searchOfflineVenues } from './offlineSearch';

const venues = [
  buildVenue({ name: 'Sir John Soane’s Museum' }),
  buildVenue({ name: 'Victoria and Albert Museum', otherNames: ['V&A'] }),
  buildVenue({ name: 'Café Oto' }),
  buildVenue({ name: 'The Old Vic' }),
  buildVenue({ name: 'Den Danske Sømandskirke' }),
];
const copy = indexListings(buildOfflineListings(venues.map((venue) => buildEvent({ venue }))));

test.each([
  ["soane's", 'Sir John Soane’s Museum'],
  ['SOANES', 'Sir John Soane’s Museum'],
  ['v&a', 'Victoria and Albert Museum'],
  ['the cafe', 'Café Oto'],
  ['vic', 'The Old Vic'],
  ['somand', 'Den Danske Sømandskirke'],
])('ranks first for %s the venue %s', (text, name) => {
  expect(searchOfflineVenues(copy, text, TODAY)?.venues[0]?.name).toBe(name);
});

test('lists a venue once when two of its names match', () => {
  const names = searchOfflineVenues(copy, 'v and', TODAY)?.venues.map(({ name }) => name);

  expect(names).toEqual(['Victoria and Albert Museum']);
});

test.each(['%', 'SW7 2DD'])('has no answer for %s', (text) => {
  expect(searchOfflineVenues(copy, text, TODAY)).toBeUndefined();
});
