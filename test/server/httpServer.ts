// Starts an HTTP server on an ephemeral loopback port.
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpServer {
  url: string;
  port: number;
  /** Also ends the open connections, as a crash does. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  requestedPort = 0
): Promise<HttpServer> {
  const server = createServer(listener).listen(requestedPort, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

/** For a program that cannot report an ephemeral port. */
export async function findFreePort(): Promise<number> {
  const { port, close } = await startHttpServer(() => {});
  await close();
  return port;
}
