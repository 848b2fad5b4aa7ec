import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pin } from '../../api/types';
import type { MapMarker } from '../../services/mapTypes';

import { ClusterMarkerView, VenueMarkerView } from './MarkerViews';
import type { Cluster, MapItem } from './pinClusters';

/** Returns a marker for each item. With memoised arguments, the map skips rendering them again. */
export function usePinMarkers(items: MapItem[], onClusterPress: (cluster: Cluster) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return useMemo(() => {
    function createClusterMarker(cluster: Cluster): MapMarker {
      return {
        key: `${cluster.lat},${cluster.lon}:${cluster.venueCount}`,
        position: cluster,
        accessibilityLabel: t('map.markers.cluster', { count: cluster.venueCount }),
        content: <ClusterMarkerView venueCount={cluster.venueCount} />,
        onPress: () => onClusterPress(cluster),
      };
    }

    function createVenueMarker(pin: Pin): MapMarker {
      return {
        key: `${pin.id}:${pin.category}:${pin.eventCount}`,
        position: pin,
        accessibilityLabel: t('map.markers.venue', { name: pin.name, count: pin.eventCount }),
        content: <VenueMarkerView pin={pin} />,
        onPress: () => navigation.navigate('Venue', { venueId: pin.id }),
      };
    }

    return items.map((item) =>
      'clusterId' in item ? createClusterMarker(item) : createVenueMarker(item),
    );
  }, [items, navigation, onClusterPress, t]);
}
