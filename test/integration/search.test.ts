// Search through the HTTP API, on real data and the real Nominatim.
import {
  computeDistanceM,
  isInsideBox,
  searchResponseSchema,
  toLonLat,
} from '@throughline/shared';
import { afterAll, describe, expect, it } from 'vitest';
import { buildApp } from '../../packages/server/src/app';
import { openServices } from '../../packages/server/src/services/openServices';
import { createNominatimGeocoder } from '../../packages/server/src/services/search';
import { startHttpServer } from '../server/httpServer';
import { readVariable } from './environment';

const DOWNTOWN = [-110.97, 32.222];
const CENTER_OF_COUNTRY = [-98.5, 39.8];
const VIEWPORT = [-110.99, 32.2, -110.94, 32.245];
const CAFE_DESTA = [-110.96898, 32.21223];

const services = await openServices({
  dataDirectory: readVariable('DATA_DIRECTORY'),
  osrmUrl: readVariable('OSRM_URL'),
  nominatimUrl: readVariable('NOMINATIM_URL'),
});
const appOptions = { ...services, pageDirectory: import.meta.dirname };
const app = await buildApp(appOptions);
afterAll(async () => {
  await app.close();
  await services.close();
});

function requestSearch(q, parameters = {}, server = app) {
  const query = new URLSearchParams({ q, center: DOWNTOWN, ...parameters });
  return server.inject(`/search?${query}`);
}

async function search(...parameters) {
  const response = await requestSearch(...parameters);
  return searchResponseSchema.parse(response.json()).places;
}

describe('businesses', () => {
  it('acceptance check 3: finds gas stations inside the viewport only', async () => {
    const places = await search('station', { category: 'gas', bbox: VIEWPORT });
    expect(places.length).toBeGreaterThan(5);
    for (const place of places) {
      expect(place.category).toBe('gas');
      expect(isInsideBox(toLonLat(place), VIEWPORT)).toBe(true);
    }
  });

  it('lists the same gas stations as the tile layer has there', async () => {
    const expectedIds = [...services.businessIndex.iterateTiles()]
      .flatMap(tile => tile.businesses)
      .filter(place => place.category === 'gas')
      .filter(place => isInsideBox(toLonLat(place), VIEWPORT))
      .sort(
        (first, second) =>
          computeDistanceM(DOWNTOWN, toLonLat(first)) -
          computeDistanceM(DOWNTOWN, toLonLat(second))
      )
      .map(({ id }) => id);
    const places = await search('Gas', { category: 'gas', bbox: VIEWPORT });
    expect(places.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each(['Cafe Desta', 'café des', 'desta', 'cafe detsa', 'ethiopian desta'])(
    'ranks Cafe Desta first for %s',
    async query => {
      expect((await search(query))[0]).toMatchObject({
        name: 'Cafe Desta',
        category: 'restaurant',
        address: '758 South Stone Avenue',
      });
    }
  );

  it.each([
    ['mcdonalds', "McDonald's"],
    ['starb', 'Starbucks'],
    ['starbuks', 'Starbucks'],
    ['walgreen', 'Walgreens'],
  ])('finds the same branches for %s as for %s', async (query, name) => {
    const expectedPlaces = await search(name);
    expect(expectedPlaces[0].name).toBe(name);
    expect(await search(query)).toEqual(expectedPlaces);
  });
});

describe('from the map of the whole country', () => {
  it.each([
    ['cafe desta', 'Cafe Desta'],
    ['tucson', 'Tucson'],
    ['tucson, az', 'Tucson'],
    ['758 s stone ave', '758 South Stone Avenue'],
  ])('finds %s', async (query, expectedName) => {
    const [place] = await search(query, { center: CENTER_OF_COUNTRY });
    expect(place.name).toBe(expectedName);
  });

  it('searches the town that the query names', async () => {
    const [place] = await search('pizza in tucson', {
      center: CENTER_OF_COUNTRY,
    });
    expect(computeDistanceM(DOWNTOWN, toLonLat(place))).toBeLessThan(2000);
  });
});

describe('addresses', () => {
  it.each([
    '758 South Stone Avenue',
    '758 S STONE AVE',
    '758 S Stone Ave Tucson Arizona',
    '758 s stone ave #225, tucson',
    '758 S. Stone Ave., Apt 11',
    '758 S Stone Ave Suite B, Tucson, AZ 85701-1234, USA',
  ])('finds the building for %s', async query => {
    const [place] = await search(query);
    expect(place.name).toBe('758 South Stone Avenue');
    expect(computeDistanceM(CAFE_DESTA, toLonLat(place))).toBeLessThan(30);
  });

  it('finds a street that businesses are named after', async () => {
    const places = await search('speedway');
    expect(places.map(({ name }) => name)).toContain('East Speedway Boulevard');
  });

  it('finds a ZIP code', async () => {
    expect((await search('85701'))[0]).toMatchObject({ kind: 'ZIP code' });
  });

  it('finds the street at a point', async () => {
    const response = await app.inject('/reverse?point=-110.9716,32.2245');
    expect(response.json()).toEqual({ street: 'North Stone Avenue' });
  });
});

describe('with Nominatim down', async () => {
  const stoppedServer = await startHttpServer(() => {});
  await stoppedServer.close();
  const isolatedApp = await buildApp({
    ...appOptions,
    geocoder: createNominatimGeocoder(stoppedServer.url),
  });
  afterAll(() => isolatedApp.close());

  it('finds a business', async () => {
    expect(await search('cafe desta', {}, isolatedApp)).toHaveLength(1);
  });

  it('reports the failure for an address', async () => {
    const response = await requestSearch('758 s stone ave', {}, isolatedApp);
    expect(response.json().error).toBe('upstream_unavailable');
  });
});

it('finds a downtown intersection', async () => {
  const [place] = await search('stone ave & congress');
  expect(place.kind).toBe('Intersection');
  expect(computeDistanceM(toLonLat(place), [-110.9712, 32.2219])).toBeLessThan(
    100
  );
});
