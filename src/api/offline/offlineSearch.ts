import type { SearchResults, Venue } from '../types';

import type { OfflineCopy } from './offlineCopy';
import { attachHours } from './offlineDetails';
import { splitName } from './splitName';

const MAX_RESULT_COUNT = 20;

/** A copy's venues never change, so each one's names are split once. */
const wordsByVenue = new WeakMap<Venue, string[][]>();

function listNameWords(venue: Venue): string[][] {
  const words = wordsByVenue.get(venue) ?? [venue.name, ...venue.otherNames].map(splitName);
  wordsByVenue.set(venue, words);
  return words;
}

/** Returns the length of the shortest name with a word that starts with each of `queryWords`. */
function getMatchLength(venue: Venue, queryWords: string[]): number {
  const matchingNames = listNameWords(venue).filter((nameWords) =>
    queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord))),
  );
  return Math.min(...matchingNames.map((nameWords) => nameWords.join(' ').length));
}

/**
 * Finds venues by name, closest match first. Without a match it returns undefined, since the
 * server may still find a postcode, an event or a misspelt name.
 */
export function searchOfflineVenues(
  copy: OfflineCopy,
  text: string,
  today: string,
): SearchResults | undefined {
  const queryWords = splitName(text);
  if (queryWords.length === 0) return undefined;
  const venues = copy.venues
    .map((venue) => ({ venue, matchLength: getMatchLength(venue, queryWords) }))
    .filter(({ matchLength }) => Number.isFinite(matchLength))
    .sort((a, b) => a.matchLength - b.matchLength)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ venue }) => attachHours(copy, venue, today));
  return venues.length > 0 ? { venues, events: [] } : undefined;
}
