import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createApiClient } from '../api/client';
import { getActiveNewsOptions } from '../api/news';
import type { Services } from '../services/types';
import { withTimeout } from '../utils/withTimeout';

import { isDeepLink } from './deepLinks';

const NEWS_TIMEOUT_MS = 3000;

async function shouldOpenNews(services: Services, queryClient: QueryClient) {
  if (isDeepLink(await services.linking.getInitialUrl())) {
    return false;
  }
  // Cached news may have ended, so only a fresh response opens the panel.
  const items = await queryClient.fetchQuery({
    ...getActiveNewsOptions(createApiClient(services)),
    staleTime: 0,
    retry: false,
    networkMode: 'always',
  });
  return items.length > 0;
}

/**
 * Decides whether a cold launch opens News. A slow or failed request leaves it closed. It needs no
 * provider, so that the request is in flight while the fonts and the stored state load.
 */
export function useLaunchGate(services: Services, queryClient: QueryClient) {
  const [result, setResult] = useState<{ queryClient: QueryClient; hasNews?: boolean }>();

  useEffect(() => {
    void withTimeout(shouldOpenNews(services, queryClient), NEWS_TIMEOUT_MS)
      .catch(() => false)
      .then((hasNews) => setResult({ queryClient, hasNews }));
  }, [services, queryClient]);

  // A restart after a crash has a new client, and waits for a request of its own.
  if (result?.queryClient !== queryClient) return 'pending';
  return result.hasNews ? 'news' : 'default';
}
