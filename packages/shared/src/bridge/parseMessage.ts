// Decodes one bridge message.
import type { z } from 'zod';

/** Returns null for malformed JSON and for a message `schema` does not know. */
export function parseMessage<Schema extends z.ZodType>(
  schema: Schema,
  json: string
): z.infer<Schema> | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
