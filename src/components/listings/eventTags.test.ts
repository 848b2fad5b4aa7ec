import { buildEvent, buildVenue, TODAY } from '../../../test/factories';
import type { Event } from '../../api/types';

import { listEventTags } from './eventTags';

const closedVenue = buildVenue({ hours: { date: TODAY, periods: [] } });

function listLabels(overrides: Partial<Event>) {
  const tags = listEventTags(buildEvent(overrides), { date: TODAY, time: '12:00' });
  return tags.map(({ label }) => label);
}

it('tags a free event at a step-free venue', () => {
  const venue = buildVenue({ stepFreeEntry: 'yes' });
  expect(listLabels({ priceType: 'free', venue })).toEqual(['Free', 'Step-free']);
});

it('gives a cancelled event no other tag', () => {
  expect(listLabels({ priceType: 'free', status: 'cancelled' })).toEqual(['Cancelled']);
});

it('warns that an exhibition’s venue is closed', () => {
  expect(listLabels({ venue: closedVenue })).toEqual(['Closed on Sundays']);
});

it('does not apply the venue’s hours to an event with its own start time', () => {
  expect(listLabels({ venue: closedVenue, kind: 'event', startTime: '19:30' })).toEqual([]);
});

it('does not apply today’s hours to an exhibition that has not opened', () => {
  expect(listLabels({ venue: closedVenue, startDate: '2027-02-01' })).toEqual([]);
});
