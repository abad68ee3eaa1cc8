import fc from 'fast-check';
import { expect, it } from 'vitest';
import { offsetPoint } from './geometry';
import {
  findSegmentIndex,
  getPointAlong,
  measureLine,
  projectOntoSegment,
  sliceLine,
} from './measuredLine';

const offsetM = fc.integer({ min: -2000, max: 2000 });
const lineArbitrary = fc
  .array(fc.tuple(offsetM, offsetM), { minLength: 2, maxLength: 12 })
  .map(offsets =>
    measureLine(offsets.map(offset => offsetPoint([-100, 38], ...offset)))
  );
const fraction = fc.double({ min: 0, max: 1, noNaN: true });

it('projects a point of the line back to its distance along the line', () => {
  fc.assert(
    fc.property(lineArbitrary, fraction, (line, position) => {
      const distanceM = line.lengthM * position;
      const projection = projectOntoSegment(
        line,
        findSegmentIndex(line, distanceM),
        getPointAlong(line, distanceM)
      );
      expect(projection.distanceAlongM).toBeCloseTo(distanceM, 2);
    }),
    { seed: 1 }
  );
});

it('slices a line to the requested length', () => {
  fc.assert(
    fc.property(lineArbitrary, fraction, fraction, (line, first, second) => {
      const fromM = line.lengthM * Math.min(first, second);
      const toM = line.lengthM * Math.max(first, second);
      expect(
        Math.abs(
          measureLine(sliceLine(line, fromM, toM)).lengthM - (toM - fromM)
        )
      ).toBeLessThan(1);
    }),
    { seed: 1 }
  );
});

it('measures the offset of a point beside a segment', () => {
  const line = measureLine([[-100, 38], offsetPoint([-100, 38], 1000, 0)]);
  expect(
    projectOntoSegment(line, 0, offsetPoint([-100, 38], 400, 60)).offsetM
  ).toBeCloseTo(60, 2);
});

it('clamps a distance beyond the end to the last point', () => {
  expect(
    getPointAlong(
      measureLine([
        [-100, 38],
        [-100, 39],
      ]),
      1e9
    )
  ).toEqual([-100, 39]);
});
