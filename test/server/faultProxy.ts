// A loopback proxy in front of an engine, so that a test can inject faults
// without disturbing the engine.
import { get } from 'node:http';
import { onTestFinished } from 'vitest';
import { startHttpServer, type HttpServer } from './httpServer';

export type Fault = 'hang' | 'reset' | 'truncate' | 'garbage' | 'status500';

export async function startFaultProxy(engineUrl: string) {
  let fault: Fault | null = null;
  let openRequestCount = 0;
  let server: HttpServer;

  async function listen(port?: number) {
    server = await startHttpServer((request, response) => {
      openRequestCount++;
      response.on('close', () => openRequestCount--);
      // A failing engine often quotes the request in its response.
      if (fault === 'garbage') response.end(`<h1>${request.url}</h1>`);
      if (fault === 'status500') response.writeHead(500).end(request.url);
      if (fault === 'reset') response.destroy();
      if (fault === 'truncate') {
        response.write(`{"url":"${request.url}`, () => response.destroy());
      }
      if (fault) return;
      get(engineUrl + request.url, engineResponse => {
        engineResponse.pipe(response.writeHead(engineResponse.statusCode!));
      }).on('error', () => response.destroy());
    }, port);
  }

  await listen();
  onTestFinished(() => server.close());
  return {
    url: server!.url,
    setFault(nextFault: Fault | null) {
      fault = nextFault;
    },
    getOpenRequestCount: () => openRequestCount,
    stop: () => server.close(),
    restart: () => listen(server.port),
  };
}
