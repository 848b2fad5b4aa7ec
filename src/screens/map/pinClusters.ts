import Supercluster from 'supercluster';

import type { Pin } from '../../api/types';
import type { MapViewProps } from '../../services/mapTypes';
import { getDistanceMeters, type Coordinates } from '../../utils/distance';
import type { MapRegion } from '../../utils/mapRegion';

/** With the search point, the map mounts at most 150 markers. */
export const MAX_MARKER_COUNT = 149;

const TILE_SIZE = 256;
const CLUSTER_RADIUS_POINTS = 36;
/** Venues that are still clustered at this zoom level, within about 14 m, are shown as a list. */
const MAX_ZOOM = 18;
/** Lands inside the target zoom level, whatever rounding the native map applies. */
const ZOOM_OVERSHOOT = 0.3;

export interface Cluster extends Coordinates {
  clusterId: number;
  venueCount: number;
}

type MapItem = Pin | Cluster;

type PinIndex = Supercluster<Pin>;

export function createPinIndex(pins: Pin[]): PinIndex {
  const options = { extent: TILE_SIZE, radius: CLUSTER_RADIUS_POINTS, maxZoom: MAX_ZOOM };
  return new Supercluster<Pin>(options).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    })),
  );
}

/** Returns the span of longitude that a map `width` points wide shows at zoom level 0. */
function getWorldLonDelta(width: number): number {
  return (360 * width) / TILE_SIZE;
}

function toMapItem({ properties, geometry }: ReturnType<PinIndex['getChildren']>[0]): MapItem {
  if (!('cluster' in properties)) return properties;
  const [lon = 0, lat = 0] = geometry.coordinates;
  return { clusterId: properties.cluster_id, venueCount: properties.point_count, lat, lon };
}

/**
 * Returns at most `MAX_MARKER_COUNT` pins and clusters that cover `region` and a margin. Clusters
 * inside `detailCircle` are split one zoom level early.
 */
export function listMapItems(
  index: PinIndex,
  region: MapRegion,
  width: number,
  detailCircle?: MapViewProps['circle'],
): MapItem[] {
  const { lat, lon, latDelta, lonDelta } = region;
  // The margin covers the map under the controls, and the start of a pan.
  const bounds: [number, number, number, number] = [
    lon - lonDelta * 0.75,
    lat - latDelta,
    lon + lonDelta * 0.75,
    lat + latDelta,
  ];
  let zoom = Math.min(Math.floor(Math.log2(getWorldLonDelta(width) / lonDelta)), MAX_ZOOM);
  let features = index.getClusters(bounds, zoom);
  while (features.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    features = index.getClusters(bounds, zoom);
  }
  const items = features.map(toMapItem);
  if (!detailCircle || zoom === MAX_ZOOM) return items;

  const detailedItems = items.flatMap((item) =>
    'clusterId' in item &&
    getDistanceMeters(detailCircle.center, item) <= detailCircle.radiusMeters &&
    index.getClusterExpansionZoom(item.clusterId) === zoom + 1
      ? index.getChildren(item.clusterId).map(toMapItem)
      : item,
  );
  return detailedItems.length <= MAX_MARKER_COUNT ? detailedItems : items;
}

/** Returns the region in which `cluster` splits, or undefined when no zoom level splits it. */
export function getExpansionRegion(
  index: PinIndex,
  { clusterId, lat, lon }: Cluster,
  visibleRegion: MapRegion,
  width: number,
): MapRegion | undefined {
  const zoom = index.getClusterExpansionZoom(clusterId);
  if (zoom > MAX_ZOOM) {
    return undefined;
  }
  // Under the marker limit a cluster can outlast its expansion zoom, so this always zooms in.
  const lonDelta = Math.min(
    getWorldLonDelta(width) / 2 ** (zoom + ZOOM_OVERSHOOT),
    visibleRegion.lonDelta / 2,
  );
  const latDelta = (lonDelta * visibleRegion.latDelta) / visibleRegion.lonDelta;
  return { lat, lon, latDelta, lonDelta };
}

export function listClusterPins(index: PinIndex, { clusterId }: Cluster): Pin[] {
  return index.getLeaves(clusterId, Infinity).map(({ properties }) => properties);
}
