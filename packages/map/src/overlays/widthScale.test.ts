import { offsetPoint } from '@throughline/shared';
import { expect, it } from 'vitest';
import { computeWidthScale } from './widthScale';

const CENTER = [-110.97, 32.22];

function computeScale(pitchDeg, from, to) {
  const pose = { center: CENTER, zoom: 15, bearingDeg: 0, pitchDeg };
  return computeWidthScale(
    pose,
    844,
    offsetPoint(CENTER, ...from),
    offsetPoint(CENTER, ...to)
  );
}

it('does not scale a line on a flat map', () => {
  expect(computeScale(0, [0, 500], [50, 530])).toBeCloseTo(1);
});

it('does not scale the road straight ahead of the vehicle', () => {
  expect(computeScale(50, [0, 0], [0, 50])).toBeCloseTo(1);
});

it('widens a cross street by the foreshortening of the tilt', () => {
  expect(computeScale(45, [0, 0], [50, 0])).toBeCloseTo(Math.SQRT2);
});

it('widens a distant road', () => {
  expect(computeScale(50, [0, 1000], [0, 1050])).toBeGreaterThan(1.25);
});
