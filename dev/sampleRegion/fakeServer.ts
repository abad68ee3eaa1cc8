// Starts the fake router or geocoder on a free loopback port.
import type { FastifyInstance } from 'fastify';

export interface FakeServer {
  url: string;
  close(): Promise<void>;
}

export async function listenOnLoopback(
  app: FastifyInstance
): Promise<FakeServer> {
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => app.close() };
}
