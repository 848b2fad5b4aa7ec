import { useApi } from './ApiContext';
import { readData } from './client';
import { useEditorList, useEditorWrite } from './editor';
import type { Schemas } from './types';

export function useFeedbackInbox() {
  const api = useApi();
  return useEditorList(['feedback'], (query, signal) =>
    readData(api.GET('/editor/feedback', { params: { query }, signal })),
  );
}

export function useUpdateFeedback() {
  const api = useApi();
  return useEditorWrite(({ id, ...body }: Schemas['FeedbackUpdate'] & { id: string }) =>
    readData(api.PATCH('/editor/feedback/{id}', { params: { path: { id } }, body })),
  );
}
