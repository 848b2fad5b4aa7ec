import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '../api/ApiContext';
import type { ApiClient } from '../api/client';
import { getActiveNewsOptions } from '../api/news';
import { useServices } from '../services/ServicesContext';
import type { LinkingService } from '../services/types';
import { withTimeout } from '../utils/withTimeout';

import { isDeepLink } from './deepLinks';

const NEWS_TIMEOUT_MS = 3000;

async function shouldOpenNews(api: ApiClient, queryClient: QueryClient, linking: LinkingService) {
  if (isDeepLink(await linking.getInitialUrl())) {
    return false;
  }
  // Cached news may have ended, so only a fresh response opens the panel.
  const items = await queryClient.fetchQuery({
    ...getActiveNewsOptions(api),
    staleTime: 0,
    retry: false,
    networkMode: 'always',
  });
  return items.length > 0;
}

/** Decides whether a cold launch opens News. A slow or failed request leaves it closed. */
export function useLaunchGate(): 'pending' | 'news' | 'default' {
  const api = useApi();
  const queryClient = useQueryClient();
  const { linking } = useServices();
  const [destination, setDestination] = useState<'pending' | 'news' | 'default'>('pending');

  useEffect(() => {
    withTimeout(shouldOpenNews(api, queryClient, linking), NEWS_TIMEOUT_MS).then(
      (hasNews) => setDestination(hasNews ? 'news' : 'default'),
      () => setDestination('default'),
    );
  }, [api, queryClient, linking]);

  return destination;
}
