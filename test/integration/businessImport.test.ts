// The business import from OSM files, through osmium.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readBusinessFeatures } from '../../packages/server/src/services/businesses';
import { buildIndex } from '../search/indexFixture';
import { createTemporaryDirectory } from '../server/temporaryDirectory';
import { readVariable } from './environment';

const SANDY = [-122.26, 45.397];

/** In osmium's OPL format. Node 9 is missing, as at the edge of a cut extract. */
const CUT_EXTRACT = `
n1 x-98.000 y38.500
n2 x-98.001 y38.500
n3 x-98.001 y38.501
n4 Tshop=books,name=Node x-98.1 y38.5
w1 Tshop=shoes,name=Way Nn1,n2,n3,n1
w2 Nn1,n2,n3,n1
w3 Tshop=toys,name=Incomplete Nn1,n2,n9,n1
r1 Ttype=multipolygon,amenity=cinema,name=Relation Mw2@outer
r2 Ttype=multipolygon,amenity=bank,name=Incomplete Mw8@outer
`;

async function importExtract(file) {
  const index = await buildIndex(readBusinessFeatures(file));
  onTestFinished(index.close);
  return index;
}

function importSandy() {
  return importExtract(
    path.join(readVariable('TEST_DATA_DIRECTORY'), 'osm/sandy-or.osm.pbf')
  );
}

it('imports nodes, ways and relations from a cut extract', async () => {
  const file = path.join(createTemporaryDirectory(), 'cut.opl');
  writeFileSync(file, CUT_EXTRACT);
  const index = await importExtract(file);
  const businesses = [...index.iterateTiles()].flatMap(tile => tile.businesses);
  expect(businesses.map(({ id }) => id).sort()).toEqual(['n4', 'r1', 'w1']);
});

it('imports an extract without a business', async () => {
  const file = path.join(createTemporaryDirectory(), 'empty.opl');
  writeFileSync(file, 'n1 Tamenity=bench x-98 y38.5\n');
  const index = await importExtract(file);
  expect([...index.iterateTiles()]).toEqual([]);
});

it('finds a business in another region, with its time zone', async () => {
  const index = await importSandy();
  const [match] = index.findPlaces({ words: ['safway'], center: SANDY });
  expect(match.place).toMatchObject({
    name: 'Safeway',
    timeZone: 'America/Los_Angeles',
  });
});

it('finds a town in another region, with its state', async () => {
  const index = await importSandy();
  const [town] = index.findTowns(['sandy', 'or'], SANDY);
  expect(town.place).toMatchObject({ name: 'Sandy', locality: 'Oregon' });
});
