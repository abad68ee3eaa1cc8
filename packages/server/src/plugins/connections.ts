// Ties work to the lifetime of a connection: cancellation and draining.
import type { FastifyInstance, FastifyReply } from 'fastify';

/** Aborts when the client disconnects before the response is complete. */
export function createDisconnectSignal({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  if (raw.destroyed) controller.abort();
  raw.once('close', () => {
    if (!raw.writableFinished) controller.abort();
  });
  return controller.signal;
}

/**
 * Node closes only the connections that are idle when shutdown begins. One with
 * a request in progress would stay open for its whole keep-alive timeout.
 */
export function addConnectionDraining(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(() => app.server.closeIdleConnections(), 100);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
