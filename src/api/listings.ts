import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { operations } from './schema';
import { OPEN_FILTER_INTERVAL_MS } from './searchCriteria';
import type { Schemas } from './types';

export type Listings = Schemas['Listings'];
export type ListingSection = Schemas['ListingSection'];
export type ListingCriteria = NonNullable<operations['getListings']['parameters']['query']>;

function getListingsKey(criteria: ListingCriteria) {
  return ['listings', criteria];
}

export function getSectionPage(listings: Listings, section: ListingSection): Schemas['EventPage'] {
  return listings[section === 'sites' ? 'siteEvents' : (`${section}Events` as const)];
}

/** Returns the first page of every section of What's on. */
export function useListings(criteria: ListingCriteria) {
  const api = useApi();
  return useQuery({
    queryKey: getListingsKey(criteria),
    queryFn: ({ signal }) =>
      readData(api.GET('/listings', { params: { query: criteria }, signal })),
    refetchInterval: criteria.open ? OPEN_FILTER_INTERVAL_MS : false,
  });
}

/** Pages through one section, starting at once from the page that `useListings` cached. */
export function useSectionEvents(section: ListingSection, criteria: ListingCriteria) {
  const api = useApi();
  const cached = useQueryClient().getQueryState<Listings>(getListingsKey(criteria));
  return useInfiniteQuery({
    queryKey: ['listingSection', section, criteria],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(api.GET('/events', { params: { query: { ...criteria, section, cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    initialData: cached?.data && {
      pages: [getSectionPage(cached.data, section)],
      pageParams: [undefined],
    },
    initialDataUpdatedAt: cached?.dataUpdatedAt,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    meta: { persistence: 'none' },
  });
}
