// Makes the server unreachable in the ways that a lost mobile signal does.
import type { ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { PREVIEW_PATH, type Signal } from './previewApi';

export interface SignalGate {
  getSignal(): Signal;
  setSignal(signal: Signal): void;
}

/** The gate applies to every request outside `PREVIEW_PATH`. */
export function addSignalGate(app: FastifyInstance): SignalGate {
  const openResponses = new Set<ServerResponse>();
  let signal: Signal = 'online';

  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith(PREVIEW_PATH)) return;

    const response = reply.raw;
    openResponses.add(response);
    response.once('close', () => openResponses.delete(response));
    if (signal !== 'online') reply.hijack();
    if (signal === 'offline') response.destroy();
  });

  return {
    getSignal: () => signal,
    setSignal(nextSignal) {
      if (nextSignal === signal) return;
      signal = nextSignal;
      // Cuts downloads in progress, and ends the requests left hanging.
      for (const response of openResponses) response.destroy();
    },
  };
}
