import { expect, it, onTestFinished } from 'vitest';
import { startHttpServer } from '../../../../../test/server/httpServer';
import { createNominatimGeocoder } from './nominatimGeocoder';

const { signal } = new AbortController();
const center = [-98, 38.5];
const RESTAURANT = {
  osm_type: 'way',
  osm_id: 7,
  lat: '38.5',
  lon: '-98.1',
  type: 'restaurant',
  addresstype: 'amenity',
  name: 'Blue Nile',
  address: {
    house_number: '12;14',
    road: 'Main Street',
    town: 'Lyons',
    state: 'Kansas',
    'ISO3166-2-lvl4': 'US-KS',
    postcode: '67554',
  },
};

async function startNominatim(body) {
  const requests: Record<string, string>[] = [];
  const server = await startHttpServer((request, response) => {
    const { searchParams } = new URL(request.url, 'http://localhost');
    requests.push(Object.fromEntries(searchParams));
    response.end(JSON.stringify(body));
  });
  onTestFinished(server.close);
  return { geocoder: createNominatimGeocoder(server.url), requests };
}

async function searchWithResponse(query, body) {
  const { geocoder } = await startNominatim(body);
  return geocoder.searchAddresses({ query, center }, signal);
}

it('names a house that was found by its number after its address', async () => {
  expect(await searchWithResponse('12 main st', [RESTAURANT])).toEqual([
    {
      id: 'w7',
      name: '12–14 Main Street',
      lat: 38.5,
      lon: -98.1,
      locality: 'Lyons, KS 67554',
    },
  ]);
});

it('keeps the name of a place that was found by its name', async () => {
  expect(await searchWithResponse('blue nile', [RESTAURANT])).toMatchObject([
    { name: 'Blue Nile', kind: 'Restaurant', address: '12–14 Main Street' },
  ]);
});

it('describes a town by its state', async () => {
  const town = {
    ...RESTAURANT,
    type: 'administrative',
    addresstype: 'town',
    name: 'Lyons',
    address: { town: 'Lyons', state: 'Kansas' },
  };
  expect(await searchWithResponse('lyons', [town])).toMatchObject([
    { name: 'Lyons', kind: 'Town', locality: 'Kansas' },
  ]);
});

it('accepts a ZIP code, which has no OSM id', async () => {
  const zipCode = { lat: '38.5', lon: '-98', addresstype: 'postcode' };
  expect(
    await searchWithResponse('67554', [{ ...zipCode, name: '67554' }])
  ).toMatchObject([{ id: '38.5,-98', name: '67554', kind: 'ZIP code' }]);
});

it('rejects a response of another shape as upstream_unavailable', async () => {
  await expect(searchWithResponse('lyons', {})).rejects.toMatchObject({
    code: 'upstream_unavailable',
  });
});

it('sends the query as one parameter, bounded by the box', async () => {
  const { geocoder, requests } = await startNominatim([]);
  const query = 'a&limit=1#b';
  await geocoder.searchAddresses(
    { query, center, bbox: [-99, 38, -98, 39] },
    signal
  );
  expect(requests).toMatchObject([
    { q: query, viewbox: '-99,38,-98,39', bounded: '1', countrycodes: 'us' },
  ]);
});

it.each([
  [RESTAURANT, 'Main Street'],
  [{ error: 'Unable to geocode' }, null],
])('reads the street of a reverse response', async (body, expectedStreet) => {
  const { geocoder } = await startNominatim(body);
  expect(await geocoder.findStreet(center, signal)).toBe(expectedStreet);
});
