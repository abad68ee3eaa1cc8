import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  CATEGORIES,
  computeDistanceM,
  METERS_PER_MILE,
} from '@throughline/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openBusinessIndex } from '../../packages/server/src/services/businesses';
import { isInUnitedStates } from '../../packages/server/src/services/coverage';
import { openTileStore } from '../../packages/server/src/services/tileStore';
import { generateRegion, LANDMARKS, prepareSampleRegion } from '.';

describe('generateRegion', () => {
  it('is deterministic', () => {
    expect(JSON.stringify(generateRegion())).toBe(
      JSON.stringify(generateRegion())
    );
  });

  it('has every town inside the United States', () => {
    const { towns } = generateRegion();
    expect(towns.filter(town => !isInUnitedStates(town.location))).toEqual([]);
  });

  it('has one gap of over 50 miles between gas stations', () => {
    const stations = generateRegion()
      .businesses.filter(({ tags }) => tags.amenity === 'fuel')
      .map(({ location }) => location)
      .sort((first, second) => first[0] - second[0]);
    const gapsM = stations
      .slice(1)
      .map((to, index) => computeDistanceM(stations[index], to));
    expect(gapsM.filter(gapM => gapM > 50 * METERS_PER_MILE)).toHaveLength(1);
  });
});

describe('prepareSampleRegion', () => {
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'sample-region-'));
  let dataDirectories;
  let businesses;

  beforeAll(async () => {
    const results = await Promise.all([
      prepareSampleRegion(cacheDirectory),
      prepareSampleRegion(cacheDirectory),
    ]);
    dataDirectories = results.map(result => result.dataDirectory);
    const index = openBusinessIndex(
      path.join(dataDirectories[0], 'businesses.sqlite')
    );
    businesses = [...index.iterateTiles()].flatMap(tile => tile.businesses);
    index.close();
  });
  afterAll(() => rmSync(cacheDirectory, { recursive: true }));

  it('leaves one data directory after two concurrent calls', () => {
    expect(dataDirectories[0]).toBe(dataDirectories[1]);
    expect(readdirSync(cacheDirectory)).toEqual([
      path.basename(dataDirectories[0]),
    ]);
  });

  it('reuses the cached files', async () => {
    const tileFile = path.join(dataDirectories[0], 'tiles.mbtiles');
    const expectedTimeMs = statSync(tileFile).mtimeMs;
    const { dataDirectory } = await prepareSampleRegion(cacheDirectory);
    expect(statSync(path.join(dataDirectory, 'tiles.mbtiles')).mtimeMs).toBe(
      expectedTimeMs
    );
  });

  it('labels the tiles as fictional', () => {
    const store = openTileStore(path.join(dataDirectories[0], 'tiles.mbtiles'));
    expect(store.attribution).toContain('Fictional');
    store.close();
  });

  it.each(CATEGORIES)(
    'imports at least ten businesses of category %s',
    category => {
      const matches = businesses.filter(
        business => business.category === category
      );
      expect(matches.length).toBeGreaterThanOrEqual(10);
    }
  );

  it('imports every destination landmark', () => {
    const { start, ...destinations } = LANDMARKS;
    expect(businesses.map(({ name }) => name)).toEqual(
      expect.arrayContaining(
        Object.values(destinations).map(({ name }) => name)
      )
    );
  });
});
