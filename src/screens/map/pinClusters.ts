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
/** Covers the launch and a search circle. The levels beyond it are clustered on first use. */
const MAX_OVERVIEW_ZOOM = 13;
/** Lands inside the target zoom level, whatever rounding the native map applies. */
const ZOOM_OVERSHOOT = 0.3;

/** The pins' clusters at each zoom level up to `maxZoom`. Each level costs more than the last. */
interface ClusterTree {
  clusters: Supercluster<Pin>;
  maxZoom: number;
}

export interface Cluster extends Coordinates {
  tree: ClusterTree;
  /** The level of `tree` that this cluster was read from. */
  zoom: number;
  clusterId: number;
  venueCount: number;
}

export type MapItem = Pin | Cluster;

type Feature = ReturnType<Supercluster<Pin>['getChildren']>[number];

type Bounds = [west: number, south: number, east: number, north: number];

const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

interface PinIndex {
  getTree(zoom: number): ClusterTree;
}

function createClusterTree(pins: Pin[], maxZoom: number): ClusterTree {
  const options = { extent: TILE_SIZE, radius: CLUSTER_RADIUS_POINTS, maxZoom };
  const clusters = new Supercluster<Pin>(options).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lon, pin.lat] },
    })),
  );
  return { clusters, maxZoom };
}

export function createPinIndex(pins: Pin[]): PinIndex {
  // The extra level is for splitClusters.
  const overviewTree = createClusterTree(pins, MAX_OVERVIEW_ZOOM + 1);
  let streetTree: ClusterTree | undefined;
  return {
    getTree: (zoom) =>
      zoom <= MAX_OVERVIEW_ZOOM ? overviewTree : (streetTree ??= createClusterTree(pins, MAX_ZOOM)),
  };
}

/** Returns the span of longitude that a map `width` points wide shows at zoom level 0. */
function getWorldLonDelta(width: number): number {
  return (360 * width) / TILE_SIZE;
}

function toMapItem(tree: ClusterTree, zoom: number, { properties, geometry }: Feature): MapItem {
  if (!('cluster' in properties)) return properties;
  const [lon = 0, lat = 0] = geometry.coordinates;
  return {
    tree,
    zoom,
    clusterId: properties.cluster_id,
    venueCount: properties.point_count,
    lat,
    lon,
  };
}

/** Returns at most `MAX_MARKER_COUNT` pins and clusters that cover `region` and a margin. */
export function listMapItems(index: PinIndex, region: MapRegion, width: number): MapItem[] {
  const { lat, lon, latDelta, lonDelta } = region;
  // The margin covers the map under the controls, and the start of a pan.
  const bounds: Bounds = [
    lon - lonDelta * 0.75,
    lat - latDelta,
    lon + lonDelta * 0.75,
    lat + latDelta,
  ];
  let zoom = Math.min(Math.floor(Math.log2(getWorldLonDelta(width) / lonDelta)), MAX_ZOOM);
  const tree = index.getTree(zoom);
  let features = tree.clusters.getClusters(bounds, zoom);
  while (features.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    features = tree.clusters.getClusters(bounds, zoom);
  }
  return features.map((feature) => toMapItem(tree, zoom, feature));
}

/**
 * Splits the clusters inside `circle` one zoom level early. Returns `items` itself when none splits,
 * or when the result would exceed the marker limit.
 */
export function splitClusters(items: MapItem[], circle: MapViewProps['circle']): MapItem[] {
  if (!circle) return items;
  const detailedItems = items.flatMap((item) => {
    if (!('clusterId' in item)) return item;
    const { tree, zoom, clusterId } = item;
    const shouldSplit =
      zoom < MAX_ZOOM &&
      getDistanceMeters(circle.center, item) <= circle.radiusMeters &&
      tree.clusters.getClusterExpansionZoom(clusterId) === zoom + 1;
    return shouldSplit
      ? tree.clusters.getChildren(clusterId).map((feature) => toMapItem(tree, zoom + 1, feature))
      : item;
  });
  const hasSplit = detailedItems.length > items.length;
  return hasSplit && detailedItems.length <= MAX_MARKER_COUNT ? detailedItems : items;
}

/** Returns the zoom level at which `cluster` splits, which exceeds `MAX_ZOOM` when none does. */
function getExpansionZoom(cluster: Cluster): number {
  let zoom = cluster.tree.clusters.getClusterExpansionZoom(cluster.clusterId);
  if (zoom <= cluster.tree.maxZoom) return zoom;
  const { clusters } = createClusterTree(listClusterPins(cluster), MAX_ZOOM);
  while (zoom <= MAX_ZOOM && clusters.getClusters(WORLD_BOUNDS, zoom).length === 1) {
    zoom += 1;
  }
  return zoom;
}

/** Returns the region in which `cluster` splits, or undefined when no zoom level splits it. */
export function getExpansionRegion(
  cluster: Cluster,
  visibleRegion: MapRegion,
  width: number,
): MapRegion | undefined {
  const zoom = getExpansionZoom(cluster);
  if (zoom > MAX_ZOOM) {
    return undefined;
  }
  // Under the marker limit a cluster can outlast its expansion zoom, so this always zooms in.
  const lonDelta = Math.min(
    getWorldLonDelta(width) / 2 ** (zoom + ZOOM_OVERSHOOT),
    visibleRegion.lonDelta / 2,
  );
  const latDelta = (lonDelta * visibleRegion.latDelta) / visibleRegion.lonDelta;
  return { lat: cluster.lat, lon: cluster.lon, latDelta, lonDelta };
}

export function listClusterPins({ tree, clusterId }: Cluster): Pin[] {
  return tree.clusters.getLeaves(clusterId, Infinity).map(({ properties }) => properties);
}
