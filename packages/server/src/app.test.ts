import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTestApp } from '../../../test/server/testApp';

const REVERSE_PATH = '/reverse?point=-98.00456,39.00123';

function createGeocoder(findStreet: () => Promise<string>) {
  return { searchAddresses: async () => [], findStreet };
}

test('reports the attribution of the tile file', async () => {
  const { app } = await createTestApp();
  expect((await app.inject('/health')).json()).toEqual({
    status: 'ok',
    attribution: 'Fictional data',
  });
});

test.each([
  '/health',
  '/search?q=cafe&center=-98,39',
  REVERSE_PATH,
  '/route?start=-98,39&end=-98.1,39.1',
  '/routes/AbCdE12345',
  '/tiles/2/1/0.pbf',
  '/tiles/2/0/0.pbf',
])('forbids caching %s', async url => {
  const { app } = await createTestApp();
  expect((await app.inject(url)).headers['cache-control']).toBe('no-store');
});

test('logs only the method, route pattern, status and duration', async () => {
  const { app, logLines } = await createTestApp();
  await app.inject('/tiles/2/1/0.pbf?q=secret');
  expect(logLines.map(line => JSON.parse(line))).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      method: 'GET',
      route: '/tiles/:z/:x/:y.pbf',
      status: 200,
      durationMs: expect.any(Number),
    },
  ]);
});

test('keeps the message of an unexpected error out of the log and response', async () => {
  const { app, logLines } = await createTestApp({
    geocoder: createGeocoder(() => Promise.reject(new TypeError('39.00123'))),
  });
  const response = await app.inject(REVERSE_PATH);
  expect(response.json().error).toBe('internal_error');
  expect(logLines.join()).toContain('TypeError');
  expect(logLines.join() + response.body).not.toContain('39.00123');
});

test.each([
  ['/unknown', 'not_found'],
  ['/routes/%E0%A4%A', 'invalid_request'],
  [`/search?q=${'a'.repeat(20_000)}`, 'invalid_request'],
])('answers bad path %# in the documented form', async (path, error) => {
  const { app } = await createTestApp();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const response = await fetch(url + path);
  expect(await response.json()).toEqual({ error, message: expect.any(String) });
});

test('finishes a request in progress and then closes its connection', async () => {
  let closing: Promise<undefined> | undefined;
  const { app } = await createTestApp({
    geocoder: createGeocoder(() => {
      closing = app.close();
      return delay(300, 'Main Street');
    }),
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const response = await fetch(url + REVERSE_PATH);

  expect(await response.json()).toEqual({ street: 'Main Street' });
  await expect(closing).resolves.toBeUndefined();
});
