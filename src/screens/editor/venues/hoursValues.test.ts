import { createHoursSchema, toHoursValues, toOpeningHours, type HoursGroup } from './hoursValues';

function findError(groups: HoursGroup[], isKnown = true) {
  return createHoursSchema().validate({ isKnown, groups, exceptions: [] }).error?.message;
}

function buildFridayGroup(opens: string, closes: string): HoursGroup {
  return { weekdays: [5], opens, closes };
}

const HOURS = {
  weekly: [
    { weekday: 2, opens: '10:00', closes: '17:45' },
    { weekday: 0, opens: '10:00', closes: '17:45' },
    { weekday: 5, opens: '10:00', closes: '22:00' },
  ],
  exceptions: [{ date: '2027-12-25' }, { date: '2027-05-31', opens: '11:00', closes: '16:00' }],
};

test('groups the days that share a period', () => {
  expect(toHoursValues(HOURS).groups.map(({ weekdays }) => weekdays)).toEqual([[2, 0], [5]]);
});

test('converts hours to form values and back without loss', () => {
  expect(toOpeningHours(toHoursValues(HOURS))).toEqual(HOURS);
});

test('keeps unknown hours unknown', () => {
  expect(toOpeningHours(toHoursValues(undefined))).toBeNull();
});

test.each([
  [buildFridayGroup('10:00', '17:00'), buildFridayGroup('10:00', '22:00')],
  [buildFridayGroup('18:00', '02:00'), buildFridayGroup('22:00', '23:00')],
])('refuses %j with %j', (first, second) => {
  expect(findError([first, second])).toMatch(/^Friday has overlapping hours/);
});

test('accepts a day with a break', () => {
  expect(
    findError([buildFridayGroup('10:00', '13:00'), buildFridayGroup('13:00', '17:00')]),
  ).toBeUndefined();
});

test('ignores hidden groups while the hours are unknown', () => {
  expect(
    findError([{ ...buildFridayGroup('10:00', '17:00'), weekdays: [] }], false),
  ).toBeUndefined();
});
