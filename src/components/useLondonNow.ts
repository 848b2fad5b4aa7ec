import { useShallow } from 'zustand/react/shallow';

import { useSearchStore } from '../stores/searchState';
import type { LondonDateTime } from '../utils/dates';

/** Returns London's date and time, and renders again each minute. */
export function useLondonNow(): LondonDateTime {
  return useSearchStore(useShallow(({ today, time }) => ({ date: today, time })));
}
