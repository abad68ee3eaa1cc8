// Seeded drives on generated routes, and invariants under arbitrary input.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRandom } from '../../../dev/driveSimulator/random';
import {
  buildFix,
  buildRouteThrough,
} from '../../../test/fixtures/routeFixtures';
import {
  auditDrive,
  auditMissedTurn,
  createDriveOptions,
} from '../../../test/guidance/auditDrive';
import { getProgress, startGuidance, updateGuidance } from './index';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

/** A walk of eight blocks that may cross itself, from 30 m to 1 km a block. */
function generateRoute(seed) {
  const random = createRandom(seed);
  const points = [[0, 0]];
  let angle = 0;
  for (let count = 0; count < 8; count++) {
    const lengthM = 10 ** random.drawUniform(1.5, 3);
    const [eastM, northM] = points.at(-1);
    points.push([
      eastM + lengthM * Math.sin(angle),
      northM + lengthM * Math.cos(angle),
    ]);
    angle += random.drawUniform(0.5, 2) * (random.drawBoolean(0.5) ? 1 : -1);
  }
  return buildRouteThrough(points);
}

test('noisy drives follow every step, never reroute, and arrive', () => {
  const faults = SEEDS.flatMap(seed =>
    auditDrive(generateRoute(seed), createDriveOptions(seed)).map(
      fault => `seed ${seed}: ${fault}`
    )
  );
  expect(faults).toEqual([]);
});

test('a missed turn is detected by the third distant fix', () => {
  const audits = SEEDS.map(seed =>
    auditMissedTurn(generateRoute(seed), createDriveOptions(seed))
  ).filter(Boolean);
  expect(audits.length).toBeGreaterThan(SEEDS.length / 2);
  expect(audits.flat()).toEqual([]);
});

const offsetArbitrary = fc.tuple(
  fc.integer({ min: -150, max: 150 }),
  fc.integer({ min: -150, max: 150 })
);
const routeArbitrary = fc
  .tuple(
    fc.array(offsetArbitrary, { minLength: 3, maxLength: 6 }),
    fc.option(fc.constant(0), { nil: undefined, freq: 2 })
  )
  .map(([points, stopAfterStepIndex]) =>
    buildRouteThrough(points, { stopAfterStepIndex })
  );
const fixArbitrary = fc
  .tuple(
    offsetArbitrary,
    fc.record({
      accuracyM: fc.nat(120),
      speedMps: fc.option(fc.nat(40)),
      headingDeg: fc.option(
        fc.oneof(fc.integer({ min: -1, max: 360 }), fc.constant(NaN))
      ),
    })
  )
  .map(([offset, fields]) => buildFix(offset, fields));
const inputArbitrary = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.record({
      type: fc.constant('positionFix'),
      fix: fixArbitrary,
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('timerTick', 'rerouteFailed'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('connectivityChanged'),
      isOnline: fc.boolean(),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('routeReplaced'),
      route: routeArbitrary,
    }),
  }
);
const timedInputsArbitrary = fc.array(
  fc.tuple(fc.nat(10_000), inputArbitrary),
  { minLength: 20, maxLength: 60 }
);

/** Calls `check` with the updates of arbitrary drives. Each state is frozen. */
function assertForAnyDrive(check) {
  const property = fc.property(
    routeArbitrary,
    timedInputsArbitrary,
    (route, timedInputs) => {
      let timestampMs = 0;
      let state = startGuidance(route, { timestampMs, isOnline: true });
      const updates = timedInputs.map(([elapsedMs, input]) => {
        timestampMs += elapsedMs;
        [state, state.motion, state.reroute, state.announcement].forEach(
          Object.freeze
        );
        const update = updateGuidance(state, {
          ...input,
          timestampMs,
          fix: { ...input.fix, timestampMs },
        });
        state = update.state;
        return update;
      });
      check(updates);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 100 });
}

test('progress is finite and on a drivable step, for any input', () => {
  assertForAnyDrive(updates => {
    for (const { state } of updates) {
      const {
        stepIndex,
        distanceToManeuverM,
        remainingDistanceM,
        remainingDurationS,
        drive,
      } = getProgress(state);
      const values = [
        distanceToManeuverM,
        remainingDistanceM,
        remainingDurationS,
        drive.headingDeg,
        drive.speedMps,
      ];
      expect(values.every(value => Number.isFinite(value) && value >= 0)).toBe(
        true
      );
      expect(state.route.steps[stepIndex].maneuver).not.toBe('arrive');
    }
  });
});

test('no event follows the arrival, for any input', () => {
  assertForAnyDrive(updates => {
    const types = updates.flatMap(({ events }) =>
      events.map(({ type }) => type)
    );
    expect(types.slice(0, -1)).not.toContain('destinationReached');
  });
});
