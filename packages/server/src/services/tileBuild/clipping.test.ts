import { area } from 'clipper2-ts';
import { describe, expect, it } from 'vitest';
import { clipFeature, subtractFromTile } from './clipping';

const BUFFERED_TILE_AREA = (4096 + 2 * 64) ** 2;

/** An outer ring; reversed, it is a hole. */
function buildSquare(low, high) {
  return [
    { x: low, y: low },
    { x: high, y: low },
    { x: high, y: high },
    { x: low, y: high },
  ];
}

describe('clipFeature', () => {
  it('ends a line at the buffer', () => {
    const line = {
      type: 2,
      properties: {},
      geometry: [
        [
          { x: 10, y: 5 },
          { x: 9000, y: 5 },
        ],
      ],
    };
    expect(clipFeature(line).geometry).toMatchObject([
      [
        { x: 10, y: 5 },
        { x: 4160, y: 5 },
      ],
    ]);
  });

  it('keeps the hole of a polygon that is larger than the tile', () => {
    const geometry = [buildSquare(-9000, 9000), buildSquare(10, 20).reverse()];
    const clipped = clipFeature({ type: 3, properties: {}, geometry });
    expect(clipped.geometry.map(area)).toEqual([BUFFERED_TILE_AREA, -100]);
  });
});

describe('subtractFromTile', () => {
  it('leaves nothing of a covered tile', () => {
    expect(subtractFromTile([buildSquare(-64, 4160)])).toEqual([]);
  });

  it('lists an inland sea after the holes of the ocean', () => {
    const land = [
      buildSquare(0, 100),
      buildSquare(40, 50).reverse(),
      buildSquare(200, 300),
    ];
    expect(subtractFromTile(land).map(area)).toEqual([
      BUFFERED_TILE_AREA,
      -10_000,
      -10_000,
      100,
    ]);
  });
});
