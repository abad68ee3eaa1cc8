// Decodes and validates JSON text: a bridge message or a stored record.
import type { z } from 'zod';

/** Returns null for malformed JSON and for a value that `schema` rejects. */
export function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  json: string
): z.infer<Schema> | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
