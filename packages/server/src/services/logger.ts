// The server's log. Fastify's own logger stays off: several of its messages
// contain the URL, and a query string, a tile path or a link id is a location.
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

export interface ErrorSummary {
  name: string;
  code?: string;
  frames?: string[];
  cause?: ErrorSummary;
}

/** Omits the message, which can quote a request or a database row. */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .slice(1)
      .map(line => line.trim())
      .filter(line => line.startsWith('at ')),
    cause: error.cause === undefined ? undefined : summarizeError(error.cause),
  };
}

/** Log an error under the key `error`, which is reduced to its summary. */
export function createLogger(
  level: string,
  destination?: DestinationStream
): Logger {
  return pino(
    { level, base: null, serializers: { error: summarizeError } },
    destination
  );
}
