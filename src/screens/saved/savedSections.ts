import type { SavedItem } from '../../api/savedEvents';
import type { Event } from '../../api/types';

const LAST_DATE = '9999-12-31';

interface SavedSection {
  key: 'upcoming' | 'past';
  data: SavedItem[];
}

export function isPastEvent({ kind, endDate }: Event, today: string): boolean {
  return kind !== 'site' && endDate < today;
}

/** Orders by the next date that matters: a running event's last day, or else its first. */
function getUpcomingSortKey({ kind, startDate, endDate, startTime }: Event, today: string): string {
  if (kind === 'site') return LAST_DATE;
  return startDate < today ? endDate : `${startDate} ${startTime ?? ''}`;
}

/** Compares ISO dates by code unit. On Hermes each `localeCompare` is a slow native call. */
function compareDates(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function compareTitles(a: SavedItem, b: SavedItem): number {
  return a.event.title.localeCompare(b.event.title) || a.event.id.localeCompare(b.event.id);
}

/**
 * Groups `items` by London's date `today`, omitting an empty group. Upcoming runs soonest first with
 * sites last, and Past runs latest first.
 */
export function groupSavedItems(items: SavedItem[], today: string): SavedSection[] {
  const upcoming = items
    .filter(({ event }) => !isPastEvent(event, today))
    .sort(
      (a, b) =>
        compareDates(getUpcomingSortKey(a.event, today), getUpcomingSortKey(b.event, today)) ||
        compareTitles(a, b),
    );
  const past = items
    .filter(({ event }) => isPastEvent(event, today))
    .sort((a, b) => compareDates(b.event.endDate, a.event.endDate) || compareTitles(a, b));
  const sections: SavedSection[] = [
    { key: 'upcoming', data: upcoming },
    { key: 'past', data: past },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
