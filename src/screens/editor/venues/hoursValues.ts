import Joi from 'joi';

import type { OpeningHours, OpeningPeriod } from '../../../api/types';
import { i18n } from '../../../i18n';
import { formatWeekday, getMinuteOfDay, MINUTES_PER_DAY, WEEKDAYS } from '../../../utils/dates';
import { createDateSchema, createWeekdaysSchema } from '../shared/fieldSchemas';

const MAX_WEEKLY_PERIOD_COUNT = 21;
export const MAX_EXCEPTION_COUNT = 100;
const DEFAULT_PERIOD: OpeningPeriod = { opens: '10:00', closes: '17:00' };

/** One period on several weekdays, so that "daily, 10:00 to 17:45" is entered once. */
export interface HoursGroup extends OpeningPeriod {
  weekdays: number[];
}

interface ExceptionValues extends OpeningPeriod {
  date: string;
  isClosed: boolean;
}

export interface HoursValues {
  isKnown: boolean;
  groups: HoursGroup[];
  exceptions: ExceptionValues[];
}

/** Returns a group for the weekdays that `groups` leaves closed. */
export function createHoursGroup(groups: HoursGroup[]): HoursGroup {
  const weekdays = WEEKDAYS.filter((day) => !groups.some((group) => group.weekdays.includes(day)));
  const { opens, closes } = groups.at(-1) ?? DEFAULT_PERIOD;
  return { weekdays, opens, closes };
}

export function createException(): ExceptionValues {
  return { date: '', isClosed: true, ...DEFAULT_PERIOD };
}

export function toHoursValues(hours: OpeningHours | undefined): HoursValues {
  if (!hours) return { isKnown: false, groups: [createHoursGroup([])], exceptions: [] };
  const groups: HoursGroup[] = [];
  for (const weekday of WEEKDAYS) {
    for (const { opens, closes } of hours.weekly.filter((period) => period.weekday === weekday)) {
      const group = groups.find((other) => other.opens === opens && other.closes === closes);
      if (group) group.weekdays.push(weekday);
      else groups.push({ weekdays: [weekday], opens, closes });
    }
  }
  const exceptions = hours.exceptions.map(({ date, opens, closes }) => ({
    date,
    isClosed: opens === undefined,
    opens: opens ?? DEFAULT_PERIOD.opens,
    closes: closes ?? DEFAULT_PERIOD.closes,
  }));
  return { isKnown: true, groups, exceptions };
}

export function toOpeningHours({ isKnown, groups, exceptions }: HoursValues): OpeningHours | null {
  if (!isKnown) return null;
  return {
    weekly: groups.flatMap(({ weekdays, opens, closes }) =>
      weekdays.map((weekday) => ({ weekday, opens, closes })),
    ),
    exceptions: exceptions.map(({ date, isClosed, opens, closes }) =>
      isClosed ? { date } : { date, opens, closes },
    ),
  };
}

/** A closing time that is not after the opening time is on the next day. */
function getClosingMinute({ opens, closes }: OpeningPeriod): number {
  return getMinuteOfDay(closes) + (closes <= opens ? MINUTES_PER_DAY : 0);
}

function arePeriodsOverlapping(a: OpeningPeriod, b: OpeningPeriod): boolean {
  return (
    getMinuteOfDay(a.opens) < getClosingMinute(b) && getMinuteOfDay(b.opens) < getClosingMinute(a)
  );
}

/** Returns why `group` cannot follow `earlierGroups`, or undefined when it can. */
function findGroupError(group: HoursGroup, earlierGroups: HoursGroup[]): string | undefined {
  const overlappingDay = earlierGroups
    .filter((other) => arePeriodsOverlapping(group, other))
    .flatMap((other) => other.weekdays)
    .find((weekday) => group.weekdays.includes(weekday));
  if (overlappingDay !== undefined) {
    return i18n.t('editor.hours.overlap', { day: formatWeekday(overlappingDay) });
  }
  const periodCount = [...earlierGroups, group].flatMap(({ weekdays }) => weekdays).length;
  return periodCount > MAX_WEEKLY_PERIOD_COUNT ? i18n.t('editor.hours.tooManyPeriods') : undefined;
}

export function createHoursSchema() {
  const weekdays = createWeekdaysSchema().custom((value: number[], { state, message }) => {
    const [group, groups]: [HoursGroup, HoursGroup[]] = state.ancestors;
    const error = findGroupError(group, groups.slice(0, Number(state.path?.at(-2))));
    return error ? message({ custom: error }) : value;
  });
  return Joi.object().when('.isKnown', {
    is: true,
    then: Joi.object({
      isKnown: Joi.boolean(),
      groups: Joi.array().items(Joi.object({ weekdays }).unknown()),
      exceptions: Joi.array().items(Joi.object({ date: createDateSchema() }).unknown()),
    }),
  });
}
