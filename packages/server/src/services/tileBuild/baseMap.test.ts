import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { openBaseMap } from './baseMap';
import { createMbtilesWriter } from './mbtilesWriter';

const VALID_METADATA = {
  format: 'pbf',
  maxzoom: '14',
  bounds: '-111,32,-110,33',
  json: '{"vector_layers":[{"id":"transportation"}]}',
};

let file;

beforeEach(() => {
  file = path.join(
    mkdtempSync(path.join(tmpdir(), 'base-map-')),
    'base.mbtiles'
  );
});
afterEach(() => rmSync(path.dirname(file), { recursive: true }));

function writeBaseMap(metadata) {
  const writer = createMbtilesWriter(file);
  const town = { type: 1, properties: {}, geometry: [[{ x: 1, y: 1 }]] };
  writer.addTile({ z: 3, x: 1, y: 2, layers: { place: [town] } });
  writer.commit({ ...VALID_METADATA, ...metadata });
  writer.close();
}

describe('openBaseMap', () => {
  it('reads tiles at their XYZ addresses', () => {
    writeBaseMap({});
    expect([...openBaseMap(file, true).readTiles()]).toMatchObject([
      { z: 3, x: 1, y: 2 },
    ]);
  });

  it('names a file that is not a database', () => {
    writeFileSync(file, 'not a database');
    expect(() => openBaseMap(file, true)).toThrow(
      `${file} is not an OpenMapTiles MBTiles file`
    );
  });

  it.each([
    ['raster tiles', { format: 'png' }, 'format'],
    ['too few zooms', { maxzoom: '10' }, 'maxzoom'],
    [
      'another schema',
      { json: '{"vector_layers":[{"id":"roads"}]}' },
      'transportation',
    ],
  ])('rejects a file with %s', (_description, metadata, expectedText) => {
    writeBaseMap(metadata);
    expect(() => openBaseMap(file, true)).toThrow(expectedText);
  });
});
