import { createHoursSchema, toHoursValues, toOpeningHours, type HoursGroup } from './hoursValues';

function findError(groups: HoursGroup[], isKnown = true) {
  return createHoursSchema().validate({ isKnown, groups, exceptions: [] }).error?.message;
}

const fridays = (opens: string, closes: string) => ({ weekdays: [5], opens, closes });

test('groups the days that share a period, and converts back without loss', () => {
  const hours = {
    weekly: [
      { weekday: 2, opens: '10:00', closes: '17:45' },
      { weekday: 0, opens: '10:00', closes: '17:45' },
      { weekday: 5, opens: '10:00', closes: '22:00' },
    ],
    exceptions: [{ date: '2027-12-25' }, { date: '2027-05-31', opens: '11:00', closes: '16:00' }],
  };

  const values = toHoursValues(hours);

  expect(values.groups.map(({ weekdays }) => weekdays)).toEqual([[2, 0], [5]]);
  expect(toOpeningHours(values)).toEqual(hours);
});

test('keeps unknown hours unknown', () => {
  expect(toOpeningHours(toHoursValues(undefined))).toBeNull();
});

test.each([
  [fridays('10:00', '17:00'), fridays('10:00', '22:00')],
  [fridays('18:00', '02:00'), fridays('22:00', '23:00')],
])('refuses %j with %j', (first, second) => {
  expect(findError([first, second])).toMatch(/^Friday has overlapping hours/);
});

test('accepts a day with a break', () => {
  expect(findError([fridays('10:00', '13:00'), fridays('13:00', '17:00')])).toBeUndefined();
});

test('ignores hidden groups while the hours are unknown', () => {
  expect(findError([{ ...fridays('10:00', '17:00'), weekdays: [] }], false)).toBeUndefined();
});
