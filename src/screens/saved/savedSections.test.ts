import { buildEvent, buildSavedEvent, TODAY } from '../../../test/factories';
import type { Event } from '../../api/types';

import { groupSavedItems } from './savedSections';

function groupTitles(events: Partial<Event>[]) {
  const items = events.map((fields) => buildSavedEvent({ event: buildEvent(fields) }));
  const sections = groupSavedItems(items, TODAY);
  return Object.fromEntries(
    sections.map(({ key, data }) => [key, data.map(({ event }) => event.title)]),
  );
}

test('Upcoming is ordered by the next start or end', () => {
  expect(
    groupTitles([
      { title: 'Ends in March', startDate: '2026-09-01', endDate: '2027-03-14' },
      { title: 'Evening', startDate: TODAY, endDate: TODAY, startTime: '19:30' },
      { title: 'Starts in February', startDate: '2027-02-01', endDate: '2027-06-01' },
      { title: 'Morning', startDate: TODAY, endDate: TODAY, startTime: '10:00' },
    ]),
  ).toEqual({ upcoming: ['Morning', 'Evening', 'Starts in February', 'Ends in March'] });
});

test('a site is last in Upcoming, whatever its dates', () => {
  expect(
    groupTitles([
      { title: 'Site', kind: 'site', startDate: '2020-01-01', endDate: '2020-01-01' },
      { title: 'Show' },
    ]),
  ).toEqual({ upcoming: ['Show', 'Site'] });
});

test('Past lists the latest first', () => {
  expect(
    groupTitles([
      { title: 'Autumn', startDate: '2026-10-01', endDate: '2026-10-01' },
      { title: 'Winter', startDate: '2026-09-01', endDate: '2026-12-18' },
    ]),
  ).toEqual({ past: ['Winter', 'Autumn'] });
});
