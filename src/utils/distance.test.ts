import fc from 'fast-check';

import { formatDistance, getDistanceMeters, getWalkingMinutes } from './distance';

const points = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

it('measures a degree of latitude on the mean Earth radius', () => {
  expect(getDistanceMeters({ lat: 51, lon: 0 }, { lat: 52, lon: 0 })).toBeCloseTo(111_194.93, 1);
});

it('shortens a degree of longitude at London’s latitude', () => {
  expect(getDistanceMeters({ lat: 51.5, lon: -1 }, { lat: 51.5, lon: 0 })).toBeCloseTo(69_220, -1);
});

it('never finds a detour shorter than the direct distance', () => {
  fc.assert(
    fc.property(points, points, points, (from, via, to) => {
      const detourMeters = getDistanceMeters(from, via) + getDistanceMeters(via, to);
      expect(getDistanceMeters(from, to)).toBeLessThanOrEqual(detourMeters + 1);
    }),
    { seed: 3 },
  );
});

it.each([
  [80, 1],
  [81, 2],
  [8000, 100],
])('walks %d m in %d min', (meters, expected) => {
  expect(getWalkingMinutes(meters)).toBe(expected);
});

it.each([
  [287, '290\u00A0m'],
  [994, '990\u00A0m'],
  [996, '1\u00A0km'],
  [1240, '1.2\u00A0km'],
  [343_560, '344\u00A0km'],
])('formats %d m as "%s"', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
