import { addDays, getWeekday } from '../../utils/dates';

export const RANGE_NAMES = ['searchDate', 'tomorrow', 'weekend', 'week'] as const;

export type RangeName = (typeof RANGE_NAMES)[number];

const SUNDAY = 0;
const SATURDAY = 6;

/** Returns a range's first and last dates. A weekend that has begun starts today. */
export function getDateRange(name: RangeName, today: string, searchDate: string) {
  switch (name) {
    case 'searchDate':
      return { from: searchDate, to: searchDate };
    case 'tomorrow':
      return { from: addDays(today, 1), to: addDays(today, 1) };
    case 'weekend': {
      const weekday = getWeekday(today);
      if (weekday === SUNDAY) return { from: today, to: today };
      const saturday = addDays(today, SATURDAY - weekday);
      return { from: saturday, to: addDays(saturday, 1) };
    }
    case 'week':
      return { from: today, to: addDays(today, 6) };
  }
}
