import fc from 'fast-check';

import { buildEvent } from '../../../test/factories';
import { addDays, getLondonDateTime } from '../../utils/dates';

import { buildCalendarEntry, getVisitRange, needsVisitDate } from './calendarEntry';

const dailyRun = buildEvent({
  startDate: '2027-03-01',
  endDate: '2027-04-30',
  startTime: '10:00',
  endTime: '17:45',
  timeSpans: [
    { date: '2027-03-01', startsAt: '2027-03-01T10:00:00Z', endsAt: '2027-03-01T17:45:00Z' },
    { date: '2027-03-28', startsAt: '2027-03-28T09:00:00Z', endsAt: '2027-03-28T16:45:00Z' },
  ],
});

it('uses the title and the venue’s address', () => {
  expect(buildCalendarEntry(buildEvent())).toMatchObject({
    title: 'Patterns of the Silk Road',
    location: 'Victoria and Albert Museum, Cromwell Road, SW7 2RL',
  });
});

it('spans every day of an event without times, the last included', () => {
  const festival = buildEvent({ startDate: '2027-05-14', endDate: '2027-05-16' });

  expect(buildCalendarEntry(festival)).toMatchObject({
    isAllDay: true,
    firstDate: '2027-05-14',
    lastDate: '2027-05-16',
  });
});

it('takes the server’s instants for an event that runs past midnight', () => {
  const date = '2027-06-12';
  const instants = { startsAt: '2027-06-12T21:00:00.000Z', endsAt: '2027-06-13T02:00:00.000Z' };
  const event = buildEvent({
    startDate: date,
    endDate: date,
    startTime: '22:00',
    endTime: '03:00',
    timeSpans: [{ date, ...instants }],
  });

  expect(buildCalendarEntry(event)).toMatchObject({ isAllDay: false, ...instants });
});

it('starts at the same London time on any day of a run, across the clock change', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 60 }), (dayIndex) => {
      const date = addDays(dailyRun.startDate, dayIndex);
      const entry = buildCalendarEntry(dailyRun, date);
      expect(!entry.isAllDay && getLondonDateTime(entry.startsAt)).toEqual({ date, time: '10:00' });
    }),
    { seed: 6 },
  );
});

it('makes the whole of a timed run an all-day entry', () => {
  expect(buildCalendarEntry(dailyRun)).toMatchObject({ isAllDay: true, lastDate: '2027-04-30' });
});

it('adds a site on the chosen day, whatever its own dates', () => {
  const entry = buildCalendarEntry(buildEvent({ kind: 'site' }), '2027-08-01');

  expect(entry).toMatchObject({ isAllDay: true, firstDate: '2027-08-01', lastDate: '2027-08-01' });
});

it.each([
  ['a run with daily hours', true, dailyRun],
  ['a site', true, buildEvent({ kind: 'site' })],
  ['a run without times', false, buildEvent()],
  ['a one-day event', false, { ...dailyRun, endDate: dailyRun.startDate }],
])('asks for the day of a visit to %s: %s', (_description, expected, event) => {
  expect(needsVisitDate(event)).toBe(expected);
});

it('offers only the days of a run that are still to come', () => {
  expect(getVisitRange(dailyRun, '2027-03-20')).toEqual({
    firstDate: '2027-03-20',
    lastDate: '2027-04-30',
  });
});
