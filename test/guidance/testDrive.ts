// Drives guidance through a scenario in meters [east, north], one fix a second.
import {
  getProgress,
  startGuidance,
  updateGuidance,
  type GuidanceEvent,
  type GuidanceInput,
  type GuidanceOptions,
} from '@throughline/guidance';
import {
  RADIANS_PER_DEGREE,
  type PositionFix,
  type Route,
} from '@throughline/shared';
import { buildFix, type MeterOffset } from '../fixtures/routeFixtures';

const DEFAULT_SPEED_MPS = 15;

type UntimedInput<Input = GuidanceInput> = Input extends unknown
  ? Omit<Input, 'timestampMs'>
  : never;

/** An event, with the time and the latest fix's position. */
type RecordedEvent = GuidanceEvent & {
  timestampMs: number;
  position: MeterOffset;
};

export function startTestDrive(
  route: Route,
  options: Partial<GuidanceOptions> = {}
) {
  let timestampMs = 0;
  let position: MeterOffset = [0, 0];
  let state = startGuidance(route, { timestampMs, isOnline: true, ...options });
  const events: RecordedEvent[] = [];

  function sendInput(input: UntimedInput): void {
    const update = updateGuidance(state, { ...input, timestampMs });
    state = update.state;
    events.push(
      ...update.events.map(event => ({ ...event, timestampMs, position }))
    );
  }

  function sendFix(
    offset: MeterOffset,
    overrides: Partial<PositionFix> = {}
  ): void {
    timestampMs += 1000;
    position = offset;
    sendInput({
      type: 'positionFix',
      fix: buildFix(offset, { timestampMs, ...overrides }),
    });
    sendInput({ type: 'timerTick' });
  }

  /** Sends fixes from the first point up to, but not including, the last. */
  function driveAlong(
    points: MeterOffset[],
    speedMps = DEFAULT_SPEED_MPS,
    overrides: Partial<PositionFix> = {}
  ): void {
    let distanceM = 0;
    for (const [index, [toEastM, toNorthM]] of points.slice(1).entries()) {
      const [eastM, northM] = points[index]!;
      const lengthM = Math.hypot(toEastM - eastM, toNorthM - northM);
      const headingDeg =
        (Math.atan2(toEastM - eastM, toNorthM - northM) / RADIANS_PER_DEGREE +
          360) %
        360;
      for (; distanceM < lengthM; distanceM += speedMps) {
        const offset: MeterOffset = [
          eastM + ((toEastM - eastM) * distanceM) / lengthM,
          northM + ((toNorthM - northM) * distanceM) / lengthM,
        ];
        sendFix(offset, { speedMps, headingDeg, ...overrides });
      }
      distanceM -= lengthM;
    }
  }

  function listEvents<Type extends GuidanceEvent['type']>(type: Type) {
    return events.filter(
      (event): event is RecordedEvent & { type: Type } => event.type === type
    );
  }

  return {
    events,
    sendInput,
    sendFix,
    driveAlong,
    listEvents,
    standAt(offset: MeterOffset, durationS: number): void {
      for (let second = 0; second < durationS; second++)
        sendFix(offset, { speedMps: 0 });
    },
    waitWithoutFixes(durationS: number): void {
      for (let second = 0; second < durationS; second++) {
        timestampMs += 1000;
        sendInput({ type: 'timerTick' });
      }
    },
    /** Sends no tick either, as when the app is in the background. */
    advanceClock(durationS: number): void {
      timestampMs += durationS * 1000;
    },
    listSpokenLines: () =>
      listEvents('instructionAnnounced').map(({ text }) => text),
    listStepIndexes: () =>
      listEvents('stepAdvanced').map(({ stepIndex }) => stepIndex),
    getProgress: () => getProgress(state),
  };
}
