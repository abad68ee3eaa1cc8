// Enforces the limits on request rate and URL length.
import rateLimit from '@fastify/rate-limit';
import { RequestError } from '@throughline/shared';
import type { FastifyInstance } from 'fastify';
import { MAX_API_URL_LENGTH } from '../config/limits';

/** The routes of the calling plugin share one counter for each client. */
export async function addRateLimit(
  app: FastifyInstance,
  requestsPerMinute: number
): Promise<void> {
  await app.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: '1 minute',
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { max, after }) =>
      new RequestError(
        'rate_limited',
        `request rate must be at most ${max} a minute; retry in ${after}`
      ),
  });
}

export function addUrlLengthLimit(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ url }) => {
    if (url.length > MAX_API_URL_LENGTH) {
      throw new RequestError(
        'invalid_request',
        `URL must be at most ${MAX_API_URL_LENGTH} characters, received ${url.length}`
      );
    }
  });
}
