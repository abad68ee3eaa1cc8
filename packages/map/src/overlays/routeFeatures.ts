// The GeoJSON features of a route. The route is cut into sections, so that a
// position fix rebuilds only the sections next to the vehicle.
import {
  computeBearingDeg,
  computeDistanceM,
  getPointAlong,
  sliceLine,
  type LonLat,
  type MeasuredLine,
  type RouteLine,
} from '@throughline/shared';
import type { Feature, LineString } from 'geojson';
import { buildLineFeature, buildPointFeature } from './geoJson';

export type MeasuredRoute = RouteLine & { line: MeasuredLine };

const SECTION_LENGTH_M = 5000;
/** The part ahead that the tilted view shows, drawn in pieces of their own width. */
const SCALED_LENGTH_M = 4000;
const PIECE_LENGTH_M = 100;
const MIN_CONNECTOR_LENGTH_M = 8;
const ARROW_TAIL_M = 45;
const ARROW_TIP_M = 35;
const LABEL_SAMPLE_COUNT = 60;

export function buildSectionFeatures(
  line: MeasuredLine
): Feature<LineString>[] {
  const sectionCount = Math.ceil(line.lengthM / SECTION_LENGTH_M);
  return Array.from({ length: sectionCount }, (_, sectionIndex) => {
    const startM = sectionIndex * SECTION_LENGTH_M;
    const points = sliceLine(line, startM, startM + SECTION_LENGTH_M);
    return buildLineFeature(points, { sectionIndex });
  });
}

/** The first section that lies wholly beyond the pieces of `buildAheadFeatures`. */
export function getFirstSectionIndex(drivenM: number): number {
  return Math.ceil((drivenM + SCALED_LENGTH_M) / SECTION_LENGTH_M);
}

/**
 * The route from `drivenM` to the end of the first whole section. That overlap
 * hides the delay between the updates of the two sources.
 */
export function buildAheadFeatures(
  line: MeasuredLine,
  drivenM: number,
  getWidthScale: (from: LonLat, to: LonLat) => number
): Feature<LineString>[] {
  const features: Feature<LineString>[] = [];
  const scaledEndM = Math.min(drivenM + SCALED_LENGTH_M, line.lengthM);
  let startM = drivenM;
  while (startM < scaledEndM) {
    const endM = (Math.floor(startM / PIECE_LENGTH_M) + 1) * PIECE_LENGTH_M;
    const points = sliceLine(line, startM, endM);
    points.slice(1).forEach((to, index) => {
      const from = points[index]!;
      const widthScale = getWidthScale(from, to);
      features.push(buildLineFeature([from, to], { widthScale }));
    });
    startM = endM;
  }
  if (startM < line.lengthM) {
    const endM = (getFirstSectionIndex(drivenM) + 1) * SECTION_LENGTH_M;
    features.push(buildLineFeature(sliceLine(line, startM, endM)));
  }
  return features;
}

export function buildManeuverFeatures(
  line: MeasuredLine,
  maneuverAlongM: number
): Feature[] {
  const tipM = Math.min(maneuverAlongM + ARROW_TIP_M, line.lengthM);
  const tip = getPointAlong(line, tipM);
  const bearingDeg = computeBearingDeg(getPointAlong(line, tipM - 5), tip);
  return [
    buildLineFeature(sliceLine(line, maneuverAlongM - ARROW_TAIL_M, tipM)),
    buildPointFeature(tip, { bearingDeg }),
  ];
}

function findNearestPoint(points: readonly LonLat[], target: LonLat): LonLat {
  let nearest = { point: target, distanceM: Infinity };
  for (const point of points) {
    const distanceM = computeDistanceM(point, target);
    if (distanceM < nearest.distanceM) nearest = { point, distanceM };
  }
  return nearest.point;
}

/** A marker at each requested point, and a connector from it to the road. */
export function buildEndpointFeatures(route: RouteLine): Feature[] {
  const { geometry, start, stop, end } = route;
  const endpoints = [
    { role: 'start', point: start, roadPoint: geometry[0]! },
    { role: 'destination', point: end, roadPoint: geometry.at(-1)! },
  ];
  if (stop) {
    const roadPoint = findNearestPoint(geometry, stop);
    endpoints.push({ role: 'stop', point: stop, roadPoint });
  }
  return endpoints.flatMap(({ role, point, roadPoint }) => [
    buildPointFeature(point, { role }),
    ...(computeDistanceM(point, roadPoint) >= MIN_CONNECTOR_LENGTH_M
      ? [buildLineFeature([point, roadPoint])]
      : []),
  ]);
}

function sampleLine(line: MeasuredLine): LonLat[] {
  return Array.from({ length: LABEL_SAMPLE_COUNT + 1 }, (_, index) =>
    getPointAlong(line, (line.lengthM * index) / LABEL_SAMPLE_COUNT)
  );
}

/** For each line, its point that is farthest from all the other lines. */
export function findLabelPoints(lines: MeasuredLine[]): LonLat[] {
  const samplesByLine = lines.map(sampleLine);
  return samplesByLine.map(samples => {
    const otherSamples = samplesByLine
      .filter(other => other !== samples)
      .flat();
    const clearancesM = samples.map(point =>
      computeDistanceM(point, findNearestPoint(otherSamples, point))
    );
    return samples[clearancesM.indexOf(Math.max(...clearancesM))]!;
  });
}
