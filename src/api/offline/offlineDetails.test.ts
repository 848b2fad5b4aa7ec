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

test('orders a venue’s events as the server does: sites, then by date and time', () => {
  const events = [
    buildEvent({ venue, title: 'Site', kind: 'site', startDate: TODAY }),
    buildEvent({ venue, title: 'Earlier date', startDate: '2027-01-01', startTime: '20:00' }),
    buildEvent({ venue, title: 'No time' }),
    buildEvent({ venue, title: 'A later time', startTime: '10:00' }),
  ];
  const reversedCopy = indexListings(buildOfflineListings([...events].reverse()));

  const detail = getOfflineVenueDetail(reversedCopy, venue.id, TODAY, TODAY);

  expect(detail?.currentEvents).toEqual(events);
});

test('has no venue detail once the copy has expired', () => {
  expect(getOfflineVenueDetail(copy, venue.id, '2027-01-18', '2027-01-18')).toBeUndefined();
});

test('joins an event to its venue', () => {
  expect(getOfflineEvent(copy, talk.id, TODAY)).toEqual(talk);
});
