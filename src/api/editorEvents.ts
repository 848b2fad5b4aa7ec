import { useApi } from './ApiContext';
import { readData } from './client';
import { useEditorList, useEditorWrite } from './editor';
import type { EventStatus, Schemas } from './types';

export interface EditorEventFilter {
  q: string;
  venueId?: string;
  status?: EventStatus;
  period?: Schemas['EventPeriod'];
}

export function useEditorEvents(filter: EditorEventFilter) {
  const api = useApi();
  return useEditorList(['events', filter], (page, signal) =>
    readData(api.GET('/editor/events', { params: { query: { ...filter, ...page } }, signal })),
  );
}

export function useEventActions() {
  const api = useApi();
  return {
    createEvent: useEditorWrite((body: Schemas['EventCreate']) =>
      readData(api.POST('/editor/events', { body })),
    ),
    updateEvent: useEditorWrite(({ id, ...body }: Schemas['EventUpdate'] & { id: string }) =>
      readData(api.PATCH('/editor/events/{id}', { params: { path: { id } }, body })),
    ),
    deleteEvent: useEditorWrite((id: string) =>
      readData(api.DELETE('/editor/events/{id}', { params: { path: { id } } })),
    ),
    applyEventBatch: useEditorWrite((body: Schemas['EventBatch']) =>
      readData(api.POST('/editor/event-batches', { body })),
    ),
    /** Returns the id of every draft that matches `filter`, on any page of the list. */
    async fetchDraftIds({ q, venueId, period }: EditorEventFilter) {
      const params = { query: { q, venueId, period } };
      return (await readData(api.GET('/editor/draft-ids', { params }))).ids;
    },
    fetchEvent: (id: string) =>
      readData(api.GET('/editor/events/{id}', { params: { path: { id } } })),
    fetchEventImpact: (id: string, scope: Schemas['SeriesScope']) =>
      readData(
        api.GET('/editor/events/{id}/impact', { params: { path: { id }, query: { scope } } }),
      ),
  };
}
