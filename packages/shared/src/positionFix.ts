// One position reported by the browser's geolocation.
import { z } from 'zod';
import { coordinatesSchema } from './geometry';

export const positionFixSchema = coordinatesSchema.extend({
  /** From the receiver's clock, which can differ from the system clock. */
  timestampMs: z.number(),
  accuracyM: z.number().nonnegative(),
  speedMps: z.number().nonnegative().nullable(),
  headingDeg: z.number().nullable(),
});
export type PositionFix = z.infer<typeof positionFixSchema>;
