import { afterAll, expect, it } from 'vitest';
import {
  buildIndex,
  buildNode,
  buildStreet,
  getPoint,
  ORIGIN,
} from '../../../../../test/search/indexFixture';
import { searchPlaces } from './searchPlaces';

const DISTANT_TOWN = [-93.29, 37.21];

/** Streets built at one point share their vertices. */
function buildIntersection(point, ...names) {
  return names.map(name => buildStreet(name, point));
}

const businessIndex = await buildIndex([
  ...buildIntersection(
    getPoint(1000),
    'East Oak Boulevard',
    'North 6th Avenue'
  ),
  ...buildIntersection(getPoint(2000), 'East Oak Boulevard', 'West 6th Street'),
  ...buildIntersection(getPoint(3000), 'North 6th Avenue', 'West 6th Street'),
  ...buildIntersection(getPoint(4000), 'East Elm Street', 'West Elm Street'),
  ...buildIntersection(getPoint(5000), 'Barnes Road', 'Noble Road'),
  ...buildIntersection(DISTANT_TOWN, 'Oak Road', '6th Lane'),
  buildNode({ name: 'Barnes & Noble', shop: 'books' }, getPoint(9000)),
  buildNode({ name: 'Springfield', place: 'city' }, DISTANT_TOWN),
]);
afterAll(businessIndex.close);

async function searchNames(query, options = {}) {
  const places = await searchPlaces(
    { businessIndex, geocoder: { searchAddresses: async () => [] } },
    { query, center: ORIGIN, ...options },
    new AbortController().signal
  );
  return places.map(({ name }) => name);
}

it('lists each intersection once, nearest first', async () => {
  expect(await searchNames('oak and 6th')).toEqual([
    'E Oak Blvd & N 6th Ave',
    'E Oak Blvd & W 6th St',
    'Oak Rd & 6th Ln',
  ]);
});

it.each([
  ['6th & Oak', 'N 6th Ave & E Oak Blvd'],
  ['oak at sixth st', 'E Oak Blvd & W 6th St'],
  ['E. Oak Blvd. & W. 6th', 'E Oak Blvd & W 6th St'],
  ['6th street and 6th avenue', 'W 6th St & N 6th Ave'],
  ['books near oak and 6th', 'Barnes & Noble'],
  ['oak & 6th, springfield, mo', 'Oak Rd & 6th Ln'],
])('ranks first for %s: %s', async (query, expectedName) => {
  expect((await searchNames(query))[0]).toBe(expectedName);
});

it.each(['oak and elm', 'elm and elm'])('finds none for %s', async query => {
  expect(await searchNames(query)).toEqual([]);
});

it('ranks a business above the intersection of the same name', async () => {
  expect(await searchNames('barnes and noble')).toEqual([
    'Barnes & Noble',
    'Barnes Rd & Noble Rd',
  ]);
});

it('lists only the intersections in the box', async () => {
  const bbox = [...getPoint(1500, -100), ...getPoint(2500, 100)];
  expect(await searchNames('oak and 6th', { bbox })).toEqual([
    'E Oak Blvd & W 6th St',
  ]);
});

it('lists no intersection in a category', async () => {
  expect(await searchNames('oak and 6th', { category: 'gas' })).toEqual([]);
});
