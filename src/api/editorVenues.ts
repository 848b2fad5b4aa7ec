import type { Coordinates } from '../utils/distance';

import { useApi } from './ApiContext';
import { readData } from './client';
import { useEditorList, useEditorQuery, useEditorWrite } from './editor';
import type { Schemas } from './types';

export function useEditorVenues(filter: { q: string; state: Schemas['VenueState'] }) {
  const api = useApi();
  return useEditorList(['venues', filter], (page, signal) =>
    readData(api.GET('/editor/venues', { params: { query: { ...filter, ...page } }, signal })),
  );
}

/** Lists the venues near `position` whose name resembles `name`. Idle until both are given. */
export function useSimilarVenues(name: string, position: Coordinates | null) {
  const api = useApi();
  return useEditorQuery(
    ['similarVenues', name, position],
    async (signal) => {
      if (!position) return [];
      const params = { query: { name, ...position } };
      return (await readData(api.GET('/editor/similar-venues', { params, signal }))).items;
    },
    { enabled: name !== '' && position !== null },
  );
}

export function useVenueActions() {
  const api = useApi();
  return {
    createVenue: useEditorWrite((body: Schemas['VenueCreate']) =>
      readData(api.POST('/editor/venues', { body })),
    ),
    updateVenue: useEditorWrite(({ id, ...body }: Schemas['VenueUpdate'] & { id: string }) =>
      readData(api.PATCH('/editor/venues/{id}', { params: { path: { id } }, body })),
    ),
    fetchVenue: (id: string) =>
      readData(api.GET('/editor/venues/{id}', { params: { path: { id } } })),
    fetchVenueImpact: (id: string) =>
      readData(api.GET('/editor/venues/{id}/impact', { params: { path: { id } } })),
  };
}
