import { useApi } from './ApiContext';
import { readData } from './client';
import { useEditorQuery } from './editor';

export function useEditorSummary() {
  const api = useApi();
  return useEditorQuery(['summary'], (signal) => readData(api.GET('/editor/summary', { signal })));
}
