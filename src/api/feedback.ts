import { useMutation } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';

export function useSendFeedback() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['FeedbackCreate']) => readData(api.POST('/feedback', { body })),
  });
}
