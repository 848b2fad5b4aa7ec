import { buildEvent, buildVenue, TODAY } from '../../../test/factories';
import { buildOfflineListings } from '../../../test/offlineListings';

import { indexListings } from './offlineCopy';
import { getOfflineEvent, getOfflineVenueDetail } from './offlineDetails';

const TOMORROW = '2027-01-11';
const venue = buildVenue();
const exhibition = buildEvent({ venue });
const talk = buildEvent({ venue, kind: 'event', startDate: TOMORROW, endDate: TOMORROW });
const copy = indexListings(buildOfflineListings([talk, exhibition, buildEvent()]));

test('divides a venue’s events between today, later and the search date', () => {
  expect(getOfflineVenueDetail(copy, venue.id, TODAY, TOMORROW)).toMatchObject({
    currentEvents: [{ id: exhibition.id }],
    upcomingEvents: [{ id: talk.id }],
    searchDateEvents: [{ id: exhibition.id }, { id: talk.id }],
  });
});

test('has no venue detail once the copy has expired', () => {
  expect(getOfflineVenueDetail(copy, venue.id, '2027-01-18', '2027-01-18')).toBeUndefined();
});

test('joins an event to its venue', () => {
  expect(getOfflineEvent(copy, talk.id, TODAY)).toEqual(talk);
});
