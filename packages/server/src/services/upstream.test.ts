import type { RequestListener } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { startHttpServer } from '../../../../test/server/httpServer';
import { fetchJson, type UpstreamRequest } from './upstream';

async function fetchFrom(
  listener: RequestListener,
  options: Partial<UpstreamRequest> = {}
) {
  const server = await startHttpServer(listener);
  onTestFinished(server.close);
  return fetchJson({
    engineName: 'Engine',
    url: server.url,
    signal: new AbortController().signal,
    ...options,
  });
}

test('returns the body of an accepted status', async () => {
  const body = await fetchFrom(
    (_request, response) => response.writeHead(400).end('{"code":"NoRoute"}'),
    { acceptedStatuses: [400] }
  );
  expect(body).toEqual({ code: 'NoRoute' });
});

test.each<[string, RequestListener]>([
  ['status 500', (_request, response) => response.writeHead(500).end('{}')],
  ['an HTML body', (_request, response) => response.end('<h1>')],
  ['a reset', (_request, response) => response.destroy()],
  [
    'a truncated body',
    (_request, response) => response.write('{"a"', () => response.destroy()),
  ],
])('reports %s as upstream_unavailable', async (_name, listener) => {
  await expect(fetchFrom(listener)).rejects.toMatchObject({
    code: 'upstream_unavailable',
  });
});

test.each<[string, RequestListener]>([
  ['no response', () => {}],
  ['an unfinished body', (_request, response) => response.write('{')],
])('reports %s as upstream_timeout', async (_name, listener) => {
  await expect(fetchFrom(listener, { timeoutMs: 100 })).rejects.toMatchObject({
    code: 'upstream_timeout',
  });
});

test('repeats a request whose connection closed before the response', async () => {
  let requestCount = 0;
  const body = await fetchFrom((_request, response) =>
    ++requestCount === 1 ? response.destroy() : response.end('[]')
  );
  expect(body).toEqual([]);
});

test('reports an aborted request as cancelled', async () => {
  const controller = new AbortController();
  await expect(
    fetchFrom(() => controller.abort(), { signal: controller.signal })
  ).rejects.toMatchObject({ code: 'cancelled' });
});
