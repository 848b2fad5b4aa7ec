import type { Coordinates } from './distance';

/** A centre and the full span around it, in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

/** Rounded down, so that a span computed from it covers its distance. */
export const METERS_PER_LATITUDE_DEGREE = 111_194.9;

/** Charing Cross, from which distances to London are measured. */
export const CENTRAL_LONDON: Coordinates = { lat: 51.5074, lon: -0.1278 };

const MINIMUM_FIT_RADIUS_METERS = 150;

/** Returns the smallest region that contains the circle. */
export function getRegionAround({ lat, lon }: Coordinates, radiusMeters: number): MapRegion {
  const latDelta = (2 * radiusMeters) / METERS_PER_LATITUDE_DEGREE;
  return { lat, lon, latDelta, lonDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}

/** Returns a region that contains every one of `positions`, with a margin for their markers. */
export function getRegionContaining(positions: Coordinates[]): MapRegion {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const minimumRegion = getRegionAround(center, MINIMUM_FIT_RADIUS_METERS);
  return {
    ...center,
    latDelta: Math.max((north - south) * 1.5, minimumRegion.latDelta),
    lonDelta: Math.max((east - west) * 1.5, minimumRegion.lonDelta),
  };
}
