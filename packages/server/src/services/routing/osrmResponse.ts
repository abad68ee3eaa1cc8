// The fields of an OSRM route response that the mapping reads.
import { lonLatSchema, RequestError } from '@throughline/shared';
import { z } from 'zod';

const intersectionSchema = z.object({
  location: lonLatSchema,
  bearings: z.array(z.number()),
  classes: z.array(z.string()).optional(),
  lanes: z
    .array(z.object({ valid: z.boolean(), indications: z.array(z.string()) }))
    .optional(),
});

const stepSchema = z.object({
  /** Encoded as polyline6. */
  geometry: z.string().min(2),
  distance: z.number().nonnegative(),
  duration: z.number().nonnegative(),
  name: z.string().default(''),
  ref: z.string().optional(),
  destinations: z.string().optional(),
  exits: z.string().optional(),
  mode: z.string().optional(),
  driving_side: z.string().default('right'),
  maneuver: z.object({
    type: z.string(),
    modifier: z.string().optional(),
    bearing_after: z.number().min(0).max(360).optional(),
    exit: z.number().int().optional(),
  }),
  intersections: z.array(intersectionSchema).default([]),
});
export type OsrmStep = z.infer<typeof stepSchema>;

const routeSchema = z.object({
  distance: z.number().nonnegative(),
  duration: z.number().nonnegative(),
  legs: z
    .array(z.object({ steps: z.array(stepSchema).min(2) }))
    .min(1)
    .max(2),
});
export type OsrmRoute = z.infer<typeof routeSchema>;

const waypointSchema = z.object({
  name: z.string().default(''),
  location: lonLatSchema,
});
export type OsrmWaypoint = z.infer<typeof waypointSchema>;

const responseSchema = z.compile(
  z.object({
    routes: z.array(routeSchema).min(1),
    waypoints: z.array(waypointSchema).min(2).max(3),
  }),
  { strict: true }
);

export function parseOsrmResponse(
  body: unknown
): z.infer<typeof responseSchema> {
  const result = responseSchema.safeParse(body);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw createInvalidResponseError(path.join('.') || 'body', message);
}

export function createInvalidResponseError(
  field: string,
  reason: string
): RequestError {
  return new RequestError(
    'upstream_unavailable',
    `OSRM response has an invalid ${field}: ${reason}`
  );
}

export function hasRoadClass(step: OsrmStep, roadClass: string): boolean {
  return step.intersections.some(({ classes }) => classes?.includes(roadClass));
}
