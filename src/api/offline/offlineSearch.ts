import type { SearchResults, Venue } from '../types';

import type { OfflineCopy } from './offlineCopy';
import { attachHours } from './offlineDetails';
import { splitName } from './splitName';

const MAX_RESULT_COUNT = 20;

interface SearchableName {
  venue: Venue;
  /** The name's words, each after a space, so that `includes` can test the start of a word. */
  words: string;
}

/** A copy's venues never change, so their names are split once. */
const namesByCopy = new WeakMap<OfflineCopy, SearchableName[]>();

function listNames(copy: OfflineCopy): SearchableName[] {
  const names =
    namesByCopy.get(copy) ??
    copy.venues.flatMap((venue) =>
      [venue.name, ...venue.otherNames].map((name) => ({
        venue,
        words: ` ${splitName(name).join(' ')}`,
      })),
    );
  namesByCopy.set(copy, names);
  return names;
}

/**
 * Finds venues by name, shortest match first. Without a match it returns undefined, since the
 * server may still find a postcode, an event or a misspelt name.
 */
export function searchOfflineVenues(
  copy: OfflineCopy,
  text: string,
  today: string,
): SearchResults | undefined {
  const queryWords = splitName(text);
  if (queryWords.length === 0) return undefined;
  const prefixes = queryWords.map((word) => ` ${word}`);
  const matchingVenues = listNames(copy)
    .filter(({ words }) => prefixes.every((prefix) => words.includes(prefix)))
    .sort((a, b) => a.words.length - b.words.length)
    .map(({ venue }) => venue);
  const venues = [...new Set(matchingVenues)]
    .slice(0, MAX_RESULT_COUNT)
    .map((venue) => attachHours(copy, venue, today));
  return venues.length > 0 ? { venues, events: [] } : undefined;
}
