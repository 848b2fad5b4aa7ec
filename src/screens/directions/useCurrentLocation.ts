import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Requests the device's position on mount and on `refetch`. It is never cached or stored. */
export function useCurrentLocation() {
  const { location } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['device', 'location'],
    queryFn: () => location.getCurrentPosition(),
    networkMode: 'always',
    gcTime: 0,
    staleTime: 0,
    // On Android a request for the permission, or to switch location on, takes the app out of the
    // foreground. Repeating a failed request on each return would therefore never end.
    refetchOnWindowFocus: ({ state }) => state.data?.status === 'located',
    meta: { persistence: 'none' },
  });

  const isDenied = data?.status === 'denied';
  useEffect(() => {
    if (!isDenied) return undefined;
    // The user may have granted the permission in Settings.
    return focusManager.subscribe(async (isFocused) => {
      if (isFocused && (await location.hasPermission())) await refetch();
    });
  }, [isDenied, location, refetch]);

  return { data, isFetching, refetch };
}
