import { useCallback, useMemo, useState } from 'react';

import type { Pin } from '../../api/types';
import { useSearchStore } from '../../stores/searchState';
import type { Coordinates } from '../../utils/distance';

interface Selection {
  venueIds: Set<string>;
  /** The search centre at the time of selection. A new search ends the selection. */
  center: Coordinates | null;
}

/** Tracks the venues of a pressed cluster that cannot split, as the pins change under it. */
export function useSharedPosition(allPins: Pin[] | undefined) {
  const center = useSearchStore((state) => state.center);
  const [selection, setSelection] = useState<Selection>();
  if (selection && selection.center !== center) {
    setSelection(undefined);
  }
  const pins = useMemo(() => {
    const selectedPins = selection && allPins?.filter(({ id }) => selection.venueIds.has(id));
    return selectedPins?.sort((a, b) => a.name.localeCompare(b.name)) ?? [];
  }, [allPins, selection]);

  return {
    pins,
    selectPins: useCallback((selectedPins: Pin[]) => {
      const venueIds = new Set(selectedPins.map(({ id }) => id));
      setSelection({ venueIds, center: useSearchStore.getState().center });
    }, []),
    clearSelection: useCallback(() => setSelection(undefined), []),
  };
}
