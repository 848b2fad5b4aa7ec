import type { MapViewProps } from '../../src/services/mapTypes';
import { getMapPalette } from '../../src/styles/mapPalette';
import { fonts, useTheme } from '../../src/styles/theme';
import type { Coordinates } from '../../src/utils/distance';
import { METERS_PER_LATITUDE_DEGREE } from '../../src/utils/mapRegion';

import { SideStreets } from './SideStreets';
import { UserLocationDot } from './UserLocationDot';
import { AREAS, PARKS, ROADS, THAMES } from './londonSketch';
import { projectPosition, type Camera } from './projection';

const THAMES_WIDTH_METERS = 250;
const MIN_LABEL_SCALE = 3000;

type MapDrawingProps = Pick<MapViewProps, 'circle' | 'polyline' | 'showsUserLocation'> & {
  camera: Camera;
};

/** Draws the base map and its shapes around the origin of the parent element. */
export function MapDrawing({ camera, circle, polyline, showsUserLocation }: MapDrawingProps) {
  const { isDark, colors } = useTheme();
  const palette = getMapPalette(isDark);
  const pixelsPerMeter = camera.scale / METERS_PER_LATITUDE_DEGREE;
  const circleCenter = circle && projectPosition(camera, circle.center);

  function formatPoints(path: Coordinates[]): string {
    const offsets = path.map((position) => projectPosition(camera, position));
    return offsets.map(({ x, y }) => `${x},${y}`).join(' ');
  }

  return (
    <svg aria-hidden width={1} height={1} style={{ position: 'absolute', overflow: 'visible' }}>
      <g fill="none" strokeLinejoin="round" strokeLinecap="round">
        <SideStreets camera={camera} color={palette.road} />
        {PARKS.map((park, index) => (
          <polygon key={index} points={formatPoints(park)} fill={palette.park} />
        ))}
        <polyline
          points={formatPoints(THAMES)}
          stroke={palette.water}
          strokeWidth={THAMES_WIDTH_METERS * pixelsPerMeter}
        />
        {ROADS.map((road, index) => (
          <polyline key={index} points={formatPoints(road)} stroke={palette.road} strokeWidth={3} />
        ))}
        {circle && circleCenter && (
          <circle
            data-testid="map-circle"
            data-radius-meters={circle.radiusMeters}
            cx={circleCenter.x}
            cy={circleCenter.y}
            r={circle.radiusMeters * pixelsPerMeter}
            fill={colors.primary}
            fillOpacity={0.12}
            stroke={colors.primary}
          />
        )}
        {polyline && (
          <polyline
            data-testid="map-polyline"
            points={formatPoints(polyline)}
            stroke={colors.primary}
            strokeWidth={4}
          />
        )}
      </g>
      <g fill={palette.label} fontFamily={fonts.regular} fontSize={11} textAnchor="middle">
        {camera.scale > MIN_LABEL_SCALE &&
          AREAS.map((area) => (
            <text key={area.name} {...projectPosition(camera, area)}>
              {area.name}
            </text>
          ))}
      </g>
      {showsUserLocation && <UserLocationDot camera={camera} />}
    </svg>
  );
}
