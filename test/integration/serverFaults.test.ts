// The production server process under engine faults, signals and crashes.
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS } from '@throughline/shared';
import { beforeAll, describe, expect, test } from 'vitest';
import { SHARED_ROUTE } from '../fakeApi/fixtures';
import { startFaultProxy } from '../server/faultProxy';
import { END, START, startTestServer } from '../server/fixtures';
import {
  buildServerBundle,
  HIGH_RATE_LIMITS,
  postSharedRoute,
} from '../server/serverProcess';
import { readVariable } from './environment';

const ROUTE_PATH = `/route?start=${START}&end=${END}`;

beforeAll(buildServerBundle);

async function startBehindProxy(variableName: 'OSRM_URL' | 'NOMINATIM_URL') {
  const proxy = await startFaultProxy(readVariable(variableName));
  return {
    proxy,
    server: await startTestServer({ [variableName]: proxy.url }),
  };
}

describe.each([
  ['OSRM_URL', ROUTE_PATH],
  ['NOMINATIM_URL', `/reverse?point=${START}`],
] as const)('the engine at %s', (variableName, path) => {
  test('gives 502 while it is faulty or down, and 200 afterwards', async () => {
    const { proxy, server } = await startBehindProxy(variableName);
    const getStatus = async () => (await fetch(server.url + path)).status;

    for (const fault of [
      'reset',
      'truncate',
      'garbage',
      'status500',
    ] as const) {
      proxy.setFault(fault);
      expect(await getStatus(), fault).toBe(502);
    }
    proxy.setFault(null);
    await proxy.stop();
    expect(await getStatus()).toBe(502);

    await proxy.restart();
    expect(await getStatus()).toBe(200);
  });

  test('loses its request when the client disconnects', async () => {
    const { proxy, server } = await startBehindProxy(variableName);
    const client = new AbortController();
    proxy.setFault('hang');
    const response = fetch(server.url + path, client).catch(() => null);
    await expect.poll(proxy.getOpenRequestCount).toBe(1);

    client.abort();
    await response;

    // Well before the upstream timeout, which would also end the request.
    await expect.poll(proxy.getOpenRequestCount, { timeout: 4000 }).toBe(0);
  });
});

test('SIGTERM waits for a request in progress and exits with 0', async () => {
  const { proxy, server } = await startBehindProxy('OSRM_URL');
  proxy.setFault('hang');
  const response = fetch(server.url + ROUTE_PATH);
  await expect.poll(proxy.getOpenRequestCount).toBe(1);

  const exitCode = await server.kill('SIGTERM');

  expect((await (await response).json()).error).toBe('upstream_timeout');
  expect(exitCode).toBe(0);
});

test('closes a connection whose request body never arrives', async () => {
  const { url } = await startTestServer();
  const upload = request(`${url}/routes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': 100 },
    signal: AbortSignal.timeout(2 * REQUEST_TIMEOUT_MS),
  });
  upload.write('{');

  const [error] = await once(upload, 'error');

  expect(error.code).toBe('ECONNRESET');
});

test('every acknowledged link opens after SIGKILL under write load', async () => {
  const server = await startTestServer(HIGH_RATE_LIMITS);
  const acknowledgedIds: string[] = [];
  async function createLinks() {
    for (let count = 0; count < 2000; count++) {
      const response = await postSharedRoute(server.url, SHARED_ROUTE);
      acknowledgedIds.push((await response.json()).id);
    }
  }
  const writers = Promise.allSettled(Array.from({ length: 16 }, createLinks));
  while (acknowledgedIds.length < 300) await delay(10);

  await server.kill('SIGKILL');
  await writers;

  const { url } = await startTestServer({
    ...HIGH_RATE_LIMITS,
    DATA_DIRECTORY: server.dataDirectory,
  });
  for (const id of acknowledgedIds) {
    const response = await fetch(`${url}/routes/${id}`);
    expect(await response.json()).toEqual(SHARED_ROUTE);
  }
});

test('names DATA_DIRECTORY when it holds no data', async () => {
  await expect(
    startTestServer({ DATA_DIRECTORY: import.meta.dirname })
  ).rejects.toThrow('DATA_DIRECTORY must contain tiles.mbtiles');
});
