import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ListingCriteria } from '../../api/listings';
import { useSearchStore } from '../../stores/searchState';

import { getDateRange, type RangeName } from './dateRanges';

interface ListingScope {
  rangeName: RangeName;
  /** Limits the listings to the Map's search radius, while the Map has a search point. */
  isNearby: boolean;
  setRangeName(rangeName: RangeName): void;
  setIsNearby(isNearby: boolean): void;
}

/** The choices that What's on and its "See all" lists share. */
export const useListingScopeStore = create<ListingScope>((set) => ({
  rangeName: 'searchDate',
  isNearby: false,
  setRangeName: (rangeName) => set({ rangeName }),
  setIsNearby: (isNearby) => set({ isNearby }),
}));

/** Returns the range, area and filters as the query parameters of the API. */
export function useListingCriteria(): ListingCriteria {
  const { rangeName, isNearby } = useListingScopeStore();
  return useSearchStore(
    useShallow(({ today, date, filters, center, radiusKm }) => ({
      ...getDateRange(rangeName, today, date),
      ...filters,
      ...(isNearby && center && { ...center, radius: radiusKm }),
    })),
  );
}
