import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../services/ServicesContext';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';

/** Each attempt at one message has the same key, so a retry after a timeout stores no second copy. */
export function useSendFeedback() {
  const api = useApi();
  const { generateId } = useServices();
  const [idempotencyKey, setIdempotencyKey] = useState(generateId);
  return useMutation({
    mutationFn: (feedback: Schemas['FeedbackCreate']) =>
      readData(api.POST('/feedback', { body: { ...feedback, idempotencyKey } })),
    onSuccess: () => setIdempotencyKey(generateId()),
  });
}
