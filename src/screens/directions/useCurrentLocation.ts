import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';

/** Requests the device's position on mount and on `refetch`. It is never cached or stored. */
export function useCurrentLocation() {
  const { location } = useServices();
  return useQuery({
    queryKey: ['device', 'location'],
    queryFn: () => location.getCurrentPosition(),
    networkMode: 'always',
    gcTime: 0,
    staleTime: 0,
    // Returning from Settings or a maps app updates the route. After a refusal that can be asked
    // again it must not: Android's permission dialog itself takes the app out of the foreground.
    refetchOnWindowFocus: ({ state: { data } }) => !(data?.status === 'denied' && data.canAskAgain),
    meta: { persistence: 'none' },
  });
}
