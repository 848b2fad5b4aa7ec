import type { Coordinates } from '../../src/utils/distance';
import type { MapRegion } from '../../src/utils/mapRegion';

/** The length of a degree of longitude relative to one of latitude, at London. */
const LONGITUDE_RATIO = Math.cos((51.5 * Math.PI) / 180);

/** An equirectangular camera. `scale` is pixels per degree of latitude. */
export interface Camera extends Coordinates {
  scale: number;
}

interface Size {
  width: number;
  height: number;
}

/** Pixels right of and below the camera's centre. */
export interface Offset {
  x: number;
  y: number;
}

export function projectPosition(camera: Camera, { lat, lon }: Coordinates): Offset {
  return {
    x: (lon - camera.lon) * camera.scale * LONGITUDE_RATIO,
    y: (camera.lat - lat) * camera.scale,
  };
}

export function unprojectOffset(camera: Camera, { x, y }: Offset): Coordinates {
  return {
    lat: camera.lat - y / camera.scale,
    lon: camera.lon + x / (camera.scale * LONGITUDE_RATIO),
  };
}

export function fitRegion({ lat, lon, latDelta, lonDelta }: MapRegion, size: Size): Camera {
  const scale = Math.min(size.height / latDelta, size.width / (lonDelta * LONGITUDE_RATIO));
  return { lat, lon, scale };
}

export function getVisibleRegion({ lat, lon, scale }: Camera, size: Size): MapRegion {
  return {
    lat,
    lon,
    latDelta: size.height / scale,
    lonDelta: size.width / (scale * LONGITUDE_RATIO),
  };
}
