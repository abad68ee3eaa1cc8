// The `business` vector tile layer: one point feature per business.
import { placeSchema, type Place } from './place';

export const BUSINESS_LAYER_NAME = 'business';
export const BUSINESS_LAYER_ZOOM = 14;

/** A feature has every field of its place, so details open offline. */
export type BusinessProperties = Place & {
  /** Display priority from 1 (drawn first, at the lowest zoom) to 4. */
  rank: number;
};

export function parseBusinessProperties(properties: unknown): Place | null {
  return placeSchema.safeParse(properties).data ?? null;
}
