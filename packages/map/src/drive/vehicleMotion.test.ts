import {
  computeDistanceM,
  getPointAlong,
  measureLine,
  offsetPoint,
} from '@throughline/shared';
import { expect, it } from 'vitest';
import { getVehicleState, planMotion } from './vehicleMotion';

const toPoint = (eastM, northM) => offsetPoint([-110.97, 32.22], eastM, northM);
const CORNER = toPoint(1000, 0);
const LINE = measureLine([toPoint(0, 0), CORNER, toPoint(1000, 5000)]);

/** Plans one motion per progress, a second apart, and returns the last. */
function planMotions(progressList, durationMs = 1000) {
  return progressList.reduce(
    (motion, progress, index) =>
      planMotion(motion, {
        progress: buildProgress(progress),
        line: LINE,
        nowMs: index * 1000,
        durationMs,
      }),
    null
  );
}

function buildProgress({ distanceAlongM, ...overrides }) {
  return {
    routeId: 'route',
    point: getPointAlong(LINE, distanceAlongM),
    headingDeg: 90,
    speedMps: 20,
    isOnRoute: true,
    distanceAlongM,
    maneuverAlongM: null,
    ...overrides,
  };
}

it('starts at the first fix', () => {
  const motion = planMotions([{ distanceAlongM: 100 }]);
  expect(getVehicleState(motion, 0).distanceAlongM).toBe(100);
});

it('is at the true position between fixes at a steady speed', () => {
  const motion = planMotions(
    [100, 120, 140].map(distanceAlongM => ({ distanceAlongM }))
  );
  expect(getVehicleState(motion, 2500).distanceAlongM).toBeCloseTo(150);
});

it('follows the route around a corner', () => {
  const motion = planMotions(
    [950, 970, 990].map(distanceAlongM => ({ distanceAlongM }))
  );
  const { point } = getVehicleState(motion, 2500);
  expect(computeDistanceM(point, CORNER)).toBeLessThan(0.5);
});

it('does not reverse when the vehicle brakes', () => {
  const motion = planMotions([
    { distanceAlongM: 100 },
    { distanceAlongM: 120 },
    { distanceAlongM: 130, speedMps: 4 },
  ]);
  expect(getVehicleState(motion, 3000).distanceAlongM).toBeCloseTo(140);
});

it('returns to a vehicle that stopped far short of the prediction', () => {
  const motion = planMotions([
    { distanceAlongM: 100 },
    { distanceAlongM: 120 },
    { distanceAlongM: 122, speedMps: 0 },
  ]);
  expect(getVehicleState(motion, 3000).distanceAlongM).toBe(122);
});

it('plans no motion for the drift of a stationary vehicle', () => {
  const motion = planMotions(
    [100, 104, 97, 101].map(distanceAlongM => ({ distanceAlongM, speedMps: 0 }))
  );
  expect(motion).toMatchObject({ startMs: 0, durationMs: 0 });
});

it('moves to the position fix while off the route', () => {
  const point = toPoint(120, 70);
  const motion = planMotions([
    { distanceAlongM: 100 },
    { distanceAlongM: 120, isOnRoute: false, point },
  ]);
  expect(getVehicleState(motion, 2000).point).toEqual(point);
});

it('jumps after a long gap in the fixes', () => {
  const motion = planMotions([
    { distanceAlongM: 100 },
    { distanceAlongM: 3000 },
  ]);
  expect(getVehicleState(motion, 1000).distanceAlongM).toBe(3000);
});

it('moves at once with reduced motion', () => {
  const motion = planMotions(
    [{ distanceAlongM: 100 }, { distanceAlongM: 120 }],
    0
  );
  expect(getVehicleState(motion, 1000).distanceAlongM).toBe(120);
});

it('zooms out with speed, down to a limit', () => {
  const zooms = [0, 18.5, 31, 60].map(
    speedMps => planMotions([{ distanceAlongM: 0, speedMps }]).to.cameraZoom
  );
  expect(zooms).toEqual([16, 15.25, 14.5, 14.5]);
});

it('zooms in before a maneuver at street speed', () => {
  const motion = planMotions([
    { distanceAlongM: 900, speedMps: 6, maneuverAlongM: 1000 },
  ]);
  expect(motion.to.cameraZoom).toBe(17);
});

it('zooms in before a maneuver at highway speed', () => {
  const motion = planMotions([
    { distanceAlongM: 800, speedMps: 31, maneuverAlongM: 1000 },
  ]);
  expect(motion.to.cameraZoom).toBe(15.5);
});
