// Drives a route under bad GPS conditions and lists what guidance got wrong.
import {
  computeDistanceM,
  measureLine,
  projectOntoSegment,
  sliceLine,
  toLonLat,
  type MeasuredLine,
  type PositionFix,
  type Route,
} from '@throughline/shared';
import {
  planMissedTurn,
  simulateDrive,
  type DriveOptions,
  type SimulatedFix,
} from '../../dev/driveSimulator';
import { createRandom } from '../../dev/driveSimulator/random';
import { replayFixes, type ReplayedEvent } from '../../dev/replay/replayFixes';
import { needsNoWarning } from '../../packages/guidance/src/phrases';

const OFF_ROUTE_DISTANCE_M = 60;
const OFF_ROUTE_FIX_COUNT = 3;
/** Four standard deviations of the noise. */
const NOISE_LIMIT_M = 32;
const MAX_EARLY_ARRIVAL_M = 60 + NOISE_LIMIT_M;

export function createDriveOptions(seed: number): DriveOptions {
  return {
    seed,
    speedMps: createRandom(seed).drawUniform(9, 25),
    noiseM: 8,
    stopsPerKm: 0.7,
    dropProbability: 0.05,
    outlierProbability: 0.01,
    hasVelocity: seed % 4 !== 0,
  };
}

/** Follows the route to its end. Returns one message for each fault. */
export function auditDrive(route: Route, options: DriveOptions): string[] {
  const drive = [...simulateDrive(route.geometry, options)];
  const { events } = replayFixes(
    route,
    drive.map(({ fix }) => fix),
    { isOnline: true }
  );
  const { distancesM, lengthM } = measureLine(route.geometry);
  const faults: string[] = [];

  const deviation = events.find(({ type }) => type === 'offRouteDetected');
  if (deviation) faults.push(`false reroute at fix ${deviation.fixIndex}`);

  const stepIndexes = events.flatMap(event =>
    event.type === 'stepAdvanced' ? event.stepIndex : []
  );
  const expectedStepIndexes = route.steps
    .slice(1, -1)
    .map((_, index) => index + 1);
  if (stepIndexes.join() !== expectedStepIndexes.join())
    faults.push(`steps advanced as ${stepIndexes.join()}`);

  const arrivals = events.filter(({ type }) => type === 'destinationReached');
  if (arrivals.length !== 1) faults.push(`${arrivals.length} arrivals`);
  for (const { fixIndex } of arrivals) {
    const remainingM = lengthM - drive[fixIndex]!.distanceAlongM;
    if (remainingM > MAX_EARLY_ARRIVAL_M)
      faults.push(`arrival ${Math.round(remainingM)} m early`);
  }

  for (const stepIndex of expectedStepIndexes) {
    const step = route.steps[stepIndex]!;
    const maneuverM = distancesM[step.geometryIndex]!;
    const phrases = [step.spokenInstruction, `then ${step.spokenAction}`];
    if (
      !needsNoWarning(step) &&
      !isSpokenBefore(phrases, maneuverM, events, drive)
    ) {
      faults.push(`step ${stepIndex} was not announced: ${step.instruction}`);
    }
  }
  return faults;
}

/** Whether one of `phrases` was spoken in the last 250 m before the maneuver. */
function isSpokenBefore(
  phrases: string[],
  maneuverM: number,
  events: ReplayedEvent[],
  drive: SimulatedFix[]
): boolean {
  return events.some(event => {
    if (event.type !== 'instructionAnnounced') return false;
    const leadM = maneuverM - drive[event.fixIndex]!.distanceAlongM;
    const text = event.text.toLowerCase();
    return (
      leadM >= 0 &&
      leadM <= 250 &&
      phrases.some(phrase => text.includes(phrase.toLowerCase()))
    );
  });
}

/**
 * Misses one turn. Returns the faults, or null if the route has no turn or the
 * wrong path never stays far enough from the route to require a reroute.
 */
export function auditMissedTurn(
  route: Route,
  options: DriveOptions
): string[] | null {
  const line = measureLine(route.geometry);
  const fromDistanceM = createRandom(options.seed ?? 1).drawUniform(
    0,
    line.lengthM * 0.8
  );
  const wrongPath = planMissedTurn(route, fromDistanceM);
  if (!wrongPath) return null;

  const path = [...sliceLine(line, 0, fromDistanceM), ...wrongPath.slice(1)];
  const fixes = [...simulateDrive(path, options)].map(({ fix }) => fix);
  const deadlineFixIndex = findThirdDistantFixIndex(line, fixes);
  if (deadlineFixIndex === null) return null;

  const { events } = replayFixes(route, fixes, { isOnline: true });
  // Passing within meters of the destination ends the drive before the deviation.
  const outcome = events.find(
    ({ type }) => type === 'rerouteRequested' || type === 'destinationReached'
  );
  if (outcome?.type === 'destinationReached') {
    const distanceM = computeDistanceM(
      toLonLat(fixes[outcome.fixIndex]!),
      route.geometry.at(-1)!
    );
    return distanceM <= OFF_ROUTE_DISTANCE_M
      ? null
      : [`false arrival at fix ${outcome.fixIndex}`];
  }
  if (outcome && outcome.fixIndex <= deadlineFixIndex) return [];
  return [
    `reroute due at fix ${deadlineFixIndex}, requested at ${outcome?.fixIndex}`,
  ];
}

/** By brute force over every segment, independently of the guidance's search. */
function findThirdDistantFixIndex(
  line: MeasuredLine,
  fixes: PositionFix[]
): number | null {
  const segmentCount = line.points.length - 1;
  let nearSegmentIndex = 0;
  let distantFixCount = 0;
  for (const [fixIndex, fix] of fixes.entries()) {
    const point = toLonLat(fix);
    distantFixCount++;
    // Starting at the last near segment only makes the usual case quick.
    for (let count = 0; count < segmentCount; count++) {
      const index = (nearSegmentIndex + count) % segmentCount;
      if (projectOntoSegment(line, index, point).offsetM > OFF_ROUTE_DISTANCE_M)
        continue;
      nearSegmentIndex = index;
      distantFixCount = 0;
      break;
    }
    if (distantFixCount === OFF_ROUTE_FIX_COUNT) return fixIndex;
  }
  return null;
}
