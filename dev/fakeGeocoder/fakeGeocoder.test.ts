import { computeDistanceM, offsetPoint, toLonLat } from '@throughline/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { createNominatimGeocoder } from '../../packages/server/src/services/search';
import { generateRegion, LANDMARKS } from '../sampleRegion';
import { startFakeGeocoder } from '.';

const START = toLonLat(LANDMARKS.start);
const { signal } = new AbortController();
let geocoder;

beforeAll(async () => {
  const server = await startFakeGeocoder(generateRegion());
  geocoder = createNominatimGeocoder(server.url);
  return () => server.close();
});

function searchAddresses(query, options) {
  return geocoder.searchAddresses({ query, center: START, ...options }, signal);
}

describe('the fake geocoder, through the production adapter', () => {
  it.each([
    LANDMARKS.start.name,
    '488 market st',
    '488 MARKET ST, Alder Bend, NE 68800',
  ])('finds the start landmark from "%s"', async query => {
    const [place] = await searchAddresses(query);
    expect(computeDistanceM(toLonLat(place), START)).toBeLessThan(30);
  });

  it('finds a town', async () => {
    expect(await searchAddresses('fenwick springs')).toMatchObject([
      { name: 'Fenwick Springs' },
    ]);
  });

  it('matches no prefix, like Nominatim', async () => {
    expect(await searchAddresses('fenw')).toEqual([]);
  });

  it('keeps to a bounding box', async () => {
    const bbox = [
      ...offsetPoint(START, -3000, -3000),
      ...offsetPoint(START, 3000, 3000),
    ];
    expect(await searchAddresses('main street', { bbox })).toHaveLength(1);
  });

  it('names the street at a point', async () => {
    expect(await geocoder.findStreet(START, signal)).toBe('Market Street');
  });

  it('names no street far from any road', async () => {
    expect(
      await geocoder.findStreet(offsetPoint(START, 0, 50_000), signal)
    ).toBeNull();
  });
});
