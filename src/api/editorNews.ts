import { useApi } from './ApiContext';
import { readData } from './client';
import { useEditorList, useEditorWrite } from './editor';
import type { Schemas } from './types';

export function useEditorNews() {
  const api = useApi();
  return useEditorList(['news'], (query, signal) =>
    readData(api.GET('/editor/news', { params: { query }, signal })),
  );
}

export function useNewsActions() {
  const api = useApi();
  return {
    createNewsItem: useEditorWrite((body: Schemas['NewsCreate']) =>
      readData(api.POST('/editor/news', { body })),
    ),
    updateNewsItem: useEditorWrite(({ id, ...body }: Schemas['NewsUpdate'] & { id: string }) =>
      readData(api.PATCH('/editor/news/{id}', { params: { path: { id } }, body })),
    ),
    fetchNewsItem: (id: string) =>
      readData(api.GET('/editor/news/{id}', { params: { path: { id } } })),
  };
}
