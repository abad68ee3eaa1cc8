// Lookup tables built once for a route, so that no fix scans the whole route.
import {
  computeBoundingBox,
  measureLine,
  offsetPoint,
  type LonLat,
  type MeasuredLine,
  type Route,
} from '@throughline/shared';
import Flatbush from 'flatbush';

/** Consecutive segments that share one entry in the spatial index. */
const SEGMENTS_PER_CHUNK = 16;

export interface RouteIndex {
  line: MeasuredLine;
  /** Distance along the route of each step's maneuver. */
  maneuverAlongM: number[];
  /** Duration from each step's maneuver to the destination. */
  durationToEndS: number[];
  /** Index of the stop's `arrive` step; null without a stop. */
  stopStepIndex: number | null;
  chunkIndex: Flatbush;
}

/** The part of the route before the stop, or after it, or all of it. */
export interface Leg {
  departStepIndex: number;
  arriveStepIndex: number;
  startM: number;
  endM: number;
}

export function buildRouteIndex({ geometry, steps }: Route): RouteIndex {
  const line = measureLine(geometry);
  const durationToEndS = steps.map(step => step.durationS);
  for (let index = steps.length - 2; index >= 0; index--) {
    durationToEndS[index]! += durationToEndS[index + 1]!;
  }
  const firstArrivalIndex = steps.findIndex(step => step.maneuver === 'arrive');
  const hasStop = firstArrivalIndex > 0 && firstArrivalIndex < steps.length - 1;
  return {
    line,
    maneuverAlongM: steps.map(
      step => line.distancesM[step.geometryIndex] ?? line.lengthM
    ),
    durationToEndS,
    stopStepIndex: hasStop ? firstArrivalIndex : null,
    chunkIndex: buildChunkIndex(geometry),
  };
}

function buildChunkIndex(geometry: LonLat[]): Flatbush {
  const segmentCount = geometry.length - 1;
  const chunkIndex = new Flatbush(Math.ceil(segmentCount / SEGMENTS_PER_CHUNK));
  for (let first = 0; first < segmentCount; first += SEGMENTS_PER_CHUNK) {
    const points = geometry.slice(first, first + SEGMENTS_PER_CHUNK + 1);
    chunkIndex.add(...computeBoundingBox(points));
  }
  chunkIndex.finish();
  return chunkIndex;
}

/** Every segment within `radiusM` of `point`, and some of their neighbors. */
export function findSegmentsNear(
  { line, chunkIndex }: RouteIndex,
  point: LonLat,
  radiusM: number
): number[] {
  const chunks = chunkIndex.search(
    ...offsetPoint(point, -radiusM, -radiusM),
    ...offsetPoint(point, radiusM, radiusM)
  );
  return chunks.flatMap(chunk => {
    const first = chunk * SEGMENTS_PER_CHUNK;
    return listIndexes(
      first,
      Math.min(first + SEGMENTS_PER_CHUNK, line.points.length - 1) - 1
    );
  });
}

/** The integers from `first` to `last`, inclusive. */
export function listIndexes(first: number, last: number): number[] {
  const indexes: number[] = [];
  for (let index = first; index <= last; index++) indexes.push(index);
  return indexes;
}

export function getLeg(
  { maneuverAlongM, stopStepIndex }: RouteIndex,
  isStopAhead: boolean
): Leg {
  const lastStepIndex = maneuverAlongM.length - 1;
  const departStepIndex =
    stopStepIndex === null || isStopAhead ? 0 : stopStepIndex + 1;
  const arriveStepIndex =
    stopStepIndex !== null && isStopAhead ? stopStepIndex : lastStepIndex;
  return {
    departStepIndex,
    arriveStepIndex,
    startM: maneuverAlongM[departStepIndex]!,
    endM: maneuverAlongM[arriveStepIndex]!,
  };
}

export function getStepLengthM(
  { maneuverAlongM }: RouteIndex,
  stepIndex: number
): number {
  return maneuverAlongM[stepIndex + 1]! - maneuverAlongM[stepIndex]!;
}
