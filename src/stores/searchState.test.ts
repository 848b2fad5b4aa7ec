import { AppState } from 'react-native';

import { setUpTimeZone } from '../../test/timeZone';

import { trackLondonTime, useSearchStore } from './searchState';

let stopTracking: () => void;

function startAt(instant: string) {
  jest.useFakeTimers({ now: new Date(instant) });
  stopTracking = trackLondonTime({ now: () => new Date() });
  return useSearchStore.getState();
}

afterEach(() => {
  stopTracking();
  jest.useRealTimers();
});

describe('on a phone in New York', () => {
  setUpTimeZone('America/New_York');

  test('the search date starts as London’s today', () => {
    expect(startAt('2027-03-15T00:30:00Z').date).toBe('2027-03-15');
  });
});

test.each([
  ['2027-03-14', '2027-03-15'],
  ['2028-03-14', '2028-03-14'],
  ['2028-03-15', '2028-03-14'],
])('on 15 March 2027, choosing %s gives %s', (date, expected) => {
  startAt('2027-03-15T00:30:00Z').setDate(date);

  expect(useSearchStore.getState().date).toBe(expected);
});

test('the search date moves at London’s midnight', () => {
  startAt('2027-06-20T22:59:30Z');

  jest.advanceTimersByTime(30_000);

  expect(useSearchStore.getState()).toMatchObject({ today: '2027-06-21', date: '2027-06-21' });
});

test.each([
  ['2027-06-21', '2027-06-22'],
  ['2027-06-25', '2027-06-25'],
])('a search date of %s is %s on returning to the foreground on 22 June', (date, expected) => {
  startAt('2027-06-20T12:00:00Z').setDate(date);

  jest.setSystemTime(new Date('2027-06-22T12:00:00Z'));
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(useSearchStore.getState().date).toBe(expected);
});

test('a new search returns to the 1 km radius', () => {
  const { setRadius, searchAround } = startAt('2027-06-20T12:00:00Z');
  setRadius(3);

  searchAround({ lat: 51.5, lon: -0.12 }, 'pin');

  expect(useSearchStore.getState().radiusKm).toBe(1);
});
