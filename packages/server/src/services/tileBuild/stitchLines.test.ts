import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { stitchLines } from './stitchLines';

function buildStreet(points, properties = { name: 'Main St' }) {
  return {
    type: 2,
    properties,
    geometry: [points.map(([x, y]) => ({ x, y }))],
  };
}

function listLines(features) {
  return features.flatMap(({ geometry }) =>
    geometry.map(line => line.map(({ x, y }) => [x, y]))
  );
}

function measureTotalLength(features) {
  const segmentLengths = listLines(features).flatMap(line =>
    line
      .slice(1)
      .map(([x, y], index) =>
        Math.hypot(x - line[index][0], y - line[index][1])
      )
  );
  return segmentLengths.reduce((sum, length) => sum + length, 0);
}

describe('stitchLines', () => {
  it('joins pieces in any order and direction', () => {
    const pieces = [
      buildStreet([
        [30, 0],
        [40, 0],
      ]),
      buildStreet([
        [10, 0],
        [0, 0],
      ]),
      buildStreet([
        [10, 0],
        [30, 0],
      ]),
    ];
    expect(listLines(stitchLines(pieces))).toEqual([
      [
        [0, 0],
        [10, 0],
        [30, 0],
        [40, 0],
      ],
    ]);
  });

  it('takes the straightest branch of a fork', () => {
    const pieces = [
      buildStreet([
        [0, 0],
        [50, 0],
      ]),
      buildStreet([
        [50, 0],
        [60, 8],
      ]),
      buildStreet([
        [50, 0],
        [60, 1],
      ]),
    ];
    expect(listLines(stitchLines(pieces))[0]).toEqual([
      [0, 0],
      [50, 0],
      [60, 1],
    ]);
  });

  it('makes no U-turn at the end of a divided road', () => {
    const pieces = [
      buildStreet([
        [0, 0],
        [50, 2],
      ]),
      buildStreet([
        [50, 2],
        [0, 4],
      ]),
    ];
    expect(stitchLines(pieces)).toHaveLength(2);
  });

  it.each([{ name: 'Oak St' }, { name: 'Main St', ref: 'US 1' }])(
    'keeps a piece labelled %j apart',
    properties => {
      const pieces = [
        buildStreet([
          [0, 0],
          [10, 0],
        ]),
        buildStreet(
          [
            [10, 0],
            [20, 0],
          ],
          properties
        ),
      ];
      expect(stitchLines(pieces)).toHaveLength(2);
    }
  );

  it('gives a line the class of its longest piece', () => {
    const pieces = [
      buildStreet(
        [
          [0, 0],
          [10, 0],
        ],
        { name: 'Main St', class: 'minor' }
      ),
      buildStreet(
        [
          [10, 0],
          [90, 0],
        ],
        { name: 'Main St', class: 'primary' }
      ),
    ];
    expect(stitchLines(pieces)).toMatchObject([
      { properties: { class: 'primary' } },
    ]);
  });

  it('preserves the total length of any pieces', () => {
    const line = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), {
      minLength: 2,
      maxLength: 4,
    });
    fc.assert(
      fc.property(fc.array(line, { maxLength: 30, size: 'max' }), lines => {
        const pieces = lines.map(points => buildStreet(points));
        expect(measureTotalLength(stitchLines(pieces))).toBeCloseTo(
          measureTotalLength(pieces)
        );
      }),
      { seed: 1 }
    );
  });
});
