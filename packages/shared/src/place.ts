// A business, an address, a town or a dropped pin.
import { z } from 'zod';
import { categorySchema } from './categories';
import { coordinatesSchema } from './geometry';

export const placeSchema = coordinatesSchema.extend({
  /** The OSM type and id, such as `n123` or `w456`. */
  id: z.string(),
  name: z.string(),
  /** Absent for an address, a town or a pin. */
  category: categorySchema.optional(),
  /** Display text more specific than the category: "Pharmacy", "City". */
  kind: z.string().optional(),
  brand: z.string().optional(),
  /** Display text: "Ethiopian". */
  cuisine: z.string().optional(),
  /** The street line: "758 South Stone Avenue". */
  address: z.string().optional(),
  /** The town line: "Tucson, AZ 85701". */
  locality: z.string().optional(),
  /** An OSM `opening_hours` value. */
  hours: z.string().optional(),
  /** The IANA time zone in which `hours` applies. */
  timeZone: z.string().optional(),
  phone: z.string().optional(),
  website: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;
