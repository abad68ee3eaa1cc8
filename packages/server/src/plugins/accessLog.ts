// Logs the method, route pattern, status and duration of each request, and
// nothing that identifies a location or a client.
import type { FastifyInstance } from 'fastify';
import type { Logger } from '../services/logger';

export function addAccessLog(app: FastifyInstance, logger: Logger): void {
  app.addHook('onResponse', (request, reply, done) => {
    logger.info({
      method: request.method,
      route: request.routeOptions.url ?? null,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}
