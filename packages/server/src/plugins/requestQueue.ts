// Starts a few requests in each iteration of the event loop, in arrival order.
// Node accepts one connection per iteration. If an iteration served every busy
// connection, a saturated server would keep new clients waiting past a timeout.
import type { FastifyInstance } from 'fastify';

export const REQUESTS_PER_ITERATION = 8;

export function addRequestQueue(app: FastifyInstance): void {
  const queue: (() => void)[] = [];

  function startRequests(): void {
    const batch = queue.splice(0, REQUESTS_PER_ITERATION);
    if (queue.length > 0) setImmediate(startRequests);
    for (const startRequest of batch) startRequest();
  }

  app.addHook('onRequest', (_request, _reply, done) => {
    if (queue.length === 0) setImmediate(startRequests);
    queue.push(done);
  });
}
