import { useId } from 'react';

import { CENTRAL_LONDON, METERS_PER_LATITUDE_DEGREE } from '../../src/utils/mapRegion';

import { projectPosition, type Camera } from './projection';

const TILE_METERS = 700;
const STREET_WIDTH_METERS = 11;
const MIN_PIXELS_PER_METER = 0.07;
const DRAWN_RADIUS_PX = 2000;
/** One tile of streets, in metres. Each line that crosses an edge continues in the next tile. */
const STREETS_PATH = `M0 60l260 20 440-20M0 240l190-25 250 45 260-20M0 450l330 25 370-25M0 600h700
M70 0l20 300-20 400M300 0l-25 250 40 220-15 230M520 0l25 330-25 370M175 75l15 140M410 70l30 190
M630 245l-10 210M195 465v135M420 470l-10 130M90 340l200 10M540 150l160-5M0 145l80 5M300 370l240-15`;

/** Invented streets that give the sketch a sense of scale when it is zoomed in. */
export function SideStreets({ camera, color }: { camera: Camera; color: string }) {
  const patternId = useId();
  const pixelsPerMeter = camera.scale / METERS_PER_LATITUDE_DEGREE;
  const { x, y } = projectPosition(camera, CENTRAL_LONDON);
  if (pixelsPerMeter < MIN_PIXELS_PER_METER) return null;
  return (
    <>
      <pattern
        id={patternId}
        width={TILE_METERS}
        height={TILE_METERS}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x} ${y}) rotate(-14) scale(${pixelsPerMeter})`}
      >
        <path d={STREETS_PATH} stroke={color} strokeWidth={STREET_WIDTH_METERS} opacity={0.7} />
      </pattern>
      <circle r={DRAWN_RADIUS_PX} fill={`url(#${patternId})`} />
    </>
  );
}
