import {
  CATEGORY_LABELS,
  RequestError,
  toCoordinates,
} from '@throughline/shared';
import fc from 'fast-check';
import { afterAll, describe, expect, it, vi } from 'vitest';
import {
  buildIndex,
  buildNode,
  buildStreet,
  getPoint,
  ORIGIN,
} from '../../../../../test/search/indexFixture';
import { searchPlaces } from './searchPlaces';

const SEATTLE = [-122.33, 47.61];
const SPRINGFIELD_MISSOURI = [-93.29, 37.21];
const SPRINGFIELD_ILLINOIS = [-89.65, 39.8];

// Each row is meters east of the origin, a name and tags.
// prettier-ignore
const businessIndex = await buildIndex([
  ...[
    [3000, 'McDonald’s', { amenity: 'fast_food', 'addr:street': 'Oak Lane' }],
    [1000, "McDonald's", { amenity: 'fast_food' }],
    [1100, 'Barnes & Noble', { shop: 'books' }],
    [1200, 'Café Azúl', { amenity: 'restaurant' }],
    [1300, 'Starbucks', { amenity: 'cafe' }],
    [1400, 'Walgreens', { amenity: 'pharmacy' }],
    [1500, 'Neighborhood Market', { shop: 'supermarket', brand: 'Walmart' }],
    [1600, 'Speedway', { amenity: 'fuel' }],
    [1700, 'QuikTrip', { amenity: 'fuel' }],
    [1800, '7-Eleven', { shop: 'convenience' }],
    [1900, 'Luigi', { amenity: 'restaurant', cuisine: 'pizza' }],
    [2000, 'Slice Pizzeria', { amenity: 'fast_food' }],
    [2100, 'AT&T', { shop: 'mobile_phone' }],
    [2200, 'Jack in the Box', { amenity: 'fast_food' }],
    [2300, 'Saint Louis Bread', { shop: 'bakery' }],
    [2400, 'Lyons Hardware', { shop: 'hardware' }],
    [2500, 'Elm Dental', { amenity: 'dentist' }],
    [2600, 'Rialto', { amenity: 'cinema' }],
    [2700, 'Riverside Park', { leisure: 'park' }],
    [100, 'Gas Lamp Antiques', { shop: 'antiques' }],
    [200, 'Old Rialto Books', { shop: 'books' }],
    [300, 'Rialto Tire', { shop: 'tyres' }],
    [9000, 'Lyons', { place: 'town' }],
  ].map(([eastM, name, tags]) => buildNode({ name, ...tags }, getPoint(eastM))),
  buildStreet('East Speedway Boulevard', getPoint(500)),
  buildStreet('North Elm Street', getPoint(600)),
  buildStreet('Elm Court', getPoint(700)),
  buildStreet('Gas Road', getPoint(50)),
  buildNode({ name: 'Springfield', place: 'city' }, SPRINGFIELD_MISSOURI),
  buildNode({ name: 'Springfield', place: 'city' }, SPRINGFIELD_ILLINOIS),
  buildNode({ name: 'Ozark Pizza', amenity: 'restaurant' }, SPRINGFIELD_MISSOURI),
  buildNode({ name: 'Abe Pizza', amenity: 'restaurant' }, SPRINGFIELD_ILLINOIS),
  buildNode({ name: 'Starb', shop: 'gift' }, SEATTLE),
]);
afterAll(businessIndex.close);

function buildAddress(name, point) {
  return { id: name, name, ...toCoordinates(point) };
}

function search(query, options = {}, searchAddresses = async () => []) {
  return searchPlaces(
    { businessIndex, geocoder: { searchAddresses } },
    { query, center: ORIGIN, ...options },
    new AbortController().signal
  );
}

async function searchNames(...parameters) {
  return (await search(...parameters)).map(({ name }) => name);
}

describe('names', () => {
  it.each(["McDonald's", 'mcdonalds', 'mcdonald’s', 'MC DONALDS'])(
    'lists the branches for %s nearest first',
    async query => {
      expect(await searchNames(query)).toEqual(["McDonald's", 'McDonald’s']);
    }
  );

  it.each([
    ['barnes and noble', 'Barnes & Noble'],
    ['barnes an', 'Barnes & Noble'],
    ['noble barnes', 'Barnes & Noble'],
    ['cafe azul', 'Café Azúl'],
    ['azul', 'Café Azúl'],
    ['starb', 'Starbucks'],
    ['walgreen', 'Walgreens'],
    ['wal-mart', 'Neighborhood Market'],
    ['quik trip', 'QuikTrip'],
    ['7 eleven', '7-Eleven'],
    ['seven eleven', '7-Eleven'],
    ['att', 'AT&T'],
    ['jack in the box', 'Jack in the Box'],
    ['st louis bread', 'Saint Louis Bread'],
    ['riverside', 'Riverside Park'],
    ['starbucks near me', 'Starbucks'],
    ['mcdonalds on oak', 'McDonald’s'],
  ])('ranks first for %s: %s', async (query, expectedName) => {
    expect((await searchNames(query))[0]).toBe(expectedName);
  });

  it.each([
    'starbuks',
    'stabrucks',
    'starbuckks',
    'xtarbucks',
    'starbuks cafe',
  ])('corrects the typo in %s', async query => {
    expect(await searchNames(query)).toEqual(['Starbucks']);
  });

  it('ranks by match quality before distance', async () => {
    expect(await searchNames('rialto')).toEqual([
      'Rialto',
      'Rialto Tire',
      'Old Rialto Books',
    ]);
  });

  it('ranks a nearby prefix above a distant exact name', async () => {
    expect(await searchNames('starb')).toEqual(['Starbucks', 'Starb']);
  });

  it.each(['walgreens', 'walg', 'walgrens'])(
    'finds %s from across the country',
    async query => {
      expect(await searchNames(query, { center: SEATTLE })).toEqual([
        'Walgreens',
      ]);
    }
  );
});

describe('kinds and categories', () => {
  it.each([
    ['gas station', ['Speedway', 'QuikTrip']],
    ['coffee', ['Starbucks']],
    ['pharmacies', ['Walgreens']],
    ['pharm', ['Walgreens']],
    ['groceries', ['Neighborhood Market', '7-Eleven', 'Saint Louis Bread']],
    ['pizza', ['Luigi', 'Slice Pizzeria', 'Ozark Pizza', 'Abe Pizza']],
  ])('finds %s whatever the names', async (query, expectedNames) => {
    expect(await searchNames(query)).toEqual(expectedNames);
  });

  it('finds gas stations for "station" in the gas category', async () => {
    expect(await searchNames('station', { category: 'gas' })).toEqual([
      'Speedway',
      'QuikTrip',
    ]);
  });

  it.each(Object.entries(CATEGORY_LABELS))(
    'lists only the category for the label of the %s chip',
    async (category, { plural }) => {
      const places = await search(plural, { category });
      expect(new Set(places.map(place => place.category))).toEqual(
        new Set([category])
      );
      expect(await search(plural)).toEqual(places);
    }
  );

  it('excludes matches of another category', async () => {
    expect(await searchNames('rialto', { category: 'service' })).toEqual([
      'Rialto Tire',
    ]);
  });

  it('excludes businesses and streets outside the box', async () => {
    const bbox = [...getPoint(1550, -100), ...getPoint(1650, 100)];
    expect(await searchNames('speedway', { bbox })).toEqual(['Speedway']);
  });
});

describe('towns and streets', () => {
  it.each([
    ['lyons', ['Lyons', 'Lyons Hardware']],
    ['lyon', ['Lyons Hardware', 'Lyons']],
    ['elm', ['North Elm Street', 'Elm Court', 'Elm Dental']],
    ['n elm st', ['North Elm Street']],
    ['speedway', ['Speedway', 'East Speedway Boulevard']],
    ['pizza in springfield', ['Ozark Pizza']],
    ['pizza near Springfield, IL', ['Abe Pizza']],
    ['pizza springfield illinois', ['Abe Pizza']],
  ])('answers %s', async (query, expectedNames) => {
    expect(await searchNames(query)).toEqual(expectedNames);
  });

  it('tells towns of the same name apart by state', async () => {
    const places = await search('springfield');
    expect(places.map(({ locality }) => locality)).toEqual([
      'Missouri',
      'Illinois',
    ]);
  });

  it('asks the geocoder for a location that is not a town', async () => {
    const searchAddresses = async ({ query }) =>
      query === '62701' ? [buildAddress(query, SPRINGFIELD_ILLINOIS)] : [];
    expect(await searchNames('pizza in 62701', {}, searchAddresses)).toEqual([
      'Abe Pizza',
    ]);
  });
});

describe('geocoder', () => {
  const rejectRequest = async () => {
    throw new RequestError('upstream_unavailable', 'unreachable');
  };

  it.each(['starb', 'starbuks', 'coffee', '7 eleven', 'lyons', 'speedway'])(
    'is not asked for %s, near or far',
    async query => {
      const searchAddresses = vi.fn(async () => []);
      await search(query, {}, searchAddresses);
      await search(query, { center: getPoint(0, 500_000) }, searchAddresses);
      expect(searchAddresses).not.toHaveBeenCalled();
    }
  );

  it('receives an address without its unit', async () => {
    const searchAddresses = vi.fn(async () => []);
    await search('120 main st #225, springfield', {}, searchAddresses);
    expect(searchAddresses.mock.calls[0][0].query).toBe(
      '120 main st, springfield'
    );
  });

  it('receives only the ZIP code of a town with its ZIP code', async () => {
    const searchAddresses = async ({ query }) => [buildAddress(query, ORIGIN)];
    expect(await searchNames('Lyons, KS 67554', {}, searchAddresses)).toEqual([
      '67554',
    ]);
  });

  it('is asked again without the state, and must not answer in another', async () => {
    const houses = [
      { ...buildAddress('Kansas', ORIGIN), locality: 'Lyons, KS' },
      { ...buildAddress('Washington', SEATTLE), locality: 'Lyons, WA' },
    ];
    const searchAddresses = async ({ query }) =>
      query === '120 main lyons' ? houses : [];
    expect(
      await searchNames('120 main, lyons, kansas', {}, searchAddresses)
    ).toEqual(['Kansas']);
  });

  it('has its nearest address ranked first', async () => {
    const searchAddresses = async () => [
      buildAddress('far', SEATTLE),
      buildAddress('near', getPoint(5000)),
    ];
    expect(await searchNames('120 main', {}, searchAddresses)).toEqual([
      'near',
      'far',
    ]);
  });

  it('has its results outside the United States dropped', async () => {
    const searchAddresses = async () => [buildAddress('A', [-110.94, 31.3])];
    expect(await search('120 main', {}, searchAddresses)).toEqual([]);
  });

  it('has its results outside the box dropped', async () => {
    const bbox = [...getPoint(-100, -100), ...getPoint(100, 100)];
    const searchAddresses = async () => [buildAddress('A', getPoint(200))];
    expect(await search('120 main', { bbox }, searchAddresses)).toEqual([]);
  });

  it('fails a search for an address when it is down', async () => {
    await expect(search('120 main', {}, rejectRequest)).rejects.toMatchObject({
      code: 'upstream_unavailable',
    });
  });

  it('does not fail a search for an unknown name when it is down', async () => {
    expect(await search('xqzzy', {}, rejectRequest)).toEqual([]);
  });

  it('is abandoned when it is slow and businesses match', async () => {
    const waitUntilAborted = (_request, signal) =>
      new Promise(resolve => signal.addEventListener('abort', resolve)).then(
        rejectRequest
      );
    expect(
      await searchNames('noble', { center: SEATTLE }, waitUntilAborted)
    ).toEqual(['Barnes & Noble']);
  });
});

describe('query syntax', () => {
  it.each(['starbucks OR walgreens', 'NOT starbucks', "'; DROP TABLE x", '**'])(
    'treats %s as text',
    async query => {
      expect(await search(query)).toEqual([]);
    }
  );

  it('accepts any text', async () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom(...'"*^=#@%():- ', ' AND ', ' in ', 'the ', 'pizza', '12')
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fragment), async fragments => {
        expect(await search(fragments.join(''))).toBeInstanceOf(Array);
      }),
      { seed: 5, numRuns: 300 }
    );
  });
});
