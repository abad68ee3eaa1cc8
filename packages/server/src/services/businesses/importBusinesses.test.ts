import path from 'node:path';
import Database from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  buildBuilding,
  buildIndex,
  buildNode,
  getPoint,
} from '../../../../../test/search/indexFixture';
import { createTemporaryDirectory } from '../../../../../test/server/temporaryDirectory';
import { openBusinessIndex } from './businessIndex';

async function importTiles(features) {
  const index = await buildIndex(features);
  onTestFinished(index.close);
  return [...index.iterateTiles()];
}

async function importFeatures(...features) {
  return (await importTiles(features)).flatMap(tile => tile.businesses);
}

describe('classification', () => {
  it.each([
    [{ amenity: 'fast_food' }, 'restaurant', 'Fast food'],
    [{ amenity: 'fuel', shop: 'convenience' }, 'gas', 'Gas station'],
    [{ shop: 'supermarket' }, 'grocery', 'Supermarket'],
    [{ shop: 'musical_instrument' }, 'retail', 'Musical instrument'],
    [{ shop: 'yes' }, 'retail', 'Store'],
    [{ shop: 'car_repair;car_parts' }, 'service', 'Auto repair'],
    [{ amenity: 'charging_station' }, 'service', 'EV charging'],
    [{ amenity: 'cinema' }, 'entertainment', 'Movie theater'],
  ])('classifies %o', async (tags, category, kind) => {
    expect(await importFeatures(buildNode(tags))).toMatchObject([
      { category, kind },
    ]);
  });

  it.each([
    { amenity: 'parking_space' },
    { amenity: 'bicycle_rental' },
    { amenity: 'bench' },
    { shop: 'vacant' },
    { shop: 'books', disused: 'yes' },
    { leisure: 'park' },
  ])('writes no tile feature for %o', async tags => {
    expect(await importFeatures(buildNode({ ...tags, name: 'A' }))).toEqual([]);
  });

  it('drops a business in Mexico', async () => {
    const node = buildNode({ amenity: 'fuel' }, [-110.94, 31.3]);
    expect(await importFeatures(node)).toEqual([]);
  });
});

describe('details', () => {
  it('keeps every detail of a business', async () => {
    const node = buildNode({
      amenity: 'restaurant',
      name: 'Blue Nile',
      brand: 'Nile',
      cuisine: 'ethiopian;middle_eastern',
      'addr:housenumber': '758',
      'addr:street': 'Main Street',
      'addr:city': 'Lyons',
      'addr:state': 'KS',
      'addr:postcode': '67554-1234',
      opening_hours: '11:00-21:00',
      'contact:phone': '+1 620 555 0100',
      website: 'https://example.com',
    });
    expect(await importFeatures(node)).toEqual([
      {
        id: node.id,
        name: 'Blue Nile',
        lat: 38.5,
        lon: -98,
        category: 'restaurant',
        kind: 'Restaurant',
        brand: 'Nile',
        cuisine: 'Ethiopian, Middle eastern',
        address: '758 Main Street',
        locality: 'Lyons, KS 67554',
        hours: '11:00-21:00',
        timeZone: 'America/Chicago',
        phone: '+1 620 555 0100',
        website: 'https://example.com',
        rank: 2,
      },
    ]);
  });

  it.each([
    [{ brand: 'Shell' }, 'Shell'],
    [{}, 'Gas station'],
  ])('names an unnamed business with %o', async (tags, name) => {
    const node = buildNode({ amenity: 'fuel', ...tags });
    expect(await importFeatures(node)).toMatchObject([{ name }]);
  });

  it.each([
    ['101;101', '101 Oak Lane'],
    ['12;14', '12–14 Oak Lane'],
    ['16; 12,14;', '12–16 Oak Lane'],
    ['37-12', '37-12 Oak Lane'],
  ])('formats house number %s', async (houseNumber, address) => {
    const node = buildNode({
      shop: 'books',
      'addr:housenumber': houseNumber,
      'addr:street': 'Oak Lane',
    });
    expect(await importFeatures(node)).toMatchObject([{ address }]);
  });

  it.each([
    ['330 S', 'South Oak Lane', '330 South Oak Lane'],
    ['330 S', 'Scott Lane', '330 S Scott Lane'],
    ['101;101 E', 'East Oak Lane;Oak Ln.', '101 East Oak Lane'],
    ['2230, #120', 'Oak Lane', '2230 Oak Lane'],
    ['9290 Ste 100', 'Oak Lane', '9290 Oak Lane'],
  ])('joins %s and %s', async (houseNumber, street, address) => {
    const node = buildNode({
      shop: 'books',
      'addr:housenumber': houseNumber,
      'addr:street': street,
    });
    expect(await importFeatures(node)).toMatchObject([{ address }]);
  });

  it.each([
    ['Columbus, Georgia', [-84.988, 32.466], 'America/New_York'],
    ['Bullhead City, Arizona', [-114.565, 35.148], 'America/Phoenix'],
    ['Laughlin, Nevada', [-114.575, 35.163], 'America/Los_Angeles'],
  ])('finds the time zone beside a line in %s', async (_, point, timeZone) => {
    const node = buildNode({ shop: 'books', opening_hours: '24/7' }, point);
    expect(await importFeatures(node)).toMatchObject([{ timeZone }]);
  });
});

describe('merging', () => {
  const cafe = { amenity: 'cafe', name: 'Corner Café' };

  it('merges the details of a building into its node', async () => {
    const node = buildNode({ ...cafe, phone: '555' }, getPoint(25));
    const building = buildBuilding({
      ...cafe,
      name: 'The Corner Cafe',
      opening_hours: '24/7',
    });
    expect(await importFeatures(building, node)).toMatchObject([
      { id: node.id, name: cafe.name, phone: '555', hours: '24/7' },
    ]);
  });

  it('names an unnamed node after the building that it is in', async () => {
    expect(
      await importFeatures(buildNode({ amenity: 'cafe' }), buildBuilding(cafe))
    ).toMatchObject([{ name: cafe.name }]);
  });

  it.each([
    ['another name', buildNode({ ...cafe, name: 'Bean There' })],
    ['another category', buildNode({ amenity: 'fuel', name: cafe.name })],
    ['a branch 200 m away', buildNode(cafe, getPoint(200))],
    ['no name, next door', buildNode({ amenity: 'cafe' }, getPoint(25))],
  ])('keeps a node with %s', async (_, node) => {
    expect(await importFeatures(buildBuilding(cafe), node)).toHaveLength(2);
  });

  it('keeps every business that has the same position', async () => {
    const nodes = ['A', 'B', 'C'].map(name => buildNode({ ...cafe, name }));
    expect(await importFeatures(...nodes)).toHaveLength(3);
  });
});

it('lists each zoom 14 tile once with its businesses', async () => {
  const tiles = await importTiles([
    buildNode({ shop: 'books' }, [-110.97, 32.22]),
    buildNode({ shop: 'books' }, [-74.006, 40.7128]),
    buildNode({ shop: 'books' }, [-110.971, 32.221]),
  ]);
  expect(
    tiles.map(({ x, y, businesses }) => [x, y, businesses.length])
  ).toEqual([
    [3141, 6641, 2],
    [4823, 6160, 1],
  ]);
});

it('refuses an index file of another format version', () => {
  const file = path.join(createTemporaryDirectory(), 'businesses.sqlite');
  new Database(file).exec('PRAGMA user_version = 99').close();
  expect(() => openBusinessIndex(file)).toThrow(/version 99.*data:build/);
});
