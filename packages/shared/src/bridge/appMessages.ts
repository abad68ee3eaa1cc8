// Messages from the app to the map page.
import { z } from 'zod';
import { categorySchema } from '../categories';
import { boundingBoxSchema, lonLatSchema } from '../geometry';
import { placeSchema } from '../place';
import { lineSchema } from '../route';

/** Points of each screen edge that the app's own controls cover. */
export const mapInsetsSchema = z.object({
  top: z.number(),
  right: z.number(),
  bottom: z.number(),
  left: z.number(),
});
export type MapInsets = z.infer<typeof mapInsetsSchema>;

export const routeLineSchema = z.object({
  id: z.string(),
  geometry: lineSchema,
  start: lonLatSchema,
  end: lonLatSchema,
  stop: lonLatSchema.optional(),
  /** Shown on the line when there are alternatives: "18 min". */
  label: z.string(),
});
export type RouteLine = z.infer<typeof routeLineSchema>;

export const driveProgressSchema = z.object({
  routeId: z.string(),
  /** On the route while `isOnRoute`, otherwise the position fix. */
  point: lonLatSchema,
  headingDeg: z.number(),
  speedMps: z.number(),
  isOnRoute: z.boolean(),
  distanceAlongM: z.number(),
  /** Distance along the route of the next maneuver; null for an arrival. */
  maneuverAlongM: z.number().nullable(),
});
export type DriveProgress = z.infer<typeof driveProgressSchema>;

export const cameraModeSchema = z.enum(['browse', 'follow', 'overview']);
export type CameraMode = z.infer<typeof cameraModeSchema>;

/** Each replaces the previous one of its type, and is resent after a reload. */
const stateCommandSchemas = [
  z.object({
    type: z.literal('setAppearance'),
    colorScheme: z.enum(['light', 'dark']),
    isMotionReduced: z.boolean(),
  }),
  z.object({ type: z.literal('setInsets'), insets: mapInsetsSchema }),
  z.object({ type: z.literal('setPositionWatch'), isEnabled: z.boolean() }),
  z.object({
    type: z.literal('setCategoryFilter'),
    category: categorySchema.nullable(),
  }),
  z.object({
    type: z.literal('setResultMarkers'),
    places: z.array(placeSchema),
  }),
  z.object({ type: z.literal('setPin'), place: placeSchema.nullable() }),
  z.object({ type: z.literal('setRoutes'), routes: z.array(routeLineSchema) }),
  z.object({
    type: z.literal('setSelectedRoute'),
    routeId: z.string().nullable(),
  }),
  z.object({
    type: z.literal('setDriveProgress'),
    progress: driveProgressSchema.nullable(),
  }),
  /** `overview` keeps the rest of the selected route in view. */
  z.object({ type: z.literal('setCameraMode'), mode: cameraModeSchema }),
] as const;
export type StateCommand = z.infer<(typeof stateCommandSchemas)[number]>;

/** Each acts once. A camera's subject stays in view when the insets change. */
const actionCommandSchemas = [
  /** `minZoom` is a Leaflet zoom; a closer camera keeps its zoom. */
  z.object({
    type: z.literal('showPoint'),
    point: lonLatSchema,
    minZoom: z.number().optional(),
    /** An exact Leaflet zoom, which takes precedence over `minZoom`. */
    zoom: z.number().optional(),
  }),
  z.object({ type: z.literal('showBounds'), bbox: boundingBoxSchema }),
  /** Makes a route of the latest `setRoutes` command the one corridor. */
  z.object({
    type: z.literal('cacheCorridor'),
    routeId: z.string(),
    fromDistanceM: z.number(),
  }),
] as const;
export type ActionCommand = z.infer<(typeof actionCommandSchemas)[number]>;

export const appMessageSchema = z.discriminatedUnion('type', [
  ...stateCommandSchemas,
  ...actionCommandSchemas,
  /** `method` is a key of `BRIDGE_METHODS`, which validates `params`. */
  z.object({
    type: z.literal('request'),
    id: z.number(),
    method: z.string(),
    params: z.unknown(),
  }),
  z.object({ type: z.literal('cancelRequest'), id: z.number() }),
]);
export type AppMessage = z.infer<typeof appMessageSchema>;
