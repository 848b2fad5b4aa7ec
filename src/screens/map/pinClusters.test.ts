import fc from 'fast-check';

import { buildPin } from '../../../test/factories';
import { getDistanceMeters } from '../../utils/distance';
import { CENTRAL_LONDON, getRegionAround } from '../../utils/mapRegion';

import {
  createPinIndex,
  getExpansionRegion,
  listClusterPins,
  listMapItems,
  MAX_MARKER_COUNT,
  splitClusters,
} from './pinClusters';
import type { Cluster } from './pinClusters';

const WIDTH = 390;
const londonPosition = fc.record({
  lat: fc.integer({ min: 51_287_000, max: 51_691_000 }).map((value) => value / 1e6),
  lon: fc.integer({ min: -510_000, max: 334_000 }).map((value) => value / 1e6),
});

describe('with 30,000 venues', () => {
  const positions = fc.sample(londonPosition, { seed: 1, numRuns: 30_000, unbiased: true });
  const allPins = positions.map((position) => buildPin(position));
  const index = createPinIndex(allPins);

  test('no region has more markers than the limit, on a phone or a tablet', () => {
    const radiusMeters = fc.integer({ min: 20, max: 60_000 });
    const width = fc.constantFrom(320, WIDTH, 1200);
    const property = fc.property(
      londonPosition,
      radiusMeters,
      width,
      (center, radius, mapWidth) => {
        const circle = { center, radiusMeters: radius };
        const items = listMapItems(index, getRegionAround(center, radius), mapWidth);
        expect(splitClusters(items, circle).length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('the markers of all London account for every venue', () => {
    const items = listMapItems(index, getRegionAround(CENTRAL_LONDON, 40_000), WIDTH);

    const venueCounts = items.map((item) => ('venueCount' in item ? item.venueCount : 1));
    expect(venueCounts.reduce((total, count) => total + count)).toBe(30_000);
  });

  test('the markers of a few streets account for every venue in them', () => {
    const region = getRegionAround(CENTRAL_LONDON, 400);

    const pins = listMapItems(index, region, WIDTH).flatMap((item) =>
      'clusterId' in item ? listClusterPins(item) : item,
    );

    const expectedPins = allPins.filter((pin) => getDistanceMeters(region, pin) <= 400);
    expect(expectedPins).not.toEqual([]);
    expect(pins).toEqual(expect.arrayContaining(expectedPins));
  });
});

test('a pan along a street does not regroup the venues in view', () => {
  const street = Array.from({ length: 200 }, (_, pinIndex) =>
    buildPin({ ...CENTRAL_LONDON, lon: CENTRAL_LONDON.lon + (pinIndex - 100) * 0.0003 }),
  );
  const index = createPinIndex(street);
  const region = getRegionAround(CENTRAL_LONDON, 400);
  const listVisibleLons = (panDegrees: number) =>
    listMapItems(index, { ...region, lon: region.lon + panDegrees }, WIDTH)
      .filter((item) => getDistanceMeters(region, item) <= 300)
      .map(({ lon }) => lon);

  expect(listVisibleLons(0)).not.toEqual([]);
  expect(listVisibleLons(0.0003)).toEqual(listVisibleLons(0));
});

test.each([
  [20, -0.1719],
  [70, -0.1712],
  [350, -0.1672],
])('venues %d m apart split in their cluster’s expansion region', (_meters, lon) => {
  const index = createPinIndex([buildPin({ lon: -0.1722 }), buildPin({ lon })]);
  const region = getRegionAround(buildPin(), 3000);
  const [cluster] = listMapItems(index, region, WIDTH);

  const expansionRegion = getExpansionRegion(cluster as Cluster, region, WIDTH);

  expect(listMapItems(index, expansionRegion ?? region, WIDTH)).toHaveLength(2);
});

test('venues 290 m apart are drawn apart only inside the search circle', () => {
  const index = createPinIndex([buildPin({ lon: -0.1722 }), buildPin({ lon: -0.1764 })]);
  const region = getRegionAround(buildPin(), 1900);
  const circle = { center: buildPin(), radiusMeters: 1000 };

  expect(listMapItems(index, region, WIDTH)).toHaveLength(1);
  expect(splitClusters(listMapItems(index, region, WIDTH), circle)).toHaveLength(2);
});

test('venues at one point stay one cluster at any zoom', () => {
  const index = createPinIndex([buildPin(), buildPin(), buildPin()]);

  expect(listMapItems(index, getRegionAround(buildPin(), 5), WIDTH)).toMatchObject([
    { venueCount: 3 },
  ]);
});
