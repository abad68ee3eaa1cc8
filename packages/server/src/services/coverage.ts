// Tests whether a point is in the United States, its territories or their
// territorial waters. scripts/extractBoundary.ts writes the boundary file.
import polyline from '@mapbox/polyline';
import { RequestError, type LonLat } from '@throughline/shared';
import boundary from '../../.cache/boundary.json';

interface Edge {
  from: LonLat;
  to: LonLat;
  polygonIndex: number;
}

/** The mainland has tens of thousands of edges; a band has a few dozen. */
const BANDS_PER_DEGREE = 50;

const edgesByBand = indexEdges();

function getBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

function decodeRing(encodedRing: string): LonLat[] {
  return polyline
    .decode(encodedRing, boundary.precision)
    .map(([lat, lon]) => [lon, lat]);
}

function indexEdges(): Map<number, Edge[]> {
  const index = new Map<number, Edge[]>();
  boundary.polygons.forEach((encodedRings, polygonIndex) => {
    for (const ring of encodedRings.map(decodeRing)) {
      ring.slice(1).forEach((to, fromIndex) => {
        const from = ring[fromIndex]!;
        const edge = { from, to, polygonIndex };
        const firstBand = getBand(Math.min(from[1], to[1]));
        const lastBand = getBand(Math.max(from[1], to[1]));
        for (let band = firstBand; band <= lastBand; band++) {
          if (!index.has(band)) index.set(band, []);
          index.get(band)!.push(edge);
        }
      });
    }
  });
  return index;
}

function crossesEastwardRay({ from, to }: Edge, [lon, lat]: LonLat): boolean {
  if (from[1] > lat === to[1] > lat) return false;
  const fraction = (lat - from[1]) / (to[1] - from[1]);
  return lon < from[0] + fraction * (to[0] - from[0]);
}

/** Ray casting, with the parity kept per polygon because polygons overlap. */
export function isInUnitedStates(point: LonLat): boolean {
  const containingPolygons = new Set<number>();
  for (const edge of edgesByBand.get(getBand(point[1])) ?? []) {
    if (!crossesEastwardRay(edge, point)) continue;
    if (containingPolygons.has(edge.polygonIndex)) {
      containingPolygons.delete(edge.polygonIndex);
    } else {
      containingPolygons.add(edge.polygonIndex);
    }
  }
  return containingPolygons.size > 0;
}

/** Throws `outside_coverage`, naming the first parameter that is outside. */
export function assertInUnitedStates(
  pointsByName: Record<string, LonLat | undefined>
): void {
  for (const [name, point] of Object.entries(pointsByName)) {
    if (point && !isInUnitedStates(point)) {
      throw new RequestError(
        'outside_coverage',
        `${name} must be in the United States`
      );
    }
  }
}
