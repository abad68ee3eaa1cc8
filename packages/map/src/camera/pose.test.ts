import {
  computeBearingDeg,
  computeDistanceM,
  offsetPoint,
} from '@throughline/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyGesture, interpolatePose } from './pose';

const ORIGIN = [-110.97, 32.22];

function buildPose(overrides = {}) {
  return {
    center: ORIGIN,
    zoom: 15,
    bearingDeg: 0,
    pitchDeg: 0,
    offsetPx: [0, 0],
    ...overrides,
  };
}

describe('interpolatePose', () => {
  const poses = fc
    .record({
      center: fc.tuple(
        fc.integer({ min: -125e4, max: -67e4 }).map(units => units / 1e4),
        fc.integer({ min: 25e4, max: 49e4 }).map(units => units / 1e4)
      ),
      zoom: fc.integer({ min: 2, max: 19 }),
    })
    .map(buildPose);

  it('ends at the target', () => {
    fc.assert(
      fc.property(poses, poses, (from, to) => {
        const pose = interpolatePose(from, to, 1);
        expect(computeDistanceM(pose.center, to.center)).toBeLessThan(1);
        expect(pose.zoom).toBeCloseTo(to.zoom, 2);
      }),
      { seed: 3 }
    );
  });

  it('changes only the zoom between poses with one center', () => {
    const pose = interpolatePose(buildPose(), buildPose({ zoom: 17 }), 0.5);
    expect(pose.zoom).toBeCloseTo(16);
    expect(computeDistanceM(pose.center, ORIGIN)).toBeLessThan(0.01);
  });

  it('zooms from the whole country to a point a centimeter from its center', () => {
    const to = buildPose({ center: offsetPoint(ORIGIN, 0.01, 0), zoom: 18 });
    expect(interpolatePose(buildPose({ zoom: 2 }), to, 0.5).zoom).toBeCloseTo(
      10
    );
  });

  it('zooms out between distant poses', () => {
    const to = buildPose({ center: offsetPoint(ORIGIN, 100_000, 0) });
    expect(interpolatePose(buildPose(), to, 0.5).zoom).toBeLessThan(10);
  });

  it('turns the short way across north', () => {
    const from = buildPose({ bearingDeg: 340 });
    const to = buildPose({ bearingDeg: 40 });
    expect(interpolatePose(from, to, 0.5).bearingDeg).toBeCloseTo(10);
  });
});

describe('applyGesture', () => {
  const gestureStart = buildPose();
  const gestureEnd = buildPose({ center: offsetPoint(ORIGIN, 0, 100) });

  it.each([45, 90, 180, 300])(
    'turns a pan toward the top of the screen into bearing %i',
    bearingDeg => {
      const pose = applyGesture(
        buildPose({ bearingDeg }),
        gestureStart,
        gestureEnd
      );
      expect(computeBearingDeg(ORIGIN, pose.center)).toBeCloseTo(bearingDeg, 1);
    }
  );

  it('pans by the same pixels at another zoom', () => {
    const pose = applyGesture(
      buildPose({ zoom: 14 }),
      gestureStart,
      gestureEnd
    );
    expect(computeDistanceM(ORIGIN, pose.center)).toBeCloseTo(200, 0);
  });

  it('adds the zoom change of a pinch', () => {
    const pinchEnd = buildPose({ zoom: 13 });
    expect(
      applyGesture(buildPose({ zoom: 16 }), gestureStart, pinchEnd).zoom
    ).toBe(14);
  });
});
