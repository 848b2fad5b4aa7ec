import { getDateRange } from './dateRanges';

test.each([
  ['Monday', '2027-01-11', '2027-01-16', '2027-01-17'],
  ['Friday', '2027-01-15', '2027-01-16', '2027-01-17'],
  ['Saturday', '2027-01-16', '2027-01-16', '2027-01-17'],
  ['Sunday', '2027-01-17', '2027-01-17', '2027-01-17'],
])('finds what is left of this weekend on a %s', (_weekday, today, from, to) => {
  expect(getDateRange('weekend', today, '2027-06-01')).toEqual({ from, to });
});

test('counts today among the next 7 days', () => {
  expect(getDateRange('week', '2027-01-10', '2027-06-01')).toEqual({
    from: '2027-01-10',
    to: '2027-01-16',
  });
});

test('takes tomorrow from today, not from the search date', () => {
  expect(getDateRange('tomorrow', '2027-01-10', '2027-06-01').from).toBe('2027-01-11');
});
