import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { computeDistanceM } from '@throughline/shared';
import { PbfReader } from 'pbf';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getCellOfPoint } from '../businesses/quadkey';
import { openTileStore } from '../tileStore';
import { createTileCutter } from './mapFeatures';
import { writeTileFile } from './writeTileFile';

const TUCSON = [-110.97, 32.22];
const CAFE = {
  id: 'n1',
  name: 'Café',
  category: 'restaurant',
  lon: TUCSON[0],
  lat: TUCSON[1],
  hours: '24/7',
  rank: 2,
};
const BASE_FEATURES = [
  {
    layerName: 'place',
    properties: { class: 'city', 'name:latin': 'Tucson' },
    geometry: { type: 'Point', coordinates: TUCSON },
  },
  {
    layerName: 'transportation',
    properties: { class: 'motorway' },
    geometry: { type: 'LineString', coordinates: [TUCSON, [-110.8, 32.1]] },
  },
];

const directory = mkdtempSync(path.join(tmpdir(), 'tile-file-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function writeStore(name, { bounds, hasCoastline }) {
  const cutTile = createTileCutter(
    BASE_FEATURES.map(feature => ({ ...feature, minZoom: 0 }))
  );
  const tiles = [6, 14].map(z => {
    const { x, y } = getCellOfPoint(TUCSON, z);
    return { z, x, y, layers: cutTile({ z, x, y }) };
  });
  const outputFile = path.join(directory, `${name}.mbtiles`);
  await writeTileFile({
    baseMap: {
      bounds,
      hasCoastline,
      tileCount: tiles.length,
      readTiles: () => tiles,
    },
    businessIndex: {
      iterateTiles: () => [
        { ...getCellOfPoint(TUCSON, 14), businesses: [CAFE] },
      ],
    },
    attribution: '© Test',
    outputFile,
  });
  return openTileStore(outputFile);
}

/** The features of one layer of the tile at `point`, as GeoJSON. */
function readFeatures(store, layerName, point, z) {
  const { x, y } = getCellOfPoint(point, z);
  const data = store.getTile(z, x, y);
  const layer =
    data && new VectorTile(new PbfReader(gunzipSync(data))).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
    layer.feature(index).toGeoJSON(x, y, z)
  );
}

function readNames(store, layerName, point, z) {
  return readFeatures(store, layerName, point, z).map(
    ({ properties }) => properties.name
  );
}

/** The even-odd rule, over all rings of a polygon or multipolygon. */
function containsPoint({ type, coordinates }, [lon, lat]) {
  const rings = type === 'Polygon' ? coordinates : coordinates.flat();
  const crossedEdges = rings.flatMap(ring =>
    ring.slice(1).filter(([toLon, toLat], index) => {
      const [fromLon, fromLat] = ring[index];
      const fraction = (lat - fromLat) / (toLat - fromLat);
      return (
        fraction >= 0 &&
        fraction < 1 &&
        lon < fromLon + fraction * (toLon - fromLon)
      );
    })
  );
  return crossedEdges.length % 2 === 1;
}

describe('the tiles of a region', () => {
  let store;
  beforeAll(async () => {
    store = await writeStore('region', {
      bounds: [-111.2, 32, -110.7, 32.4],
      hasCoastline: false,
    });
    return () => store.close();
  });

  it('carry the attribution', () => {
    expect(store.attribution).toBe('© Test');
  });

  it('hold every field of a business', () => {
    expect(readFeatures(store, 'business', TUCSON, 14)[0].properties).toEqual(
      CAFE
    );
  });

  it('place a business within a meter of its position', () => {
    const [{ geometry }] = readFeatures(store, 'business', TUCSON, 14);
    expect(computeDistanceM(geometry.coordinates, TUCSON)).toBeLessThan(1);
  });

  it.each([6, 14])('keep the roads of the base map at zoom %i', z => {
    expect(readFeatures(store, 'transportation', TUCSON, z)).toHaveLength(1);
  });

  it.each([
    ['the Gulf', [-90, 26], true],
    ['Lake Michigan', [-87, 43.5], true],
    ['the Bering Sea', [-178, 58], true],
    ['the mid Pacific', [-140, 30], true],
    ['Kansas', [-98, 38.5], false],
    ['the island of Hawaii', [-155.5, 19.6], false],
    ['Chukotka, east of the antimeridian', [-177, 67], false],
  ])('tell water from land in %s', (_name, point, isWater) => {
    for (const z of [2, 4, 6]) {
      const water = readFeatures(store, 'water', point, z);
      expect(water.some(({ geometry }) => containsPoint(geometry, point))).toBe(
        isWater
      );
    }
  });

  it('label the country, its states and its large cities', () => {
    expect(readNames(store, 'place', TUCSON, 2)).toEqual(
      expect.arrayContaining(['United States', 'Arizona', 'Los Angeles'])
    );
  });

  it('label a city once when the base map also has it', () => {
    const names = readNames(store, 'place', TUCSON, 6);
    expect(names.filter(name => name === 'Tucson')).toHaveLength(1);
  });

  it('have only cities outside the region in the overview layer', () => {
    const names = readNames(store, 'overview', TUCSON, 6);
    expect(names).toContain('Phoenix');
    expect(names).not.toContain('Tucson');
  });
});

describe('the tiles of the whole country', () => {
  it('take nothing from the atlas', async () => {
    const store = await writeStore('country', {
      bounds: [-180, 15, 180, 73],
      hasCoastline: true,
    });
    expect(readNames(store, 'place', TUCSON, 6)).toEqual(['Tucson']);
    store.close();
  });
});
