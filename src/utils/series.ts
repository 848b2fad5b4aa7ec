import type { Event } from '../api/types';

/** Keeps the first event of each series in `events`, with the others as its `laterOccurrences`. */
export function collapseSeries(events: Event[]): Event[] {
  const groups = new Map<string, [Event, ...Event[]]>();
  for (const event of events) {
    const key = event.seriesId ?? event.id;
    const group = groups.get(key);
    if (group) group.push(event);
    else groups.set(key, [event]);
  }
  return [...groups.values()].map(([first, ...laterOccurrences]) =>
    laterOccurrences.length > 0 ? { ...first, laterOccurrences } : first,
  );
}
