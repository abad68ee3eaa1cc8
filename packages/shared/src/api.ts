// Requests, responses, errors and limits of the HTTP API.
import { z } from 'zod';
import { categorySchema } from './categories';
import { boundingBoxSchema, lonLatSchema } from './geometry';
import { placeSchema } from './place';
import { endpointSchema, roadClassSchema, routeSchema } from './route';

export const REQUEST_TIMEOUT_MS = 10_000;
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 120;
export const MAX_SEARCH_RESULTS = 50;
export const MAX_SEARCH_AREA_WIDTH_M = 300_000;

export const API_ERROR_STATUS = {
  invalid_request: 400,
  expired: 404,
  not_found: 404,
  outside_coverage: 422,
  no_route: 422,
  area_too_large: 422,
  rate_limited: 429,
  internal_error: 500,
  upstream_unavailable: 502,
  upstream_timeout: 504,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

/** An API error, or a request that had no answer from the server or the page. */
export type RequestErrorCode =
  ApiErrorCode | 'offline' | 'timeout' | 'cancelled';

export class RequestError extends Error {
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, message: string) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
  }
}

/** `error` is an open set, since the server can be newer than the app. */
export const errorResponseSchema = z.object({
  error: z.string(),
  message: z.string(),
});

export const healthResponseSchema = z.object({
  status: z.literal('ok'),
  /** Plain text credit for the map data that this server holds. */
  attribution: z.string(),
});
export type HealthResponse = z.infer<typeof healthResponseSchema>;

export const searchRequestSchema = z.object({
  query: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
  center: lonLatSchema,
  category: categorySchema.optional(),
  bbox: boundingBoxSchema.optional(),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export const searchResponseSchema = z.object({ places: z.array(placeSchema) });
export type SearchResponse = z.infer<typeof searchResponseSchema>;

export const reverseRequestSchema = z.object({ point: lonLatSchema });

/** `street` is null where no named street is near the point. */
export const reverseResponseSchema = z.object({
  street: z.string().nullable(),
});
export type ReverseResponse = z.infer<typeof reverseResponseSchema>;

export const routeRequestSchema = z.object({
  start: lonLatSchema,
  end: lonLatSchema,
  stop: lonLatSchema.optional(),
  /** The direction of travel at `start`. */
  headingDeg: z.number().optional(),
  avoid: z.array(roadClassSchema),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

/** Best first. An endpoint's label is the street that it was snapped to. */
export const routeResponseSchema = z.object({
  routes: z.array(routeSchema).min(1),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;

export const sharedRouteSchema = z.object({
  start: endpointSchema,
  end: endpointSchema,
});
export type SharedRoute = z.infer<typeof sharedRouteSchema>;

/** Letters and digits only, so that trailing punctuation is never part of it. */
export const SHARED_ROUTE_ID_PATTERN = /^[0-9A-Za-z]{10}$/;
export const sharedRouteIdSchema = z.object({ id: z.string() });
