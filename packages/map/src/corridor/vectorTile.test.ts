import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildBusinessTile } from '../../../../test/offline/tileFixtures';
import { assertCompleteTile, readBusinesses } from './vectorTile';

const STATION = { id: 'n1', name: 'Fuel', category: 'gas', lat: 32, lon: -110 };
const TILE = buildBusinessTile([
  STATION,
  { ...STATION, id: 'n2', category: 'retail' },
  { id: 'n3', category: 'gas' },
]);

test('a tile of several layers is complete', () => {
  const data = Uint8Array.of(...TILE, ...TILE).buffer;
  expect(() => assertCompleteTile(data)).not.toThrow();
});

test('every cut inside a layer is rejected', () => {
  for (let length = 1; length < TILE.length; length++) {
    expect(() => assertCompleteTile(TILE.slice(0, length).buffer)).toThrow();
  }
});

test('text is rejected', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), text => {
      const { buffer } = new TextEncoder().encode(text);
      expect(() => assertCompleteTile(buffer)).toThrow();
    }),
    { seed: 1 }
  );
});

test('readBusinesses returns the valid features of one category', () => {
  expect(readBusinesses(TILE.buffer, 'gas')).toEqual([STATION]);
});
