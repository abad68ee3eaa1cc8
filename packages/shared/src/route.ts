// A driving route and its steps.
import { z } from 'zod';
import { coordinatesSchema, lonLatSchema, type LonLat } from './geometry';

export const MAX_LABEL_LENGTH = 120;

export const endpointSchema = coordinatesSchema.extend({
  label: z.string().max(MAX_LABEL_LENGTH),
});
export type Endpoint = z.infer<typeof endpointSchema>;

export const ROAD_CLASSES = ['toll', 'motorway', 'ferry'] as const;
export const roadClassSchema = z.enum(ROAD_CLASSES);
/** A class of road that a route can avoid. */
export type RoadClass = z.infer<typeof roadClassSchema>;

export const maneuverSchema = z.enum([
  'depart',
  'turn_left',
  'turn_right',
  'slight_left',
  'slight_right',
  'continue',
  'roundabout',
  'merge',
  'arrive',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

export const laneSchema = z.object({
  /** OSRM's indications, such as "straight" and "slight right". */
  indications: z.array(z.string()),
  /** Whether the maneuver can be made from this lane. */
  isValid: z.boolean(),
});
export type Lane = z.infer<typeof laneSchema>;

/** A maneuver and the road that follows it, up to the next maneuver. */
export const stepSchema = z.object({
  /** Display text: "Turn right onto W River Rd". */
  instruction: z.string(),
  /** The instruction as it is pronounced: "Turn right onto West River Road". */
  spokenInstruction: z.string(),
  /** The pronounced instruction without road names: "Turn right". */
  spokenAction: z.string().optional(),
  /** `street` as it is pronounced. */
  spokenStreet: z.string().optional(),
  maneuver: maneuverSchema,
  /** Display name of the road after the maneuver; empty if it has none. */
  street: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  location: lonLatSchema,
  /** Index of `location` in the route's geometry. */
  geometryIndex: z.number().int(),
  /** OSRM's maneuver type, such as "off ramp". */
  type: z.string().optional(),
  /** OSRM's maneuver modifier, such as "slight right". */
  modifier: z.string().optional(),
  /** Route numbers of the road or its sign, main one first: "I-10 East". */
  refs: z.array(z.string()).optional(),
  exitNumbers: z.array(z.string()).optional(),
  /** The towns and streets on the sign, in display form. */
  destinations: z.array(z.string()).optional(),
  /** Lanes on the approach to the maneuver, from left to right. */
  lanes: z.array(laneSchema).optional(),
  roundaboutExit: z.number().int().optional(),
  /** Distance to the maneuver from the last side road shortly before it. */
  crossStreetDistanceM: z.number().optional(),
});
export type Step = z.infer<typeof stepSchema>;

/**
 * Validates a line in one pass without copying it. A route across the country
 * has tens of thousands of points, and Hermes has no JIT.
 */
export const lineSchema = z
  .custom<LonLat[]>(isLine, 'geometry must be at least two [lon, lat] pairs')
  .meta({ type: 'array', items: { type: 'array', items: { type: 'number' } } });

function isLine(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length >= 2 &&
    value.every(
      point =>
        Array.isArray(point) &&
        Number.isFinite(point[0]) &&
        Number.isFinite(point[1])
    )
  );
}

export const routeSchema = z.object({
  id: z.string(),
  /** The requested points, which can be some distance from the geometry. */
  start: endpointSchema,
  end: endpointSchema,
  /** With a stop, the first of the two `arrive` steps is the stop's. */
  stop: endpointSchema.optional(),
  distanceM: z.number(),
  durationS: z.number(),
  geometry: lineSchema,
  steps: z.array(stepSchema).min(2),
  /** Up to two main roads, in driving order and display form. */
  viaRoads: z.array(z.string()),
  hasToll: z.boolean(),
  hasFerry: z.boolean(),
});
export type Route = z.infer<typeof routeSchema>;
