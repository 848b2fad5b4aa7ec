import { AppState } from 'react-native';
import { create } from 'zustand';

import type { SearchKind } from '../api/types';
import type { Clock } from '../services/types';
import {
  addDays,
  clampDate,
  getLondonDateTime,
  MINUTE_MS,
  type LondonDateTime,
} from '../utils/dates';
import type { Coordinates } from '../utils/distance';

export const DEFAULT_RADIUS_KM = 1;
export const WIDE_RADIUS_KM = 3;
const MAX_DAYS_AHEAD = 365;

export interface SearchFilters {
  free: boolean;
  open: boolean;
  stepFree: boolean;
}

/** Where the search centre came from. Walking times are shown only for `user`. */
type SearchOrigin = 'pin' | 'postcode' | 'user';

const NO_FILTERS: SearchFilters = { free: false, open: false, stepFree: false };

interface SearchState {
  /** London's date and time. `trackLondonTime` sets both, and `date`, before any screen renders. */
  today: string;
  time: string;
  date: string;
  option: SearchKind;
  filters: SearchFilters;
  /** Null until a point is chosen. The Map shows the Venue list while it is set. */
  center: Coordinates | null;
  origin: SearchOrigin;
  /** The postcode that was searched, when `origin` is `postcode`. */
  postcode?: string;
  radiusKm: number;
  /** Also moves a search date that has become past. */
  setNow(now: LondonDateTime): void;
  /** Clamps `date` to the allowed range. */
  setDate(date: string): void;
  setOption(option: SearchKind): void;
  toggleFilter(name: keyof SearchFilters): void;
  clearFilters(): void;
  /** Starts a search at the default radius. */
  searchAround(center: Coordinates, origin: SearchOrigin, postcode?: string): void;
  setRadius(radiusKm: number): void;
  clearCenter(): void;
}

export function getLastSearchDate(today: string): string {
  return addDays(today, MAX_DAYS_AHEAD);
}

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(filters).includes(true);
}

function clampSearchDate(date: string, today: string): string {
  return clampDate(date, today, getLastSearchDate(today));
}

export const useSearchStore = create<SearchState>((set) => ({
  today: '',
  time: '',
  date: '',
  option: 'all',
  filters: NO_FILTERS,
  center: null,
  origin: 'pin',
  radiusKm: DEFAULT_RADIUS_KM,
  setNow: ({ date: today, time }) =>
    set(({ date }) => ({ today, time, date: clampSearchDate(date, today) })),
  setDate: (date) => set(({ today }) => ({ date: clampSearchDate(date, today) })),
  setOption: (option) => set({ option }),
  toggleFilter: (name) =>
    set(({ filters }) => ({ filters: { ...filters, [name]: !filters[name] } })),
  clearFilters: () => set({ filters: NO_FILTERS }),
  searchAround: ({ lat, lon }, origin, postcode) =>
    set({ center: { lat, lon }, origin, postcode, radiusKm: DEFAULT_RADIUS_KM }),
  setRadius: (radiusKm) => set({ radiusKm }),
  clearCenter: () => set({ center: null, origin: 'pin', postcode: undefined }),
}));

/**
 * Sets the time now, on each return to the foreground, and at each minute boundary, which includes
 * London's midnight. Returns the function that stops it.
 */
export function trackLondonTime(clock: Clock): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime() {
    const now = clock.now();
    useSearchStore.getState().setNow(getLondonDateTime(now));
    clearTimeout(timer);
    timer = setTimeout(updateTime, MINUTE_MS - (now.getTime() % MINUTE_MS));
  }

  updateTime();
  const subscription = AppState.addEventListener('change', updateTime);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
