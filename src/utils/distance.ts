import { i18n } from '../i18n';

const EARTH_RADIUS_METERS = 6_371_000;
const WALKING_METERS_PER_MINUTE = 80;

export interface Coordinates {
  lat: number;
  lon: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula, unrounded. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the walking time at 80 m/min, rounded up. */
export function getWalkingMinutes(distanceMeters: number): number {
  return Math.ceil(distanceMeters / WALKING_METERS_PER_MINUTE);
}

/** Formats to the nearest 10 m below 1 km, to 0.1 km below 100 km, and to 1 km beyond. */
export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < 1000) return i18n.t('catalog.units.meters', { value: roundedMeters });
  const kilometers = distanceMeters / 1000;
  const value = Number(kilometers.toFixed(kilometers < 100 ? 1 : 0));
  return i18n.t('catalog.units.kilometers', { value });
}
