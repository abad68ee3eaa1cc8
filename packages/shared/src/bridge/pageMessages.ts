// Messages from the map page to the app.
import { z } from 'zod';
import { boundingBoxSchema, lonLatSchema } from '../geometry';
import { placeSchema } from '../place';
import { positionFixSchema } from '../positionFix';

/** The part of the map that the insets leave uncovered. */
export const viewportSchema = z.object({
  center: lonLatSchema,
  bbox: boundingBoxSchema,
  /** Leaflet zoom. */
  zoom: z.number(),
});
export type Viewport = z.infer<typeof viewportSchema>;

export const corridorStatusSchema = z.object({
  routeId: z.string(),
  /** `waiting` is a download that resumes when the server is reachable. */
  phase: z.enum([
    'downloading',
    'waiting',
    'complete',
    'storageFull',
    'unavailable',
  ]),
  storedTileCount: z.number(),
  totalTileCount: z.number(),
  storedBytes: z.number(),
  /** Distance along the route up to which every tile is stored. */
  savedUntilM: z.number(),
  isSavedToDestination: z.boolean(),
});
export type CorridorStatus = z.infer<typeof corridorStatusSchema>;

export const pageMessageSchema = z.discriminatedUnion('type', [
  /** The page now accepts messages. */
  z.object({ type: z.literal('pageReady') }),
  z.object({
    type: z.literal('response'),
    id: z.number(),
    result: z.unknown(),
  }),
  z.object({
    type: z.literal('requestFailed'),
    id: z.number(),
    code: z.string(),
    message: z.string(),
  }),
  /** Sent when the browsing camera or the insets settle, and once at start. */
  z.object({
    type: z.literal('viewportChanged'),
    viewport: viewportSchema,
    isUserGesture: z.boolean(),
  }),
  z.object({ type: z.literal('mapTapped') }),
  z.object({ type: z.literal('mapLongPressed'), point: lonLatSchema }),
  z.object({ type: z.literal('markerTapped'), place: placeSchema }),
  z.object({ type: z.literal('routeTapped'), routeId: z.string() }),
  /** A gesture changed the camera mode to `browse`. */
  z.object({ type: z.literal('cameraReleased') }),
  z.object({ type: z.literal('positionChanged'), fix: positionFixSchema }),
  /** After `denied` the watch has ended; after `unavailable` it continues. */
  z.object({
    type: z.literal('positionFailed'),
    reason: z.enum(['denied', 'unavailable']),
  }),
  /** Derived from request results. The initial state is online. */
  z.object({ type: z.literal('connectivityChanged'), isOnline: z.boolean() }),
  /** Also sent at start. `status` is null when no corridor is stored. */
  z.object({
    type: z.literal('corridorChanged'),
    status: corridorStatusSchema.nullable(),
  }),
]);
export type PageMessage = z.infer<typeof pageMessageSchema>;
