// Coordinate schemas and measurements on the sphere.
import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const lonLatSchema = z.tuple([longitudeSchema, latitudeSchema]);
export type LonLat = z.infer<typeof lonLatSchema>;

export const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const boundingBoxSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);
/** `[west, south, east, north]`. `west > east` crosses the antimeridian. */
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toLonLat({ lon, lat }: Coordinates): LonLat {
  return [lon, lat];
}

export function toCoordinates([lon, lat]: LonLat): Coordinates {
  return { lat, lon };
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: LonLat, to: LonLat): number {
  const latitudeTerm = Math.sin(((to[1] - from[1]) * RADIANS_PER_DEGREE) / 2);
  const longitudeTerm = Math.sin(((to[0] - from[0]) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latitudeTerm ** 2 +
    Math.cos(from[1] * RADIANS_PER_DEGREE) *
      Math.cos(to[1] * RADIANS_PER_DEGREE) *
      longitudeTerm ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Bearing of a short segment, clockwise from north, in [0, 360). */
export function computeBearingDeg(from: LonLat, to: LonLat): number {
  const eastDeg = (to[0] - from[0]) * Math.cos(from[1] * RADIANS_PER_DEGREE);
  const northDeg = to[1] - from[1];
  return (Math.atan2(eastDeg, northDeg) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Signed clockwise rotation from `fromDeg` to `toDeg`, in [-180, 180). */
export function computeTurnAngleDeg(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

export function offsetPoint(
  origin: LonLat,
  eastM: number,
  northM: number
): LonLat {
  const metersPerDegreeLon =
    METERS_PER_DEGREE * Math.cos(origin[1] * RADIANS_PER_DEGREE);
  return [
    origin[0] + eastM / metersPerDegreeLon,
    origin[1] + northM / METERS_PER_DEGREE,
  ];
}

export function computeBoundingBox(points: readonly LonLat[]): BoundingBox {
  const box: BoundingBox = [180, 90, -180, -90];
  for (const [lon, lat] of points) {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

/** East-west extent of `box` at its middle latitude. */
export function computeBoxWidthM([
  west,
  south,
  east,
  north,
]: BoundingBox): number {
  const widthDeg = east >= west ? east - west : east - west + 360;
  const middleLatitude = (south + north) / 2;
  return (
    widthDeg * METERS_PER_DEGREE * Math.cos(middleLatitude * RADIANS_PER_DEGREE)
  );
}

export function isInsideBox(
  [lon, lat]: LonLat,
  [west, south, east, north]: BoundingBox
): boolean {
  const isInLongitudeRange =
    east >= west ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
}
