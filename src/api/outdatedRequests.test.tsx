import { act, waitFor } from '@testing-library/react-native';

import { TODAY } from '../../test/factories';
import { neverRespond } from '../../test/fakeServer';
import { renderScreen } from '../../test/renderScreen';
import { useSearchStore } from '../stores/searchState';
import { CENTRAL_LONDON } from '../utils/mapRegion';

import { useListings } from './listings';
import { useNearbyVenues } from './nearbyVenues';
import { usePins } from './pins';
import { useCatalogSearch, usePostcode } from './search';

/** Each hook's request depends on `date`, so that one change to the store outdates it. */
test.each<[string, (date: string) => unknown]>([
  ['/pins', () => usePins()],
  ['/venues', () => useNearbyVenues(CENTRAL_LONDON, 1)],
  ['/listings', (date) => useListings({ from: date, to: date })],
  ['/search', (date) => useCatalogSearch(date)],
  ['/postcodes', (date) => usePostcode(date === TODAY ? 'SW7' : 'SW8')],
])('a newer request to %s aborts the pending one', async (path, useRequest) => {
  const signals: RequestInit['signal'][] = [];
  function fetch(request: Request, init?: RequestInit) {
    if (request.url.includes(path)) signals.push(init?.signal);
    return neverRespond();
  }
  function Requester() {
    useRequest(useSearchStore((state) => state.date));
    return null;
  }
  await renderScreen(Requester, { services: { fetch } });
  await waitFor(() => expect(signals).toHaveLength(1));

  act(() => useSearchStore.getState().setDate('2027-02-01'));

  await waitFor(() => expect(signals.map((signal) => signal?.aborted)).toEqual([true, false]));
});
