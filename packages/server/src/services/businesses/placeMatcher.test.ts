// Compares the quadtree traversal with a scan of every place.
import {
  computeDistanceM,
  isInsideBox,
  MAX_SEARCH_RESULTS,
  toLonLat,
} from '@throughline/shared';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { buildIndex, buildNode } from '../../../../../test/search/indexFixture';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 60 };
/** A key locates a place to within this distance. */
const KEY_PRECISION_M = 2;

function buildPointArbitrary([west, south, east, north]) {
  const buildDegreeArbitrary = (min, max) =>
    fc
      .noBias(fc.integer({ min: min * 1e4, max: max * 1e4 }))
      .map(value => value / 1e4);
  return fc.tuple(
    buildDegreeArbitrary(west, east),
    buildDegreeArbitrary(south, north)
  );
}

const cityPoint = buildPointArbitrary([-98.25, 38.25, -98, 38.5]);
const countryPoint = buildPointArbitrary([-115, 34, -85, 41]);
const worldPoint = buildPointArbitrary([-180, -90, 180, 90]);
const points = fc.sample(fc.oneof(cityPoint, countryPoint), {
  seed: 5,
  numRuns: 3000,
});
const index = await buildIndex(
  points.map(point => buildNode({ amenity: 'fuel' }, point))
);
afterAll(index.close);

function expectNearest(center, bbox?) {
  const expectedDistancesM = points
    .filter(point => !bbox || isInsideBox(point, bbox))
    .map(point => computeDistanceM(center, point))
    .sort((first, second) => first - second)
    .slice(0, MAX_SEARCH_RESULTS);
  const matches = index.findPlaces({ words: ['fuel'], center, bbox });
  expect(matches).toHaveLength(expectedDistancesM.length);
  matches.forEach(({ place }, position) => {
    const distanceM = computeDistanceM(center, toLonLat(place));
    expect(distanceM - expectedDistancesM[position]).toBeLessThan(
      KEY_PRECISION_M
    );
  });
}

it('returns the nearest matches from any center on earth', () => {
  fc.assert(
    fc.property(fc.oneof(cityPoint, countryPoint, worldPoint), center =>
      expectNearest(center)
    ),
    PROPERTY_OPTIONS
  );
});

it('returns the nearest matches inside a box', () => {
  fc.assert(
    fc.property(cityPoint, cityPoint, (center, [west, south]) =>
      expectNearest(center, [west, south, west + 0.05, south + 0.05])
    ),
    PROPERTY_OPTIONS
  );
});

it('searches both sides of a box across the antimeridian', async () => {
  const aleutianIndex = await buildIndex([
    buildNode({ amenity: 'fuel', name: 'Adak' }, [-176.64, 51.87]),
    buildNode({ amenity: 'fuel', name: 'Amchitka' }, [179.25, 51.39]),
    buildNode({ amenity: 'fuel', name: 'Unalaska' }, [-166.53, 53.87]),
  ]);
  const matches = aleutianIndex.findPlaces({
    words: ['fuel'],
    center: [-179.9, 51.5],
    bbox: [179, 51, -176.5, 52],
  });
  aleutianIndex.close();
  expect(matches.map(({ place }) => place.name)).toEqual(['Amchitka', 'Adak']);
});
