import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Pin } from '../../api/types';
import { Icon } from '../../components/primitives/Icon';
import { useServices } from '../../services/ServicesContext';
import type { MapHandle, MapPadding } from '../../services/mapTypes';
import { DEFAULT_RADIUS_KM, useSearchStore } from '../../stores/searchState';
import { CENTRAL_LONDON, getRegionAround, type MapRegion } from '../../utils/mapRegion';

import {
  createPinIndex,
  getExpansionRegion,
  listClusterPins,
  listMapItems,
  splitClusters,
  type Cluster,
} from './pinClusters';
import { usePinMarkers } from './usePinMarkers';

export const INITIAL_REGION = getRegionAround(CENTRAL_LONDON, 3600);

/** Leaves a margin around the search circle. */
const CIRCLE_MARGIN_FACTOR = 1.03;

interface VenueMapProps {
  pins: Pin[] | undefined;
  /** The last value passed to `onRegionChange`. */
  region: MapRegion;
  padding: MapPadding;
  showsUserLocation: boolean;
  onRegionChange: (region: MapRegion) => void;
  /** Called for a cluster that no zoom level splits. */
  onSharedPositionPress: (pins: Pin[]) => void;
}

/** The map with its clustered pins. It follows the search centre, and a tap moves that centre. */
export function VenueMap({ pins, region, onSharedPositionPress, ...mapProps }: VenueMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { width } = useWindowDimensions();
  const center = useSearchStore((state) => state.center);
  const origin = useSearchStore((state) => state.origin);
  const radiusMeters = useSearchStore((state) => state.radiusKm * 1000);
  const searchAround = useSearchStore((state) => state.searchAround);
  const mapRef = useRef<MapHandle>(null);
  const index = useMemo(() => createPinIndex(pins ?? []), [pins]);
  const circle = useMemo(
    () => (center ? { center, radiusMeters } : undefined),
    [center, radiusMeters],
  );
  // The wider area holds too many venues to draw apart.
  const detailCircle = radiusMeters === DEFAULT_RADIUS_KM * 1000 ? circle : undefined;
  const regionItems = useMemo(() => listMapItems(index, region, width), [index, region, width]);
  const items = useMemo(
    () => splitClusters(regionItems, detailCircle),
    [regionItems, detailCircle],
  );

  useEffect(() => {
    if (center) {
      mapRef.current?.animateToRegion(getRegionAround(center, radiusMeters * CIRCLE_MARGIN_FACTOR));
    }
  }, [center, radiusMeters]);

  const openCluster = useCallback(
    (cluster: Cluster) => {
      const expansionRegion = getExpansionRegion(cluster, region, width);
      if (expansionRegion) {
        mapRef.current?.animateToRegion(expansionRegion);
      } else {
        onSharedPositionPress(listClusterPins(cluster));
      }
    },
    [region, width, onSharedPositionPress],
  );

  const markers = [...usePinMarkers(items, openCluster)];
  // The map draws the user's own position as its location dot.
  if (center && origin !== 'user') {
    markers.unshift({
      key: 'search-point',
      position: center,
      anchor: 'bottom',
      zIndex: 1,
      accessibilityLabel: t('map.markers.searchPoint'),
      content: <Icon name="location" size="lg" />,
    });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t('map.label')}
      initialRegion={INITIAL_REGION}
      markers={markers}
      circle={circle}
      onPress={(position) => searchAround(position, 'pin')}
      {...mapProps}
    />
  );
}
