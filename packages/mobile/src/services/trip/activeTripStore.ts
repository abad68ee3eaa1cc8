// Reads and writes the single stored ActiveTrip row.
import polyline from '@mapbox/polyline';
import {
  parseJson,
  placeSchema,
  roadClassSchema,
  routeSchema,
  type LonLat,
  type Route,
} from '@throughline/shared';
import { z } from 'zod';
import type { KeyValueStorage } from '../platform';
import type { TripCheckpoint } from './types';

export const ACTIVE_TRIP_KEY = 'activeTrip';
const FORMAT_VERSION = 1;
const MAX_TRIP_AGE_MS = 12 * 60 * 60 * 1000;
/** The router's own precision, so the encoding loses nothing. */
const POLYLINE_PRECISION = 6;

const activeRowSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  status: z.literal('active'),
  routeJson: z.string(),
  stepIndex: z.number().int().nonnegative(),
  startedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  muted: z.boolean(),
  avoid: z.array(roadClassSchema),
  pinnedPlace: z
    .object({ place: placeSchema, distanceAlongM: z.number().optional() })
    .nullable(),
  distanceAlongM: z.number(),
  remainingDistanceM: z.number(),
  remainingDurationS: z.number(),
});

// As a polyline of [lon, lat] pairs, the geometry takes a fifth of the space
// of JSON numbers. Android cannot read back a row of more than 2 MB.
const storedRouteSchema = routeSchema.extend({
  geometry: z
    .string()
    .transform((encodedLine): LonLat[] =>
      polyline.decode(encodedLine, POLYLINE_PRECISION)
    )
    .pipe(routeSchema.shape.geometry),
});

export function isTripExpired(
  { updatedAtMs }: TripCheckpoint,
  nowMs: number
): boolean {
  return nowMs - updatedAtMs >= MAX_TRIP_AGE_MS;
}

export class ActiveTripStore {
  private readonly storage: KeyValueStorage;
  private readonly routeJsonCache = new WeakMap<Route, string>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Deletes a row that is ended, expired or unreadable. Never rejects. */
  async load(nowMs: number): Promise<TripCheckpoint | null> {
    const json = await this.storage.getItem(ACTIVE_TRIP_KEY).catch(() => '');
    if (json === null) return null;
    const checkpoint = parseRow(json);
    if (checkpoint && !isTripExpired(checkpoint, nowMs)) return checkpoint;
    void this.remove();
    return null;
  }

  /** Rejects when the write fails. */
  save(checkpoint: TripCheckpoint): Promise<void> {
    const { route, isMuted, startedAtMs, updatedAtMs, ...fields } = checkpoint;
    return this.enqueueWrite(() =>
      this.writeRow({
        status: 'active',
        routeJson: this.serializeRoute(route),
        muted: isMuted,
        startedAt: new Date(startedAtMs).toISOString(),
        updatedAt: new Date(updatedAtMs).toISOString(),
        ...fields,
      })
    );
  }

  /** An ended row holds no route, so no location outlives the trip. */
  end(status: 'finished' | 'discarded'): Promise<void> {
    return this.enqueueWrite(() =>
      this.writeRow({ status }).catch(() => this.deleteRow())
    );
  }

  remove(): Promise<void> {
    return this.enqueueWrite(() => this.deleteRow());
  }

  private writeRow(fields: object): Promise<void> {
    return this.storage.setItem(
      ACTIVE_TRIP_KEY,
      JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields })
    );
  }

  // A row that cannot be deleted is offered again, and can be discarded then.
  private deleteRow(): Promise<void> {
    return this.storage.removeItem(ACTIVE_TRIP_KEY).catch(() => undefined);
  }

  /** Keeps writes in order, so that a slow save cannot undo a later end. */
  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => undefined);
    return result;
  }

  private serializeRoute(route: Route): string {
    const json =
      this.routeJsonCache.get(route) ??
      JSON.stringify({
        ...route,
        geometry: polyline.encode(route.geometry, POLYLINE_PRECISION),
      });
    this.routeJsonCache.set(route, json);
    return json;
  }
}

function parseRow(json: string): TripCheckpoint | null {
  const row = parseJson(activeRowSchema, json);
  const route = row && parseJson(storedRouteSchema, row.routeJson);
  if (!row || !route) return null;
  const isConsistent =
    row.stepIndex < route.steps.length &&
    route.steps.every(step => route.geometry[step.geometryIndex] !== undefined);
  if (!isConsistent) return null;

  const {
    formatVersion,
    status,
    routeJson,
    muted,
    startedAt,
    updatedAt,
    ...fields
  } = row;
  return {
    ...fields,
    route,
    isMuted: muted,
    startedAtMs: Date.parse(startedAt),
    updatedAtMs: Date.parse(updatedAt),
  };
}
