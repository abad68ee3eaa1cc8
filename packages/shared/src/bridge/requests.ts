// Calls that the app makes to the page, with their parameters and results.
import { z } from 'zod';
import {
  healthResponseSchema,
  reverseRequestSchema,
  reverseResponseSchema,
  routeRequestSchema,
  routeResponseSchema,
  searchRequestSchema,
  searchResponseSchema,
  sharedRouteIdSchema,
  sharedRouteSchema,
} from '../api';
import { categorySchema } from '../categories';
import { placeSchema } from '../place';

const emptySchema = z.object({});

export const stopsAheadRequestSchema = z.object({
  /** A route of the latest `setRoutes` command. */
  routeId: z.string(),
  category: categorySchema,
  fromDistanceM: z.number(),
  /** The scan ends once it has this many stops, or at the end of the cache. */
  limit: z.number().int().positive(),
});
export type StopsAheadRequest = z.infer<typeof stopsAheadRequestSchema>;

export const stopAheadSchema = z.object({
  place: placeSchema,
  /** Distance along the route from its start. */
  distanceAlongM: z.number(),
  /** Straight-line distance from the route. */
  offsetM: z.number(),
});
export type StopAhead = z.infer<typeof stopAheadSchema>;

export const stopsAheadResultSchema = z.object({
  /** In driving order; complete from `fromDistanceM` to `scannedUntilM`. */
  stops: z.array(stopAheadSchema),
  scannedUntilM: z.number(),
  /** The end of the unbroken run of cached tiles from `fromDistanceM`. */
  cachedUntilM: z.number(),
});
export type StopsAheadResult = z.infer<typeof stopsAheadResultSchema>;

export const BRIDGE_METHODS = {
  checkHealth: { params: emptySchema, result: healthResponseSchema },
  searchPlaces: { params: searchRequestSchema, result: searchResponseSchema },
  findStreet: { params: reverseRequestSchema, result: reverseResponseSchema },
  findRoutes: { params: routeRequestSchema, result: routeResponseSchema },
  createSharedRoute: { params: sharedRouteSchema, result: sharedRouteIdSchema },
  getSharedRoute: { params: sharedRouteIdSchema, result: sharedRouteSchema },
  findStopsAhead: {
    params: stopsAheadRequestSchema,
    result: stopsAheadResultSchema,
  },
  clearCorridor: { params: emptySchema, result: emptySchema },
};

export type BridgeMethod = keyof typeof BRIDGE_METHODS;
export type BridgeParams<Method extends BridgeMethod> = z.infer<
  (typeof BRIDGE_METHODS)[Method]['params']
>;
export type BridgeResult<Method extends BridgeMethod> = z.infer<
  (typeof BRIDGE_METHODS)[Method]['result']
>;
